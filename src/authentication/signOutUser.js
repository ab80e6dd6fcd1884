import { signOut } from 'firebase/auth';

/** Signs out. `watchSession` then removes the account's data from the device. */
export const signOutUser =
  () =>
  (dispatch, getState, { auth }) =>
    signOut(auth);
