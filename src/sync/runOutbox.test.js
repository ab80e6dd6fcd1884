import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { setUpClient } from '../../tests/support/setUpClient.js';
import { deleteProfile, saveProfile } from '../actions/account.js';
import { selectProfiles, selectProfilesById } from '../selectors/account.js';
import { selectPendingEntries } from '../selectors/outbox.js';

const { server, renderApp } = setUpClient();

const buildProfile = (name, id = randomUUID()) => ({
  id,
  name,
  dob: null,
  relation: 'parent',
  sex: null,
});

const renderOffline = async () => {
  const user = await server.createUser();
  const app = await renderApp({ user });
  await waitFor(() => expect(selectProfiles(app.store.getState())).toHaveLength(1));
  act(() => app.services.networkMonitor.setOnline(false));
  return { ...app, user };
};

const reconnect = async ({ services, store }) => {
  act(() => services.networkMonitor.setOnline(true));
  await waitFor(() => expect(selectPendingEntries(store.getState())).toEqual([]));
};

const listFamilyNames = async ({ id }) =>
  (await server.listOwnDocuments('profiles', id))
    .filter(({ relation }) => relation !== 'self')
    .map(({ name }) => name);

test('an offline write is counted in the status bar and is not uploaded', async () => {
  const { store, user } = await renderOffline();

  await store.dispatch(saveProfile(buildProfile('Baba')));

  expect(await screen.findByText(/1 change is waiting to be sent/)).toBeOnTheScreen();
  expect(await listFamilyNames(user)).toEqual([]);
});

test('an offline write survives a restart and arrives once', async () => {
  const app = await renderOffline();
  await app.store.dispatch(saveProfile(buildProfile('Baba')));

  await reconnect(await app.restart());

  expect(await listFamilyNames(app.user)).toEqual(['Baba']);
});

test('writes arrive in order', async () => {
  const app = await renderOffline();
  const [kept, deleted] = [buildProfile('Baba'), buildProfile('Ma')];
  await app.store.dispatch(saveProfile(kept));
  await app.store.dispatch(saveProfile(deleted));
  await app.store.dispatch(saveProfile({ ...kept, name: 'Dadu' }));
  await app.store.dispatch(deleteProfile(deleted.id));

  await reconnect(app);

  expect(await listFamilyNames(app.user)).toEqual(['Dadu']);
});

test('a refused write is reported and does not block the next one', async () => {
  const app = await renderOffline();
  await app.store.dispatch(saveProfile(buildProfile('')));
  await app.store.dispatch(saveProfile(buildProfile('Ma')));

  await reconnect(app);

  expect(await screen.findByText('1 change was not accepted.')).toBeOnTheScreen();
  expect(await listFamilyNames(app.user)).toEqual(['Ma']);
});

test('a refresh does not overwrite a pending edit', async () => {
  const { store, user } = await renderOffline();
  const { id, ...fields } = buildProfile('Local name');
  await store.dispatch(saveProfile({ id, ...fields }));

  await server.writeDocuments({
    [`profiles/${id}`]: { ...fields, userId: user.id, name: 'Server name' },
  });
  await waitFor(() => expect(store.getState().replica.documents.profiles[id]).toBeDefined());

  expect(selectProfilesById(store.getState())[id].name).toBe('Local name');
});
