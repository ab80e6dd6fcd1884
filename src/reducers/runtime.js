import { createSlice } from '@reduxjs/toolkit';

/** State that lasts until the app closes. */
const initialState = {
  isOnline: true,
  hasStorageFailed: false,
  authenticatedUserId: null,
  requestedRoute: null,
};

const slice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    connectionChanged: (state, { payload: isOnline }) => {
      state.isOnline = isOnline;
    },
    storageWriteFailed: state => {
      state.hasStorageFailed = true;
    },
    storageFailureDismissed: state => {
      state.hasStorageFailed = false;
    },
    authenticationChanged: (state, { payload: userId }) => {
      state.authenticatedUserId = userId;
    },
    /** Opens `{ name, params }` from outside React, such as a notification's press handler. */
    routeRequested: (state, { payload: route }) => {
      state.requestedRoute = route;
    },
    routeOpened: state => {
      state.requestedRoute = null;
    },
  },
});

export const {
  authenticationChanged,
  connectionChanged,
  routeOpened,
  routeRequested,
  storageFailureDismissed,
  storageWriteFailed,
} = slice.actions;
export const runtimeReducer = slice.reducer;
