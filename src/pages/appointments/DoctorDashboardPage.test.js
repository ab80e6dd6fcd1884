import { DAY_MS, MINUTE_MS } from '@kushal/domain/common/time.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createClinicFixtures } from '../../../tests/support/createClinicFixtures.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';

const { server, renderApp } = setUpClient();
const clinic = createClinicFixtures(server);

let doctor;
let patient;

const waitForAppointment = ({ id }, expectedFields) =>
  waitFor(async () => {
    expect(await server.getDocument(`appointments/${id}`)).toMatchObject(expectedFields);
  });

beforeEach(async () => {
  [doctor, patient] = await Promise.all([clinic.createDoctorUser(), server.createUser()]);
});

test('confirms a request for another day in one tap', async () => {
  const appointment = await clinic.createAppointment(patient, doctor, { status: 'requested' });
  await renderApp({ user: doctor });

  await pressControl('Confirm');

  await waitForAppointment(appointment, { status: 'confirmed' });
});

test('completes a visit that was left open on an earlier day', async () => {
  const appointment = await clinic.createAppointment(patient, doctor, {
    start: Date.now() - DAY_MS,
  });
  await renderApp({ user: doctor });

  await pressControl('Complete');

  await waitForAppointment(appointment, { status: 'completed' });
});

test('shows two requests until the doctor asks for all', async () => {
  for (const time of ['10:00', '10:20', '10:40']) {
    const start = clinic.getSlotStart(time);
    await clinic.createAppointment(patient, doctor, { status: 'requested', start });
  }
  await renderApp({ user: doctor });
  expect(await screen.findAllByRole('button', { name: 'Confirm' })).toHaveLength(2);

  await pressControl('See all');

  expect(screen.getAllByRole('button', { name: 'Confirm' })).toHaveLength(3);
});

test('offers the video room before the visit starts', async () => {
  const start = Date.now() + 10 * MINUTE_MS;
  const { id } = await clinic.createAppointment(patient, doctor, { mode: 'video', start });
  const { openRoute } = await renderApp({ user: doctor });

  await openRoute(APPOINTMENT_ROUTES.DOCTOR_APPOINTMENT, { appointmentId: id });

  expect(await screen.findByRole('button', { name: 'Join video' })).toBeOnTheScreen();
});

test('cancels a confirmed appointment only with a reason', async () => {
  const appointment = await clinic.createAppointment(patient, doctor);
  const params = { appointmentId: appointment.id };
  await renderApp({ user: doctor, route: { name: APPOINTMENT_ROUTES.DOCTOR_APPOINTMENT, params } });
  fireEvent.press(await screen.findByText('Cancel appointment'));

  await pressControl('Yes, cancel it');
  await screen.findByText('Please fill this in.');
  await enterText('Reason', 'In surgery');
  await pressControl('Yes, cancel it');

  await waitForAppointment(appointment, { status: 'cancelled', statusReason: 'In surgery' });
});
