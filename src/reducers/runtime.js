import { createSlice } from '@reduxjs/toolkit';

/**
 * State that lasts until the app closes. `isOnline` is what the phone reports. `isServerConnected`
 * is what the listener on the user's document reports, and null before its first result.
 */
const initialState = {
  isOnline: true,
  isServerConnected: null,
  hasPainted: false,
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
    serverConnectionChanged: (state, { payload: isServerConnected }) => {
      state.isServerConnected = isServerConnected;
    },
    /** Asks for a new connection to Firestore, before a retry. */
    reconnectionRequested: () => {},
    firstScreenPainted: state => {
      state.hasPainted = true;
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
  firstScreenPainted,
  reconnectionRequested,
  routeOpened,
  routeRequested,
  serverConnectionChanged,
  storageFailureDismissed,
  storageWriteFailed,
} = slice.actions;
export const runtimeReducer = slice.reducer;
