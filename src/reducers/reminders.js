import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './session.js';

/** This phone's notification state. Reminders and dose logs are in the replica. */
const initialState = {
  appointments: [],
  restrictions: [],
  hasSchedulingFailed: false,
  hasAskedPermission: false,
  // Android's default lock screen shows the whole of a private notification.
  hidesMedicineNames: true,
};

const slice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    confirmedAppointmentsReceived: (state, { payload: appointments }) => {
      state.appointments = appointments;
    },
    /** Asks for a reconciliation after a change outside the store, such as the time zone. */
    reconciliationRequested: () => {},
    reconciliationFinished: (state, { payload: { restrictions, hasFailed } }) => {
      if (state.restrictions.join() !== restrictions.join()) state.restrictions = restrictions;
      state.hasSchedulingFailed = hasFailed;
    },
    permissionAsked: state => {
      state.hasAskedPermission = true;
    },
    namePrivacyChanged: (state, { payload: hidesMedicineNames }) => {
      state.hidesMedicineNames = hidesMedicineNames;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.appointments = [];
    }),
});

export const {
  confirmedAppointmentsReceived,
  namePrivacyChanged,
  permissionAsked,
  reconciliationFinished,
  reconciliationRequested,
} = slice.actions;
export const remindersReducer = slice.reducer;
