import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './session.js';

/**
 * `pendingBooking` is `{ bookingKey, idempotencyKey }` of a booking with no answer yet, so that a
 * retry after a restart is the same request. `upcoming` is `{ appointments, receivedAt }`, so that
 * Home and the clinic's address open without a connection.
 */
const initialState = { pendingBooking: null, upcoming: null };

const slice = createSlice({
  name: 'appointments',
  initialState,
  reducers: {
    bookingStarted: (state, { payload: pendingBooking }) => {
      state.pendingBooking = pendingBooking;
    },
    bookingSucceeded: state => {
      state.pendingBooking = null;
    },
    upcomingAppointmentsReceived: (state, { payload: upcoming }) => {
      state.upcoming = upcoming;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { bookingStarted, bookingSucceeded, upcomingAppointmentsReceived } = slice.actions;
export const appointmentsReducer = slice.reducer;
