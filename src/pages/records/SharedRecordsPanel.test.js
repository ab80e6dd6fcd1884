import { fireEvent, screen } from '@testing-library/react-native';

import { createTestShare } from '../../../tests/support/createTestShare.js';
import { pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { createTestVisit } from '../../../tests/support/createTestVisit.js';

const { server, renderApp } = setUpClient();

const openPanel = async ({ patient, appointment }) => {
  const route = { name: APPOINTMENT_ROUTES.APPOINTMENT, params: { appointmentId: appointment.id } };
  await renderApp({ user: patient, route });
  fireEvent.press(await screen.findByText('Records for this doctor'));
};

test('lists the record that the patient shares from the panel', async () => {
  const visit = await createTestVisit(server);
  await openPanel(visit);

  await pressControl('Share a record');
  fireEvent.press(await screen.findByText(visit.record.title));

  expect(await screen.findByRole('button', { name: 'Stop sharing' })).toBeOnTheScreen();
});

test('opens a shared record inside the panel', async () => {
  const visit = await createTestShare(server);
  await openPanel(visit);

  fireEvent.press(await screen.findByText(visit.record.title));

  expect(await screen.findByRole('button', { name: 'Open Page 1 of 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'All shared records' })).toBeOnTheScreen();
});
