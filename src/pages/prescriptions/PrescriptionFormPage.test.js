import { fireEvent, screen } from '@testing-library/react-native';

import { createTestVisit } from '../../../tests/support/createTestVisit.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { PRESCRIPTION_ROUTES } from '../../routes/prescriptions.js';

const { server, renderApp } = setUpClient();

const openForm = async () => {
  const visit = await createTestVisit(server);
  const params = { appointmentId: visit.appointment.id };
  await renderApp({
    user: visit.doctor,
    route: { name: PRESCRIPTION_ROUTES.PRESCRIPTION_FORM, params },
  });
  return visit;
};

const enterDirections = async () => {
  await enterText('Each dose', '0.5');
  fireEvent.changeText(screen.getByLabelText('Days'), '৩০');
  await pressControl('8:00 pm');
  await pressControl('Before food');
  await pressControl('Done');
};

test("stores a catalogue medicine with its directions in the patient's records", async () => {
  const { patient } = await openForm();

  await pressControl('Catalogue');
  await enterText('Search medicines', 'telvora 40');
  fireEvent.press(await screen.findByText('Telvora 40 Tablet'));
  await enterDirections();
  await screen.findByText('½ tablet · Before food · 30 days');
  await pressControl('Send to patient');
  await screen.findByText('Saved in the records of Rina Das.');

  const records = await server.listOwnDocuments('records', patient.id);
  expect(records.find(record => record.prescription).prescription.items).toMatchObject([
    {
      productId: 'sample-telvora-40',
      doseAmount: 0.5,
      times: ['20:00'],
      foodTiming: 'before',
      dayCount: 30,
    },
  ]);
});

test('refuses a typed narcotic beside its name', async () => {
  await openForm();

  await pressControl('Type a name');
  fireEvent.changeText(screen.getByLabelText('Name and strength'), 'Morphine 10 mg');
  await enterDirections();

  expect(await screen.findByText(/narcotic medicines cannot be prescribed/)).toBeOnTheScreen();
});

test('asks for a medicine before sending', async () => {
  await openForm();

  await pressControl('Send to patient');

  expect(await screen.findByText('Add at least one medicine.')).toBeOnTheScreen();
});

test('asks before closing a medicine that is partly entered', async () => {
  await openForm();
  await pressControl('Type a name');
  fireEvent.changeText(screen.getByLabelText('Name and strength'), 'Calcium');

  await pressControl('Close');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
