import {
  getIdTokenResult,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { doc } from 'firebase/firestore';

import { api } from '../database/api.js';
import { callFunction } from '../database/callFunction.js';
import { listenWithBackoff } from '../database/listenWithBackoff.js';
import { authenticationChanged, serverConnectionChanged } from '../reducers/runtime.js';
import { sessionEnded, userReceived } from '../reducers/session.js';
import { selectSelfProfile } from '../selectors/account.js';
import { reportAppError } from '../utilities/toAppError.js';

const ROLE_RETRY_DELAY_MS = 10000;

/** The role claim is part of the custom token, so a role change needs a new sign-in. */
const refreshRoleClaim = async (role, services) => {
  const { claims } = await getIdTokenResult(services.auth.currentUser);
  if (claims.role === role) return;
  const { token } = await callFunction({ name: 'refreshSession' }, services);
  if (services.auth.currentUser) await signInWithCustomToken(services.auth, token);
};

const watchUserDocument = userId => (dispatch, getState, services) => {
  let latestUser;
  let retryTimer;

  const applyUser = async user => {
    latestUser = user;
    clearTimeout(retryTimer);
    try {
      // A missing document means that the account was deleted.
      if (!user) await signOut(services.auth);
      else await refreshRoleClaim(user.role, services);
      if (user && user === latestUser) dispatch(userReceived(user));
    } catch (error) {
      if (user !== latestUser) return;
      reportAppError(error, services.crashReporter);
      retryTimer = setTimeout(() => applyUser(user), ROLE_RETRY_DELAY_MS);
    }
  };

  const stopListening = listenWithBackoff(doc(services.firestore, 'users', userId), {
    onData: applyUser,
    onConnectionChange: isConnected => dispatch(serverConnectionChanged(isConnected)),
  });
  return () => {
    latestUser = undefined;
    clearTimeout(retryTimer);
    stopListening();
  };
};

/** The replica names its owner too, so its data is still removed when the session slice is lost. */
const selectStoredUserId = state => state.session.user?.id ?? selectSelfProfile(state)?.userId;

/** Keeps the session equal to Firebase Authentication's until the returned function is called. */
export const watchSession = () => (dispatch, getState, services) => {
  let stopWatchingUser;

  // Authentication can wait a minute for a silent server before it restores the stored user.
  const connectionTimer = setTimeout(() => {
    if (getState().runtime.isServerConnected === null) dispatch(serverConnectionChanged(false));
  }, services.timeouts.readMs);

  const unsubscribe = onAuthStateChanged(services.auth, authUser => {
    const userId = authUser?.uid ?? null;
    const storedUserId = selectStoredUserId(getState());
    stopWatchingUser?.();
    dispatch(authenticationChanged(userId));
    if (storedUserId && storedUserId !== userId) {
      dispatch(sessionEnded());
      dispatch(api.util.resetApiState());
    }
    stopWatchingUser = userId ? dispatch(watchUserDocument(userId)) : null;
  });

  return () => {
    clearTimeout(connectionTimer);
    unsubscribe();
    stopWatchingUser?.();
  };
};
