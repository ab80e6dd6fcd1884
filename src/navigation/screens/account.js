import { AccountPage } from '../../pages/account/AccountPage.js';
import { AddressFormPage } from '../../pages/account/AddressFormPage.js';
import { AddressesPage } from '../../pages/account/AddressesPage.js';
import { AuditEventsPage } from '../../pages/account/AuditEventsPage.js';
import { DeleteAccountPage } from '../../pages/account/DeleteAccountPage.js';
import { DeliveryAreaPage } from '../../pages/account/DeliveryAreaPage.js';
import { HelpPage } from '../../pages/account/HelpPage.js';
import { HomePage } from '../../pages/account/HomePage.js';
import { InboxPage } from '../../pages/account/InboxPage.js';
import { OperatorMorePage } from '../../pages/account/OperatorMorePage.js';
import { PrivacyPage } from '../../pages/account/PrivacyPage.js';
import { ProfileFormPage } from '../../pages/account/ProfileFormPage.js';
import { ProfilesPage } from '../../pages/account/ProfilesPage.js';
import { ServiceAreasPage } from '../../pages/account/ServiceAreasPage.js';
import { SignInMethodsPage } from '../../pages/account/SignInMethodsPage.js';
import { SignedInPage } from '../../pages/account/SignedInPage.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';

export const accountScreens = [
  { name: ACCOUNT_ROUTES.HOME, access: 'public', getComponent: () => HomePage },
  { name: ACCOUNT_ROUTES.ACCOUNT, access: 'public', getComponent: () => AccountPage },
  { name: ACCOUNT_ROUTES.DELIVERY_AREA, access: 'public', getComponent: () => DeliveryAreaPage },
  { name: ACCOUNT_ROUTES.HELP, access: 'public', getComponent: () => HelpPage },
  { name: ACCOUNT_ROUTES.PRIVACY, access: 'public', getComponent: () => PrivacyPage },
  { name: ACCOUNT_ROUTES.SIGN_IN, access: 'account', getComponent: () => SignedInPage },
  { name: ACCOUNT_ROUTES.INBOX, access: 'account', getComponent: () => InboxPage },
  { name: ACCOUNT_ROUTES.PROFILES, access: 'account', getComponent: () => ProfilesPage },
  { name: ACCOUNT_ROUTES.PROFILE_FORM, access: 'account', getComponent: () => ProfileFormPage },
  { name: ACCOUNT_ROUTES.ADDRESSES, access: 'account', getComponent: () => AddressesPage },
  { name: ACCOUNT_ROUTES.ADDRESS_FORM, access: 'account', getComponent: () => AddressFormPage },
  {
    name: ACCOUNT_ROUTES.SIGN_IN_METHODS,
    access: 'account',
    getComponent: () => SignInMethodsPage,
  },
  { name: ACCOUNT_ROUTES.DELETE_ACCOUNT, access: 'account', getComponent: () => DeleteAccountPage },
  { name: ACCOUNT_ROUTES.OPERATOR_MORE, access: 'operator', getComponent: () => OperatorMorePage },
  { name: ACCOUNT_ROUTES.SERVICE_AREAS, access: 'operator', getComponent: () => ServiceAreasPage },
  { name: ACCOUNT_ROUTES.AUDIT_EVENTS, access: 'operator', getComponent: () => AuditEventsPage },
];
