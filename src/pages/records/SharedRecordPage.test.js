import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestShare } from '../../../tests/support/createTestShare.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { RECORD_ROUTES } from '../../routes/records.js';

const { server, renderApp } = setUpClient();

/** Opens the shared record from the doctor's list, and waits for its page to download. */
const openSharedRecord = async () => {
  const visit = await createTestShare(server);
  const app = await renderApp({
    user: visit.doctor,
    route: { name: RECORD_ROUTES.SHARED_RECORDS },
  });
  fireEvent.press(await screen.findByText(visit.record.title));
  await screen.findByRole('button', { name: 'Open Page 1 of 1' });
  return { ...visit, ...app };
};

test('drops the open record from the screen and from memory when its share is revoked', async () => {
  const { patient, doctor, record, store } = await openSharedRecord();

  await server.call(patient, 'revokeShare', { recordId: record.id, doctorId: doctor.id });

  expect(await screen.findByText('This record is not shared')).toBeOnTheScreen();
  await waitFor(() => {
    expect(JSON.stringify(store.getState())).not.toMatch(/Blood pressure|data:image/);
  });
});

test("writes nothing of a shared record to the doctor's storage", async () => {
  const { record, services, stop } = await openSharedRecord();

  await stop();

  const storedText = services.storage.setItem.mock.calls.join();
  expect(storedText).toContain('persist:session');
  expect(storedText).not.toMatch(new RegExp(`${record.id}|Blood pressure|data:image`));
});

test('offers the doctor no copy of a page', async () => {
  await openSharedRecord();

  fireEvent.press(screen.getByRole('button', { name: 'Open Page 1 of 1' }));

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  expect(screen.queryByText('Save a copy to this phone')).not.toBeOnTheScreen();
});

test('hides the record while the device is offline', async () => {
  const { record, services } = await openSharedRecord();

  act(() => services.networkMonitor.setOnline(false));

  expect(screen.queryByText(record.title)).not.toBeOnTheScreen();
});
