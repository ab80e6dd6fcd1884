import { fireEvent, screen } from '@testing-library/react-native';

import { buildSessions } from '../../../dev/seed/doctors/sampleDoctors.js';
import { createClinicFixtures } from '../../../tests/support/createClinicFixtures.js';
import { pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';

const { server, renderApp } = setUpClient();
const clinic = createClinicFixtures(server);

const route = { name: DOCTOR_ROUTES.SLOTS };

test("lists a new doctor's first hours after saving them", async () => {
  await renderApp({ user: await clinic.createDoctorUser({ template: [] }), route });

  await pressControl('Add hours');
  await pressControl('Wed');
  await pressControl('Save');

  expect(await screen.findByText('10:00 am – 1:00 pm')).toBeOnTheScreen();
});

test('explains that new hours overlap the stored ones', async () => {
  const template = buildSessions([3], '12:00-14:00');
  await renderApp({ user: await clinic.createDoctorUser({ template }), route });

  fireEvent.press(await screen.findByText('Add hours'));
  await pressControl('Wed');
  await pressControl('Save');

  expect(await screen.findByText(/These hours overlap/)).toBeOnTheScreen();
});

test('lists the booking that leave affects, and cancels it when the doctor says so', async () => {
  const doctor = await clinic.createDoctorUser();
  const { id } = await clinic.createAppointment(
    await server.createUser({ name: 'Gopal Saha' }),
    doctor
  );
  await renderApp({ user: doctor, route });
  fireEvent.press(await screen.findByText('Add leave'));
  await pressControl('First day');
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(`${clinic.workingDate}T12:00`));

  await pressControl('Save');
  await screen.findByText('Gopal Saha');
  await pressControl('Save and cancel the bookings');

  await screen.findByText('Leave');
  expect(await server.getDocument(`appointments/${id}`)).toMatchObject({ status: 'cancelled' });
});
