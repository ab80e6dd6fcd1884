import { buildMondaySessions, getMondayTime, setUpClinic } from '../../support/setUpClinic.js';

const clinic = setUpClinic();

const listRefusalReasons = outcomes =>
  outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.reason);

let doctor;
let patient;

beforeEach(async () => {
  doctor = await clinic.createDoctorUser({ phone: '+919000000003' });
  patient = await clinic.createUser();
});

test('stores a request with copies of the patient and the doctor', async () => {
  const appointmentId = await clinic.bookSlot(patient, doctor, '10:20');

  expect(await clinic.getAppointment(appointmentId)).toMatchObject({
    status: 'requested',
    start: getMondayTime('10:20'),
    durationMin: 20,
    patient: { name: 'Rina Das', dob: '1959-01-04', sex: 'female' },
    doctorName: 'Ananya Sen',
    feePaise: 70000,
  });
});

test('removes the slot from the free slots', async () => {
  await clinic.bookSlot(patient, doctor, '10:20');

  expect(await clinic.listFreeTimes(doctor)).toEqual(['10:00', '10:40']);
});

test('sends the doctor an SMS without the name or the reason', async () => {
  await clinic.bookSlot(patient, doctor, '10:20');

  expect(clinic.services.smsGateway.sentMessages).toEqual([
    {
      to: doctor.phone,
      text: 'Kushal: a patient asks for 11/01, 10:20 am. Open the app to confirm or decline.',
    },
  ]);
});

test('confirms at once for a doctor who confirms automatically', async () => {
  await clinic.call(doctor, 'updateDoctorSettings', { autoConfirm: true });

  const appointmentId = await clinic.bookSlot(patient, doctor, '10:20');

  expect(await clinic.getAppointment(appointmentId)).toMatchObject({ status: 'confirmed' });
});

test('refuses a slot that an unanswered request holds', async () => {
  await clinic.bookSlot(patient, doctor, '10:00');

  await expect(clinic.bookSlot(await clinic.createUser(), doctor, '10:00')).rejects.toMatchObject({
    reason: 'slot_taken',
  });
});

test('gives one of 50 concurrent bookings the slot, and 49 slot_taken', async () => {
  const patients = await Promise.all(Array.from({ length: 50 }, () => clinic.createUser()));

  const outcomes = await Promise.allSettled(
    patients.map(user => clinic.bookSlot(user, doctor, '10:00'))
  );

  expect(listRefusalReasons(outcomes)).toEqual(Array(49).fill('slot_taken'));
  expect(await clinic.listDocuments('appointments')).toHaveLength(1);
});

test('books once for concurrent calls with the same idempotency key', async () => {
  const sendBooking = () => clinic.bookSlot(patient, doctor, '10:00', { idempotencyKey: 'key' });

  const [firstId, secondId] = await Promise.all([sendBooking(), sendBooking()]);

  expect(secondId).toBe(firstId);
  expect(clinic.listNotificationTypes(doctor)).toEqual(['requested']);
});

test('accepts five of seven concurrent requests of one account', async () => {
  const times = ['10', '11', '12', '13', '14', '15', '16'].map(hour => `${hour}:00`);
  const template = buildMondaySessions('10:00-17:00', { durationMin: 60 });
  const doctors = await Promise.all(times.map(() => clinic.createDoctorUser({ template })));

  const outcomes = await Promise.allSettled(
    times.map((time, index) => clinic.bookSlot(patient, doctors[index], time))
  );

  expect(listRefusalReasons(outcomes)).toEqual(['too_many_requests', 'too_many_requests']);
});

test.each([
  ['a past slot', 'slot_expired', '10:30', {}],
  ['a slot 29 minutes away', 'slot_expired', '09:31', {}],
  ["another user's profile", 'booking_profile_missing', '08:00', { profileId: 'stranger_self' }],
  ['a time that is no slot', 'slot_taken', '08:00', { start: getMondayTime('10:05') }],
  ['a slot in another mode', 'slot_taken', '08:00', { mode: 'video' }],
  ['an unknown doctor', 'doctor_unavailable', '08:00', { doctorId: 'missing' }],
  ['a reason of 301 characters', 'invalid_argument', '08:00', { reason: 'a'.repeat(301) }],
])('refuses %s with %s and stores nothing', async (description, reason, time, fields) => {
  await clinic.createUser({ id: 'stranger' });
  clinic.setTime(getMondayTime(time));

  await expect(clinic.bookSlot(patient, doctor, '10:00', fields)).rejects.toMatchObject({ reason });
  expect(await clinic.listDocuments('appointments')).toEqual([]);
});

test("refuses the doctor's own slot", async () => {
  await expect(clinic.bookSlot(doctor, doctor, '10:00')).rejects.toMatchObject({
    reason: 'own_slot',
  });
});

describe('an emergency slot', () => {
  let paediatrician;
  const bookForChild = () =>
    clinic.bookSlot(patient, paediatrician, '08:20', { profileId: 'child' });

  beforeEach(async () => {
    paediatrician = await clinic.createDoctorUser({
      specialization: 'paediatrician',
      pediatricEmergency: true,
      template: buildMondaySessions('08:00-09:00', { emergency: true }),
    });
    const child = { userId: patient.id, name: 'Mishti', dob: '2021-06-02', sex: 'female' };
    await clinic.writeDocuments({ 'profiles/child': { ...child, relation: 'child' } });
  });

  test('is confirmed at once, until it starts', async () => {
    clinic.setTime(getMondayTime('08:20'));

    expect(await clinic.getAppointment(await bookForChild())).toMatchObject({
      status: 'confirmed',
      emergency: true,
    });
  });

  test('is announced to the doctor by e-mail when there is no phone', async () => {
    await bookForChild();

    expect(clinic.services.mailer.sentMails).toMatchObject([
      { to: paediatrician.email, text: expect.stringContaining('EMERGENCY') },
    ]);
  });

  test('is refused after the doctor goes off call', async () => {
    await clinic.call(paediatrician, 'updateDoctorSettings', { pediatricEmergency: false });

    await expect(bookForChild()).rejects.toMatchObject({ reason: 'doctor_off_call' });
  });

  test('is refused for an adult', async () => {
    await expect(clinic.bookSlot(patient, paediatrician, '08:20')).rejects.toMatchObject({
      reason: 'child_profile_required',
    });
  });
});
