import { createTestFile } from '../../support/createTestRecord.js';
import { setUpClinic } from '../../support/setUpClinic.js';

const clinic = setUpClinic();

const CREDENTIALS = {
  name: 'Dr. Sayantani Basak',
  specialization: 'pulmonologist',
  qualifications: 'MBBS, MD',
  council: 'WBMC',
  regNumber: '00090',
};
const CLINIC = {
  clinicAddress: '4 Lake Road',
  clinicLocality: 'Garia',
  clinicPinCode: '700084',
  clinicPhone: '+913300000090',
  feePaise: 50000,
  lat: 22.46,
  lng: 88.38,
};

let operator;
let applicant;

const submitApplication = async (user, fields) =>
  clinic.call(user, 'submitDoctorApplication', {
    credentials: CREDENTIALS,
    clinic: CLINIC,
    certificateFileIds: [await createTestFile({ userId: user.id }, clinic.services)],
    ...fields,
  });
const getApplication = user => clinic.getDocument(`doctorApplications/${user.id}`);
const getDoctor = user => clinic.getDocument(`doctors/${user.id}`);
const sendDecision = async (name, user, fields) => {
  const { submittedAt } = await getApplication(user);
  return clinic.call(operator, name, { doctorId: user.id, submittedAt, ...fields });
};

beforeEach(async () => {
  operator = await clinic.createUser({ role: 'operator' });
  applicant = await clinic.createUser();
});

describe('an application', () => {
  test('is pending and unlisted at first', async () => {
    await submitApplication(applicant);

    expect(await getDoctor(applicant)).toMatchObject({ verification: 'pending' });
    expect(await clinic.listIndexEntries()).toEqual([]);
  });

  test('is refused without a certificate', async () => {
    await expect(submitApplication(applicant, { certificateFileIds: [] })).rejects.toMatchObject({
      reason: 'certificate_required',
    });
  });

  test('is refused with a clinic far from Kolkata', async () => {
    await expect(
      submitApplication(applicant, { clinic: { ...CLINIC, lat: 28.6, lng: 77.2 } })
    ).rejects.toMatchObject({ reason: 'clinic_outside_region' });
  });

  test('is refused to an operator', async () => {
    await expect(submitApplication(operator)).rejects.toMatchObject({
      reason: 'operator_cannot_apply',
    });
  });

  test('gives the role and a listing on approval', async () => {
    await submitApplication(applicant);

    await sendDecision('approveDoctor', applicant);

    expect(await clinic.getDocument(`users/${applicant.id}`)).toMatchObject({ role: 'doctor' });
    expect(await clinic.listIndexEntries()).toMatchObject([{ name: 'Sayantani Basak' }]);
  });

  test('holds the reason after a rejection, which is audited', async () => {
    await submitApplication(applicant);

    await sendDecision('rejectDoctor', applicant, { reason: 'Blurred' });

    expect(await getApplication(applicant)).toMatchObject({
      status: 'rejected',
      reason: 'Blurred',
    });
    expect(await clinic.listDocuments('auditEvents')).toMatchObject([{ action: 'reject_doctor' }]);
  });

  test('can be resubmitted with the same certificate', async () => {
    await submitApplication(applicant);
    const { certificateFileIds } = await getApplication(applicant);
    await sendDecision('rejectDoctor', applicant, { reason: 'Wrong number' });

    await submitApplication(applicant, { certificateFileIds: [] });

    expect(await getApplication(applicant)).toMatchObject({
      status: 'pending',
      certificateFileIds,
    });
  });

  test('deletes a replaced certificate', async () => {
    await submitApplication(applicant);
    const [replacedFileId] = (await getApplication(applicant)).certificateFileIds;

    await submitApplication(applicant);

    expect(await clinic.getDocument(`files/${replacedFileId}`)).toBeNull();
  });

  test('cannot be approved in a version that the operator has not read', async () => {
    await submitApplication(applicant);

    await expect(
      sendDecision('approveDoctor', applicant, { submittedAt: 1 })
    ).rejects.toMatchObject({
      reason: 'application_changed',
    });
  });

  test("cannot be approved with another doctor's registration number", async () => {
    await clinic.createDoctorUser({ regNumber: CREDENTIALS.regNumber });
    await submitApplication(applicant);

    await expect(sendDecision('approveDoctor', applicant)).rejects.toMatchObject({
      reason: 'registration_in_use',
    });
  });

  test('cannot be approved by the applicant', async () => {
    await submitApplication(applicant);

    await expect(
      clinic.call(applicant, 'approveDoctor', { doctorId: applicant.id, submittedAt: 1 })
    ).rejects.toMatchObject({ reason: 'permission_denied' });
  });
});

describe('a verified doctor', () => {
  let doctor;
  const suspendDoctor = () =>
    clinic.call(operator, 'suspendDoctor', { doctorId: doctor.id, reason: 'Lapsed' });

  beforeEach(async () => {
    doctor = await clinic.createDoctorUser();
  });

  test('shows changed credentials only after approval', async () => {
    await submitApplication(doctor);
    expect(await getDoctor(doctor)).toMatchObject({ specialization: 'cardiologist' });

    await sendDecision('approveDoctor', doctor);
    expect(await getDoctor(doctor)).toMatchObject({ specialization: 'pulmonologist' });
  });

  test('stays verified when a change is rejected', async () => {
    await submitApplication(doctor);

    await sendDecision('rejectDoctor', doctor, { reason: 'No proof' });

    expect(await getDoctor(doctor)).toMatchObject({ verification: 'verified' });
  });

  test('cannot change credentials through updateClinic', async () => {
    await expect(
      clinic.call(doctor, 'updateClinic', { ...CLINIC, qualifications: 'DM' })
    ).rejects.toMatchObject({ reason: 'invalid_argument' });
  });

  test('moves booked patients to a new clinic at their booked fee, with notice', async () => {
    const appointmentId = await clinic.bookSlot(applicant, doctor, '10:00');

    await clinic.call(doctor, 'updateClinic', CLINIC);

    expect(await clinic.getAppointment(appointmentId)).toMatchObject({
      clinic: { address: '4 Lake Road' },
      feePaise: 70000,
    });
    expect(clinic.listNotificationTypes(applicant)).toEqual(['clinic_moved']);
  });

  test('has no listing or slots after suspension', async () => {
    await suspendDoctor();

    expect(await clinic.listIndexEntries()).toEqual([]);
    expect(await clinic.listDocuments('slots')).toEqual([]);
  });

  test('loses access at once on suspension, with the old token', async () => {
    await suspendDoctor();

    await expect(clinic.call(doctor, 'updateDoctorSettings')).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });

  test('has future appointments cancelled with notice on suspension', async () => {
    const appointmentId = await clinic.bookSlot(applicant, doctor, '10:00');

    await suspendDoctor();

    expect(await clinic.getAppointment(appointmentId)).toMatchObject({ status: 'cancelled' });
    expect(clinic.listNotificationTypes(applicant)).toEqual(['cancelled']);
  });

  test('cannot leave suspension by applying again', async () => {
    await suspendDoctor();

    await expect(submitApplication(doctor)).rejects.toMatchObject({ reason: 'doctor_suspended' });
  });

  test('has slots again after reinstatement', async () => {
    await suspendDoctor();

    await clinic.call(operator, 'reinstateDoctor', { doctorId: doctor.id });

    expect(await clinic.listFreeTimes(doctor)).toEqual(['10:00', '10:20', '10:40']);
  });
});
