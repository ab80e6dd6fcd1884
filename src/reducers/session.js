import { createSlice } from '@reduxjs/toolkit';

/** `user` is persisted so that the app opens signed in without a connection. */
const initialState = { user: null, activeRole: 'patient' };

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userReceived: (state, { payload: user }) => {
      if (state.user?.role !== user.role) state.activeRole = user.role;
      state.user = user;
    },
    activeRoleChanged: (state, { payload: role }) => {
      state.activeRole = role;
    },
    /** Every slice that holds account data resets on this action. */
    sessionEnded: () => initialState,
  },
});

export const { activeRoleChanged, sessionEnded, userReceived } = slice.actions;
export const sessionReducer = slice.reducer;
