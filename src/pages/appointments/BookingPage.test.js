import { act, fireEvent, screen } from '@testing-library/react-native';

import { createClinicFixtures } from '../../../tests/support/createClinicFixtures.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { selectPendingBooking } from '../../selectors/appointments.js';

const { server, renderApp } = setUpClient();
const clinic = createClinicFixtures(server);

let doctor;
let patient;

const listAppointments = () => server.listOwnDocuments('appointments', patient.id);

const openBooking = options => {
  const params = { doctorId: doctor.id, start: clinic.getSlotStart('10:00'), mode: 'clinic' };
  return renderApp({
    user: patient,
    route: { name: APPOINTMENT_ROUTES.BOOKING, params },
    ...options,
  });
};

beforeEach(async () => {
  [doctor, patient] = await Promise.all([clinic.createDoctorUser(), server.createUser()]);
});

test('books in four taps from the Doctors tab, in Kolkata time on a device in another zone', async () => {
  await renderApp({
    user: patient,
    route: { name: DOCTOR_ROUTES.DOCTORS, params: { text: doctor.name } },
  });

  fireEvent.press(await screen.findByText(`Dr ${doctor.name}`));
  await pressControl('10:20 am');
  await pressControl(/^Book .*10:20 am$/);
  await pressControl('Confirm booking');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(await listAppointments()).toMatchObject([{ start: clinic.getSlotStart('10:20') }]);
});

test('books the nearest free slot with the typed reason after "Slot just taken"', async () => {
  await clinic.createAppointment(await server.createUser(), doctor);
  await openBooking();
  await screen.findByText(`Dr ${doctor.name}`);
  await enterText('Reason for the visit', 'Dizzy');
  await pressControl('Confirm booking');

  await pressControl(/^Book .*10:20 am$/);

  await screen.findByText('Request sent');
  expect(await listAppointments()).toMatchObject([
    { start: clinic.getSlotStart('10:20'), reason: 'Dizzy' },
  ]);
});

test('fails at once offline, and shows the first booking when its key is sent again after a restart', async () => {
  const { services, store, restart } = await openBooking();
  await screen.findByText(`Dr ${doctor.name}`);
  act(() => services.networkMonitor.setOnline(false));
  await pressControl('Confirm booking');
  await screen.findByText(/We could not reach Kushal/);
  // The server gets the request, as it does when only the response is lost.
  const params = { doctorId: doctor.id, start: clinic.getSlotStart('10:00'), mode: 'clinic' };
  const { idempotencyKey } = selectPendingBooking(store.getState());
  await server.call(patient, 'bookAppointment', {
    ...params,
    idempotencyKey,
    profileId: `${patient.id}_self`,
    reason: '',
  });
  act(() => services.networkMonitor.setOnline(true));
  await restart({ route: { name: APPOINTMENT_ROUTES.BOOKING, params } });

  await pressControl('Confirm booking');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(await listAppointments()).toHaveLength(1);
});
