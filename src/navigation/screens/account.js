import { AddressFormPage } from '../../pages/account/AddressFormPage.js';
import { HomePage } from '../../pages/account/HomePage.js';
import { ProfileFormPage } from '../../pages/account/ProfileFormPage.js';
import { SignedInPage } from '../../pages/account/SignedInPage.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';

export const accountScreens = [
  { name: ACCOUNT_ROUTES.HOME, access: 'public', getComponent: () => HomePage },
  { name: ACCOUNT_ROUTES.SIGN_IN, access: 'account', getComponent: () => SignedInPage },
  { name: ACCOUNT_ROUTES.PROFILE_FORM, access: 'account', getComponent: () => ProfileFormPage },
  { name: ACCOUNT_ROUTES.ADDRESS_FORM, access: 'account', getComponent: () => AddressFormPage },
];
