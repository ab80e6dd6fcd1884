import { emptyPagedQuery } from '../emptyPagedQuery.js';
import { listQueryScenarios } from '../listQueryScenarios.js';
import { listReplicaScenarios } from '../replicaScenarios.js';
import { pressButtons } from '../scenarioSteps.js';

const enterPinCode = pinCode => async page => {
  await pressButtons('Continue')(page);
  await page.getByLabel('Pin code').fill(pinCode);
};

const requestCode = async page => {
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(`guest${Date.now() % 100000}@example.com`);
  await pressButtons('Send code')(page);
};

export const accountScenarios = [
  { page: 'Onboarding', state: 'language', isOnboarded: false },
  { page: 'Onboarding', state: 'served', isOnboarded: false, prepare: enterPinCode('700019') },
  { page: 'Onboarding', state: 'unserved', isOnboarded: false, prepare: enterPinCode('110001') },
  ...listQueryScenarios({ route: 'DeliveryArea' }),
  { route: 'Home', state: 'filled', login: 'patient' },
  { route: 'Home', state: 'offline', login: 'patient' },
  { route: 'Home', state: 'empty' },
  { route: 'Home', state: 'error', login: 'patient' },
  { route: 'SignIn', state: 'empty' },
  { route: 'SignIn', state: 'offline' },
  { route: 'SignIn', state: 'error', prepare: requestCode },
  {
    route: 'SignIn',
    state: 'code',
    prepare: async page => {
      await requestCode(page);
      await page.getByLabel('6-digit code').fill('4821');
    },
  },
  {
    route: 'SignIn',
    state: 'consent',
    setUp: async (page, { auth, firestore }) => {
      await firestore.doc('users/screenshot-new-user').set({ role: 'patient', consentedAt: null });
      const token = await auth.createCustomToken('screenshot-new-user', { role: 'patient' });
      await page.evaluate(customToken => window.kushal.signIn(customToken).then(() => {}), token);
    },
    prepare: page => page.getByLabel('Your name').waitFor(),
  },
  { route: 'Account', state: 'empty' },
  { route: 'Account', state: 'filled', login: 'patient' },
  { route: 'Account', state: 'doctor', login: 'doctor' },
  { route: 'Account', state: 'language', prepare: pressButtons('Language') },
  {
    route: 'Account',
    state: 'signOut',
    login: 'patient',
    prepare: pressButtons('Sign out'),
  },
  { route: 'Profiles', state: 'filled', login: 'patient' },
  { route: 'Profiles', state: 'offline', login: 'patient' },
  ...listReplicaScenarios('Profiles', 'profiles'),
  {
    route: 'ProfileForm',
    state: 'filled',
    login: 'patient',
    params: { profileId: 'sample-profile-child' },
  },
  {
    route: 'ProfileForm',
    state: 'invalid',
    login: 'patient',
    prepare: pressButtons('Save'),
  },
  { route: 'Addresses', state: 'filled', login: 'patient' },
  { route: 'Addresses', state: 'empty', login: 'newPatient' },
  { route: 'Addresses', state: 'offline', login: 'patient' },
  ...listReplicaScenarios('Addresses', 'addresses'),
  {
    route: 'AddressForm',
    state: 'pending',
    login: 'newPatient',
    prepare: async page => {
      await page.context().setOffline(true);
      await page.getByLabel('House and street').fill('7 Lake Road');
      await pressButtons('Save')(page);
      await pressButtons('waiting to be sent')(page);
    },
  },
  { route: 'AddressForm', state: 'empty', login: 'newPatient' },
  {
    route: 'AddressForm',
    state: 'filled',
    login: 'patient',
    params: { addressId: 'sample-address-home' },
  },
  { route: 'SignInMethods', state: 'filled', login: 'patient' },
  ...listQueryScenarios({ route: 'Inbox', login: 'patient', empty: { login: 'newPatient' } }),
  { route: 'Help', state: 'filled' },
  { route: 'Privacy', state: 'filled', login: 'patient' },
  {
    route: 'Privacy',
    state: 'error',
    login: 'patient',
    // The button before the last downloads the data. Its toast keeps the language that it opened in.
    beforeCapture: page => page.getByRole('button').nth(-2).click(),
  },
  { route: 'DeleteAccount', state: 'filled', login: 'patient' },
  { route: 'OperatorMore', state: 'filled', login: 'operator' },
  ...listQueryScenarios({
    route: 'ServiceAreas',
    login: 'operator',
    empty: { prepare: page => page.getByLabel('Pin code', { exact: true }).fill('11') },
  }),
  {
    route: 'ServiceAreas',
    state: 'invalid',
    login: 'operator',
    prepare: async page => {
      await pressButtons('Add pin codes')(page);
      await page.getByLabel('Pin codes', { exact: true }).fill('711101, 71110');
      await pressButtons('Save')(page);
    },
  },
  ...listQueryScenarios({
    route: 'AuditEvents',
    login: 'operator',
    empty: { prepare: page => emptyPagedQuery(page, 'listAuditEvents') },
  }),
  {
    route: 'AuditEvents',
    state: 'expanded',
    login: 'operator',
    prepare: pressButtons('Changed delivery pin codes', 'Moved an order'),
  },
];
