export const selectIsOnline = state => state.runtime.isOnline;

/** True when the phone is offline, or has a network over which the account's data cannot arrive. */
export const selectIsDisconnected = ({ runtime, session }) =>
  !runtime.isOnline || (session.user !== null && runtime.isServerConnected === false);

/** Until the first screen has painted, nothing may use Firestore, whose code is slow to evaluate. */
export const selectHasPainted = state => state.runtime.hasPainted;

export const selectHasStorageFailed = state => state.runtime.hasStorageFailed;

export const selectRequestedRoute = state => state.runtime.requestedRoute;
