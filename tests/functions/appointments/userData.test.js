import { createAppointment } from '../../../dev/seed/doctors/createAppointment.js';
import { appointmentsArea } from '../../../functions/src/appointments/area.js';
import { doctorsArea } from '../../../functions/src/doctors/area.js';
import { getMondayTime, setUpClinic } from '../../support/setUpClinic.js';

const clinic = setUpClinic();

const COLLECTION_NAMES = [
  'appointments',
  'doctorApplications',
  'doctorIndex',
  'doctors',
  'reviews',
  'slots',
  'slotTemplates',
];

const serializeCollections = async () =>
  JSON.stringify(await Promise.all(COLLECTION_NAMES.map(clinic.listDocuments)));

let doctor;
let patient;
let futureAppointmentId;

beforeEach(async () => {
  doctor = await clinic.createDoctorUser();
  patient = await clinic.createUser({ phone: '+919000000001' });
  futureAppointmentId = await clinic.bookSlot(patient, doctor, '10:00');
  const visit = { doctorId: doctor.id, profileId: `${patient.id}_self`, status: 'completed' };
  const { id } = await createAppointment(
    { ...visit, start: getMondayTime('07:00') },
    clinic.services
  );
  await clinic.call(patient, 'submitReview', { appointmentId: id, stars: 4, text: 'Rina Das' });
});

describe("a patient's data", () => {
  const deletePatient = () => appointmentsArea.deleteUserData(patient.id, clinic.services);

  test('is exported with the reviews', async () => {
    expect(await appointmentsArea.exportUserData(patient.id, clinic.services)).toMatchObject({
      appointments: [{ userId: patient.id }, { userId: patient.id }],
      reviews: [{ stars: 4 }],
    });
  });

  test('leaves no id, name, phone or reason after two deletions', async () => {
    await deletePatient();
    await deletePatient();

    expect(await serializeCollections()).not.toMatch(
      new RegExp(`${patient.id}|Rina|9000000001|Chest pain`)
    );
  });

  test('releases a future slot on deletion, also within two hours', async () => {
    clinic.setTime(getMondayTime('09:00'));

    await deletePatient();

    expect(await clinic.listFreeTimes(doctor)).toContain('10:00');
  });
});

describe("a doctor's data", () => {
  const deleteDoctor = () => doctorsArea.deleteUserData(doctor.id, clinic.services);

  test('is exported without patients', async () => {
    expect(await doctorsArea.exportUserData(doctor.id, clinic.services)).toEqual({
      doctors: [expect.objectContaining({ name: 'Ananya Sen' })],
      doctorApplications: [expect.objectContaining({ status: 'verified' })],
      slotTemplates: [expect.objectContaining({ userId: doctor.id })],
    });
  });

  test('leaves no id, name or phone after two deletions', async () => {
    await deleteDoctor();
    await deleteDoctor();

    expect(await serializeCollections()).not.toMatch(new RegExp(`${doctor.id}|Ananya|3300000000`));
  });

  test('cancels future appointments with notice on deletion', async () => {
    await deleteDoctor();

    expect(await clinic.getAppointment(futureAppointmentId)).toMatchObject({ status: 'cancelled' });
    expect(clinic.listNotificationTypes(patient)).toEqual(['cancelled']);
  });
});
