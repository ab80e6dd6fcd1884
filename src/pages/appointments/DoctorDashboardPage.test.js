import { DAY_MS } from '@kushal/domain/common/time.js';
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
