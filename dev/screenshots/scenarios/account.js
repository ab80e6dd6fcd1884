export const accountScenarios = [
  { page: 'Onboarding', state: 'language', isOnboarded: false },
  { route: 'Home', state: 'filled', login: 'patient' },
  { route: 'SignIn', state: 'empty' },
  { route: 'AddressForm', state: 'empty', login: 'newPatient' },
  {
    route: 'ProfileForm',
    state: 'invalid',
    login: 'patient',
    prepare: page => page.getByRole('button', { name: 'Save' }).click(),
  },
];
