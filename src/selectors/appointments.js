export const selectPendingBooking = state => state.appointments.pendingBooking;

/** The last `{ appointments, receivedAt }` from the server, or null. Some may have passed. */
export const selectStoredUpcoming = state => state.appointments.upcoming;
