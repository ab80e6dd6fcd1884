import { useSelector } from 'react-redux';

import { SignInPage } from '../pages/account/SignInPage.js';
import { selectUserId } from '../selectors/session.js';

/** Shows sign-in in place of its children, so that a guest continues where they were going. */
export const AccountGate = ({ children }) =>
  useSelector(selectUserId) ? children : <SignInPage />;
