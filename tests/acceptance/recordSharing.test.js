import { fireEvent, screen } from '@testing-library/react-native';

import { fetchDocument } from '../../src/database/documents.js';
import { RECORD_ROUTES } from '../../src/routes/records.js';
import { createTestShare } from '../support/createTestShare.js';
import { setUpClient } from '../support/setUpClient.js';

const { server, renderApp } = setUpClient();

test('acceptance check 9: a doctor is denied a record after its share is revoked', async () => {
  const { patient, doctor, record } = await createTestShare(server);
  const params = { recordId: record.id };
  const patientApp = await renderApp({
    user: patient,
    route: { name: RECORD_ROUTES.RECORD, params },
  });

  fireEvent.press(await screen.findByRole('switch', { name: 'Dr Ananya Sen', checked: true }));
  await screen.findByText('Cannot see this record');
  await patientApp.stop();
  const { services } = await renderApp({
    user: doctor,
    route: { name: RECORD_ROUTES.SHARED_RECORD, params },
  });

  const denial = { code: 'permission-denied' };
  expect(await screen.findByText('This record is not shared')).toBeOnTheScreen();
  await expect(fetchDocument(services.firestore, 'records', record.id)).rejects.toMatchObject(
    denial
  );
  await expect(services.mediaStore.getUrl(record.fileIds[0])).rejects.toMatchObject(denial);
});
