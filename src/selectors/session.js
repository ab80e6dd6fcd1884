/** The signed-in user, or null for a guest and until the privacy notice is accepted. */
export const selectUser = state => (state.session.user?.consentedAt ? state.session.user : null);

export const selectUserId = state => selectUser(state)?.id ?? null;

export const selectIsConsentPending = state => Boolean(state.session.user) && !selectUser(state);

export const selectRole = state => selectUser(state)?.role ?? 'patient';

/** The role whose tabs are shown. A doctor or an operator can switch to patient. */
export const selectActiveRole = state => (selectUser(state) ? state.session.activeRole : 'patient');

/** The user's id once Firebase Authentication has restored the same session, otherwise null. */
export const selectAuthenticatedUserId = state =>
  selectUserId(state) === state.runtime.authenticatedUserId ? selectUserId(state) : null;

export const selectIsAuthenticated = state => state.runtime.authenticatedUserId !== null;
