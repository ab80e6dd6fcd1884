import { act, screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';

import { signOutUser } from '../../src/authentication/signOutUser.js';
import { RECORD_ROUTES } from '../../src/routes/records.js';
import { createTestRecord } from '../support/createTestRecord.js';
import { setUpClient } from '../support/setUpClient.js';

const { server, renderApp } = setUpClient();

const TITLE = 'Biopsy report';

/** Opens a record as its owner, then signs another user in on the same running app. */
const switchUserAfterViewingRecord = async () => {
  const [user, secondUser] = await Promise.all([
    server.createUser({ name: 'Mitali Roy' }),
    server.createUser({ name: 'Arun Gupta' }),
  ]);
  const record = await createTestRecord({ userId: user.id, title: TITLE }, server.services);
  const route = { name: RECORD_ROUTES.RECORD, params: { recordId: record.id } };
  const app = await renderApp({ user, route });
  await screen.findByText(TITLE);
  await waitFor(() => expect(JSON.stringify(screen.toJSON())).toContain('data:image/jpeg'));

  await act(() => app.store.dispatch(signOutUser()));
  const token = await server.services.auth.createCustomToken(secondUser.id, { role: 'patient' });
  await act(() => signInWithCustomToken(app.services.auth, token));
  await waitFor(() => expect(JSON.stringify(app.store.getState())).toContain('Arun Gupta'));
  return { ...app, route, privateText: RegExp(`${user.id}|Mitali|${TITLE}|data:image`) };
};

describe('a second user on the same phone', () => {
  test('finds nothing of the first in the store or the query cache', async () => {
    const { store, privateText } = await switchUserAfterViewingRecord();

    expect(JSON.stringify(store.getState())).not.toMatch(privateText);
  });

  test("cannot open the first user's record from an old notification", async () => {
    const { openRoute, route, store, privateText } = await switchUserAfterViewingRecord();

    await openRoute(route.name, route.params);

    await waitFor(() => expect(JSON.stringify(store.getState())).toContain('permission_denied'));
    expect(JSON.stringify(screen.toJSON())).not.toMatch(privateText);
  });

  test('finds nothing of the first after the stored session alone was lost', async () => {
    const app = await renderApp({ user: await server.createUser({ name: 'Mitali Roy' }) });
    await waitFor(() => expect(JSON.stringify(app.store.getState())).toContain('Mitali Roy'));
    await app.stop();
    await app.services.storage.removeItem('persist:session');

    const { store } = await renderApp({ overrides: { storage: app.services.storage } });

    await waitFor(() => expect(JSON.stringify(store.getState())).not.toContain('Mitali Roy'));
  });
});
