export const selectPendingBooking = state => state.appointments.pendingBooking;

/** The last known next appointment. It may have passed since. */
export const selectNextAppointment = state => state.appointments.nextAppointment;
