import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createClinicFixtures } from '../../../tests/support/createClinicFixtures.js';
import { pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';

const { server, renderApp } = setUpClient();
const clinic = createClinicFixtures(server);

let doctor;
let patient;
let appointment;

const openAppointment = () =>
  renderApp({
    user: patient,
    route: { name: APPOINTMENT_ROUTES.APPOINTMENT, params: { appointmentId: appointment.id } },
  });

beforeEach(async () => {
  [doctor, patient] = await Promise.all([clinic.createDoctorUser(), server.createUser()]);
  appointment = await clinic.createAppointment(patient, doctor, { status: 'requested' });
});

test("shows the doctor's confirmation live", async () => {
  await openAppointment();
  await screen.findByText('Request sent');

  const { id: appointmentId, start } = appointment;
  await server.call(doctor, 'setAppointmentStatus', { appointmentId, start, status: 'confirmed' });

  expect(await screen.findByText('Appointment confirmed')).toBeOnTheScreen();
});

test('cancels after asking', async () => {
  await openAppointment();

  fireEvent.press(await screen.findByText('Cancel appointment'));
  await pressControl('Yes, cancel it');

  expect(await screen.findByText('You cancelled this appointment.')).toBeOnTheScreen();
});

test('moves the appointment to another time', async () => {
  await openAppointment();

  fireEvent.press(await screen.findByText('Change time'));
  await pressControl('10:40 am');
  await pressControl(/^Move to/);

  await waitFor(async () => {
    expect(await server.getDocument(`appointments/${appointment.id}`)).toMatchObject({
      start: clinic.getSlotStart('10:40'),
    });
  });
});

test("opens the next appointment's address from Home after a restart without a connection", async () => {
  const { services, restart } = await renderApp({ user: patient });
  await screen.findByText(`Dr ${doctor.name}`);
  act(() => services.networkMonitor.setOnline(false));
  await restart();

  fireEvent.press(await screen.findByText(`Dr ${doctor.name}`));

  expect(await screen.findByText(appointment.clinic.address)).toBeOnTheScreen();
});

test('lists an appointment under Past, and not Upcoming, once it is declined', async () => {
  await renderApp({ user: patient, route: { name: APPOINTMENT_ROUTES.APPOINTMENTS } });
  await screen.findByText('Requested');

  const { id: appointmentId, start } = appointment;
  await server.call(doctor, 'setAppointmentStatus', { appointmentId, start, status: 'declined' });
  await screen.findByText('Nothing booked');
  fireEvent.press(screen.getByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});
