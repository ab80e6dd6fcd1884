import { DAY_MS, HOUR_MS } from '@kushal/domain/common/time.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { APPOINTMENT_ROUTES } from '../../src/routes/appointments.js';
import { formatPhoneNumber } from '../../src/utilities/formatPhoneNumber.js';
import { createClinicFixtures } from '../support/createClinicFixtures.js';
import { pressControl } from '../support/interactions.js';
import { setUpClient } from '../support/setUpClient.js';

const { server, renderApp } = setUpClient();
const clinic = createClinicFixtures(server);

let doctor;
let patient;

const openAppointment = ({ id }) =>
  renderApp({
    user: patient,
    route: { name: APPOINTMENT_ROUTES.APPOINTMENT, params: { appointmentId: id } },
  });

const openBooking = user => {
  const params = { doctorId: doctor.id, start: clinic.getSlotStart('10:20'), mode: 'clinic' };
  return renderApp({ user, route: { name: APPOINTMENT_ROUTES.BOOKING, params } });
};

beforeEach(async () => {
  [doctor, patient] = await Promise.all([clinic.createDoctorUser(), server.createUser()]);
});

test('acceptance check 6: of two accounts that confirm one slot, the second sees "Slot just taken"', async () => {
  const otherPatient = await server.createUser();
  await openBooking(patient);
  await screen.findByText(`Dr ${doctor.name}`);
  await server.call(otherPatient, 'bookAppointment', {
    doctorId: doctor.id,
    start: clinic.getSlotStart('10:20'),
    mode: 'clinic',
    profileId: `${otherPatient.id}_self`,
    reason: '',
    idempotencyKey: 'first',
  });

  await pressControl('Confirm booking');

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  expect(await server.listOwnDocuments('appointments', otherPatient.id)).toHaveLength(1);
  expect(await server.listOwnDocuments('appointments', patient.id)).toEqual([]);
});

test('acceptance check 7: four stars raise ratingCount by 1, and the Rate button disappears', async () => {
  const visit = { status: 'completed', start: Date.now() - DAY_MS };
  await openAppointment(await clinic.createAppointment(patient, doctor, visit));

  await pressControl('Rate');
  fireEvent.press(await screen.findByLabelText('4 stars'));
  await pressControl('Send review');

  expect(await screen.findByText('Your rating')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rate' })).not.toBeOnTheScreen();
  expect(await server.getDocument(`doctors/${doctor.id}`)).toMatchObject({
    ratingCount: 1,
    ratingAvg: 4,
  });
});

test('acceptance check 8: an appointment one hour away offers the phone number and no cancellation', async () => {
  await openAppointment(
    await clinic.createAppointment(patient, doctor, { start: Date.now() + HOUR_MS })
  );

  expect(
    await screen.findByRole('button', { name: `Call ${formatPhoneNumber('+913300000000')}` })
  ).toBeOnTheScreen();
  expect(screen.queryByText('Cancel appointment')).not.toBeOnTheScreen();
  expect(screen.queryByText('Change time')).not.toBeOnTheScreen();
});
