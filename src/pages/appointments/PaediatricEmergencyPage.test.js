import { HOUR_MS, toKolkataMoment } from '@kushal/domain/common/time.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildSessions } from '../../../dev/seed/doctors/sampleDoctors.js';
import { createClinicFixtures } from '../../../tests/support/createClinicFixtures.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';

const { server, renderApp } = setUpClient();
const clinic = createClinicFixtures(server);

/** No seeded paediatrician is in this area, so this file's doctor is the nearest. */
const PIN_CODE = '700004';
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

let doctor;

const bookNearestDoctor = async () =>
  fireEvent.press((await screen.findAllByRole('button', { name: 'Book now' }))[0]);

// The doctor's first slot is at least an hour away, so it cannot start during a test.
beforeEach(async () => {
  const now = Date.now();
  const getHourFromNow = hourCount => toKolkataMoment(now + hourCount * HOUR_MS).format('HH:00');
  const sessionFields = { durationMin: 60, emergency: true };
  doctor = await clinic.createDoctorUser({
    specialization: 'paediatrician',
    clinicPinCode: PIN_CODE,
    pediatricEmergency: true,
    template: buildSessions(EVERY_DAY, `${getHourFromNow(2)}-${getHourFromNow(3)}`, sessionFields),
  });
});

afterEach(() => server.call(doctor, 'updateDoctorSettings', { pediatricEmergency: false }));

test('books the nearest paediatrician for a child in three taps from Home', async () => {
  const user = await server.createUser();
  const child = { userId: user.id, name: 'Mishti', dob: null, relation: 'child', sex: null };
  await server.writeDocuments({ [`profiles/${user.id}_child`]: child });
  await renderApp({ user, pinCode: PIN_CODE });

  await pressControl(/^Emergency/);
  await pressControl('For a child');
  await screen.findByText('Mishti');
  await bookNearestDoctor();

  expect(await screen.findByRole('button', { name: 'Call doctor' })).toBeOnTheScreen();
  expect(await server.listOwnDocuments('appointments', user.id)).toMatchObject([
    { doctorId: doctor.id, status: 'confirmed', patient: { name: 'Mishti' } },
  ]);
});

test("creates the child's profile in place, then books", async () => {
  const user = await server.createUser();
  await renderApp({
    user,
    pinCode: PIN_CODE,
    route: { name: APPOINTMENT_ROUTES.PAEDIATRIC_EMERGENCY },
  });

  await bookNearestDoctor();
  await enterText("Child's name", 'Tito');
  await pressControl('Save and book');

  expect(await screen.findByText('Appointment confirmed')).toBeOnTheScreen();
  expect(screen.getByText('Tito')).toBeOnTheScreen();
});
