import { act, screen, waitFor } from '@testing-library/react-native';

import { grantOperator, revokeOperator } from '../../../functions/src/account/grantOperator.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { saveProfile } from '../../actions/account.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';

const { server, renderApp } = setUpClient();

const renderAccount = async (name = ACCOUNT_ROUTES.ACCOUNT, fields = {}) => {
  const user = await server.createUser(fields);
  return { user, ...(await renderApp({ user, route: { name } })) };
};

test('a new family member appears in the list after saving', async () => {
  await renderAccount(ACCOUNT_ROUTES.PROFILES);

  await pressControl('Add a family member');
  await enterText('Name', 'Baba');
  await pressControl('Parent');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /Baba/ })).toBeOnTheScreen();
});

test('a change of language reaches the server', async () => {
  const { user } = await renderAccount();

  await pressControl(/Language/);
  await pressControl('हिन्दी', 'radio');

  await waitFor(async () =>
    expect(await server.getDocument(`users/${user.id}`)).toMatchObject({ language: 'hi' })
  );
});

test('sign-out warns about an unsent change', async () => {
  const { services, store } = await renderAccount();
  act(() => services.networkMonitor.setOnline(false));
  await store.dispatch(saveProfile({ name: 'Baba', dob: null, relation: 'parent', sex: null }));

  await pressControl('Sign out');

  expect(
    await screen.findByText('1 change has not been sent yet and will be lost.')
  ).toBeOnTheScreen();
});

test('sign-out removes the account from the device’s storage', async () => {
  const { user, services, stop } = await renderAccount(undefined, { name: 'Mitali Roy' });
  await screen.findByText('Mitali Roy');

  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByText('Search medicines and doctors');
  await stop();

  const values = await Promise.all(
    (await services.storage.getAllKeys()).map(services.storage.getItem)
  );
  expect(values.join()).not.toMatch(new RegExp(`Mitali|${user.id}`));
});

test('the running app shows the operator’s tabs after a grant', async () => {
  const { user } = await renderAccount();

  await grantOperator(user.email, server.services);

  expect(await screen.findByRole('tab', { name: 'Verify' })).toBeOnTheScreen();
});

test('a demotion closes the operator’s open screen', async () => {
  const { user } = await renderAccount(ACCOUNT_ROUTES.AUDIT_EVENTS, { role: 'operator' });
  await screen.findByText('Activity log');

  await revokeOperator(user.email, server.services);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('an export is saved as a JSON file', async () => {
  const { user, services } = await renderAccount(ACCOUNT_ROUTES.PRIVACY);

  await pressControl('Download my data');
  await screen.findByText('Your data has been saved.');

  const [[{ bytes }]] = services.fileExporter.saveFile.mock.calls;
  expect(JSON.parse(Buffer.from(bytes)).users).toMatchObject([{ id: user.id }]);
});

test('deleting the account returns to Home as a guest', async () => {
  const { user, store } = await renderAccount(ACCOUNT_ROUTES.DELETE_ACCOUNT);

  await pressControl('Delete my account');
  await pressControl('Delete');
  await screen.findByText('Search medicines and doctors');

  expect(store.getState().session.user).toBeNull();
  expect(await server.getDocument(`users/${user.id}`)).toBeNull();
});

test('an operator adds pasted pin codes', async () => {
  await renderAccount(ACCOUNT_ROUTES.SERVICE_AREAS, { role: 'operator' });

  await pressControl('Add pin codes');
  await enterText('Pin codes', '600001,\n600 002');
  await pressControl('Save');

  expect(await screen.findByText('600002')).toBeOnTheScreen();
});
