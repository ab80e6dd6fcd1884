import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildFileBytes,
  createTestFile,
  createTestRecord,
} from '../../../tests/support/createTestRecord.js';
import { createTestShare } from '../../../tests/support/createTestShare.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { createTestVisit } from '../../../tests/support/createTestVisit.js';

const { server, renderApp } = setUpClient();

const openRecord = ({ patient, record }) =>
  renderApp({
    user: patient,
    route: { name: RECORD_ROUTES.RECORD, params: { recordId: record.id } },
  });

test('shares the record with a doctor whom the patient has visited', async () => {
  const visit = await createTestVisit(server);
  await openRecord(visit);

  fireEvent.press(await screen.findByRole('switch', { name: 'Dr Ananya Sen', checked: false }));

  await waitFor(async () => {
    expect(await server.getDocument(visit.sharePath)).toMatchObject({
      patient: { name: 'Rina Das' },
    });
  });
});

test('says that revoking needs a connection, and still shows the share', async () => {
  const { services } = await openRecord(await createTestShare(server));
  const shareSwitch = await screen.findByRole('switch', { checked: true });
  act(() => services.networkMonitor.setOnline(false));

  fireEvent.press(shareSwitch);

  expect(await screen.findByText(/You need internet to stop sharing/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('shows an offline edit at once, and sends it after reconnecting', async () => {
  const visit = await createTestVisit(server);
  const { services } = await openRecord(visit);
  await pressControl('Edit record');
  await enterText('Title', 'Knee X-ray');
  act(() => services.networkMonitor.setOnline(false));

  await pressControl('Save');
  await screen.findByText('Knee X-ray');
  act(() => services.networkMonitor.setOnline(true));

  await waitFor(async () => {
    expect(await server.getDocument(`records/${visit.record.id}`)).toMatchObject({
      title: 'Knee X-ray',
      searchKeys: expect.arrayContaining(['knee']),
    });
  });
});

test('deletes the record after a confirmation', async () => {
  const visit = await createTestVisit(server);
  await openRecord(visit);

  await pressControl('Delete record');
  await pressControl('Delete');

  await waitFor(async () => {
    expect(await server.listOwnDocuments('records', visit.patient.id)).toEqual([]);
  });
});

test('asks for the password of a PDF again after a wrong one', async () => {
  const patient = await server.createUser();
  const pdf = { userId: patient.id, bytes: buildFileBytes(64, '%PDF-'), mime: 'application/pdf' };
  const fileIds = [await createTestFile(pdf, server.services)];
  await openRecord({
    patient,
    record: await createTestRecord({ userId: patient.id, fileIds }, server.services),
  });
  const refusePassword = () =>
    fireEvent(screen.getByTestId('pdf-view'), 'error', { reason: 'password_required' });
  const submitPassword = async password => {
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressControl('Open');
  };

  await pressControl('Open Page 1 of 1');
  refusePassword();
  await submitPassword('wrong');
  refusePassword();
  expect(screen.getByText('That password is not right. Try again.')).toBeOnTheScreen();
  await submitPassword('right');

  expect(screen.getByTestId('pdf-view')).toHaveProp('password', 'right');
});
