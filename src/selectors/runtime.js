export const selectIsOnline = state => state.runtime.isOnline;

export const selectHasStorageFailed = state => state.runtime.hasStorageFailed;

export const selectRequestedRoute = state => state.runtime.requestedRoute;
