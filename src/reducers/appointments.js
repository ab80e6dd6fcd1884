import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './session.js';

/**
 * `pendingBooking` is `{ bookingKey, idempotencyKey }` of a booking with no answer yet, so that a
 * retry after a restart is the same request. `nextAppointment` lets Home paint without a connection.
 */
const initialState = { pendingBooking: null, nextAppointment: null };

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
    nextAppointmentReceived: (state, { payload: appointment }) => {
      state.nextAppointment = appointment;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { bookingStarted, bookingSucceeded, nextAppointmentReceived } = slice.actions;
export const appointmentsReducer = slice.reducer;
