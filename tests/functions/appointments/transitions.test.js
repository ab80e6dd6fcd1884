import { declineExpiredRequests } from '../../../functions/src/appointments/declineExpiredRequests.js';
import { runBeforeRead } from '../../support/runBeforeRead.js';
import { getMondayTime, setUpClinic } from '../../support/setUpClinic.js';

const clinic = setUpClinic();

let doctor;
let patient;
let appointmentId;

const getStatus = async () => (await clinic.getAppointment(appointmentId)).status;
const cancelAs = user => clinic.call(user, 'cancelAppointment', { appointmentId });
const runAutoDeclineAt = time =>
  declineExpiredRequests({ ...clinic.services, clock: { now: () => getMondayTime(time) } });

beforeEach(async () => {
  doctor = await clinic.createDoctorUser();
  patient = await clinic.createUser();
  appointmentId = await clinic.bookSlot(patient, doctor, '10:40');
});

test.each([
  ['a cancellation', () => cancelAs(patient)],
  ['a decline', () => clinic.setStatus(doctor, appointmentId, 'declined')],
  ['an auto-decline', () => runAutoDeclineAt('10:10')],
])('lets another account book the slot after %s', async (description, releaseSlot) => {
  await releaseSlot();

  const secondId = await clinic.bookSlot(await clinic.createUser(), doctor, '10:40');

  expect(await clinic.getAppointment(secondId)).toMatchObject({ status: 'requested' });
});

describe('cancelAppointment', () => {
  test('tells the doctor once, also when it is repeated', async () => {
    await cancelAs(patient);
    await cancelAs(patient);

    expect(clinic.listNotificationTypes(doctor)).toEqual(['requested', 'cancelled']);
  });

  test('is refused one hour before the start', async () => {
    clinic.setTime(getMondayTime('09:40'));

    await expect(cancelAs(patient)).rejects.toMatchObject({ reason: 'cancellation_too_late' });
  });

  test('is refused to another patient', async () => {
    await expect(cancelAs(await clinic.createUser())).rejects.toMatchObject({
      reason: 'not_found',
    });
  });
});

describe('rescheduleAppointment', () => {
  const rescheduleTo = (time, user = patient) =>
    clinic.call(user, 'rescheduleAppointment', {
      appointmentId,
      start: getMondayTime(time),
      mode: 'clinic',
    });

  test('holds the new slot and releases the old one', async () => {
    await rescheduleTo('10:20');

    expect(await clinic.listFreeTimes(doctor)).toEqual(['10:00', '10:40']);
  });

  test('asks the doctor to confirm again', async () => {
    await clinic.setStatus(doctor, appointmentId, 'confirmed');

    await rescheduleTo('10:20');

    expect(await getStatus()).toBe('requested');
  });

  test('keeps the old slot when the new one is taken', async () => {
    await clinic.bookSlot(await clinic.createUser(), doctor, '10:20');

    await expect(rescheduleTo('10:20')).rejects.toMatchObject({ reason: 'slot_taken' });
    expect(await clinic.listFreeTimes(doctor)).toEqual(['10:00']);
  });

  test('succeeds when it is repeated', async () => {
    await rescheduleTo('10:20');

    await expect(rescheduleTo('10:20')).resolves.toEqual({ appointmentId });
  });

  test('succeeds when a repeat commits just before it reads the slot', async () => {
    runBeforeRead(clinic.services.firestore, 'slots', () => rescheduleTo('10:20'));

    await expect(rescheduleTo('10:20')).resolves.toEqual({ appointmentId });
  });

  test('is refused within two hours of the start', async () => {
    clinic.setTime(getMondayTime('08:41'));

    await expect(rescheduleTo('10:20')).rejects.toMatchObject({ reason: 'cancellation_too_late' });
  });

  test('is refused to another patient', async () => {
    await expect(rescheduleTo('10:20', await clinic.createUser())).rejects.toMatchObject({
      reason: 'not_found',
    });
  });
});

describe('setAppointmentStatus', () => {
  test.each(['completed', 'no_show'])('sets %s after the start', async status => {
    await clinic.setStatus(doctor, appointmentId, 'confirmed');
    clinic.setTime(getMondayTime('10:40'));

    await clinic.setStatus(doctor, appointmentId, status);

    expect(clinic.listNotificationTypes(patient)).toEqual(['confirmed', status]);
  });

  test.each([
    ['completed', 'not_started'],
    ['cancelled', 'cancellation_reason_required'],
    ['declined', 'appointment_changed'],
  ])('refuses %s for a confirmed future appointment with %s', async (status, reason) => {
    await clinic.setStatus(doctor, appointmentId, 'confirmed');

    await expect(clinic.setStatus(doctor, appointmentId, status)).rejects.toMatchObject({ reason });
  });

  test("stores the doctor's reason for a cancellation", async () => {
    await clinic.setStatus(doctor, appointmentId, 'confirmed');

    await clinic.setStatus(doctor, appointmentId, 'cancelled', { reason: 'Unwell' });

    expect(await clinic.getAppointment(appointmentId)).toMatchObject({ statusReason: 'Unwell' });
  });

  test('refuses to confirm a time that the patient has changed', async () => {
    const staleFields = { start: getMondayTime('10:00') };

    await expect(
      clinic.setStatus(doctor, appointmentId, 'confirmed', staleFields)
    ).rejects.toMatchObject({ reason: 'appointment_changed' });
  });

  test('refuses to confirm 30 minutes before the start', async () => {
    clinic.setTime(getMondayTime('10:10'));

    await expect(clinic.setStatus(doctor, appointmentId, 'confirmed')).rejects.toMatchObject({
      reason: 'request_expired',
    });
  });

  test('is refused to another doctor', async () => {
    await expect(
      clinic.setStatus(await clinic.createDoctorUser(), appointmentId, 'confirmed')
    ).rejects.toMatchObject({ reason: 'not_found' });
  });

  test('is refused to the patient', async () => {
    await expect(clinic.setStatus(patient, appointmentId, 'confirmed')).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});

describe('declineExpiredRequests', () => {
  test.each([
    ['10:09', 'requested'],
    ['10:10', 'declined'],
  ])('at %s leaves a request for 10:40 %s', async (time, expectedStatus) => {
    await runAutoDeclineAt(time);

    expect(await getStatus()).toBe(expectedStatus);
  });

  test('makes exactly one transition with a concurrent confirmation', async () => {
    clinic.setTime(getMondayTime('10:09'));

    await Promise.allSettled([
      clinic.setStatus(doctor, appointmentId, 'confirmed'),
      runAutoDeclineAt('10:10'),
    ]);

    expect(clinic.listNotificationTypes(patient)).toEqual([await getStatus()]);
  });
});
