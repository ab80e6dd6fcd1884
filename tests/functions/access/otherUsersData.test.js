import { buildCallData } from '../../support/callableMatrix.js';
import { setUpAccessFixture } from '../../support/setUpAccessFixture.js';

const server = setUpAccessFixture();

const SUSPENDED_THREAD = { doctorId: 'suspendedDoctor' };

/** Each case changes one reference in data with which the matrix allows the call. */
test.each([
  ['placeOrder', 'owner', { addressId: 'otherPatient-address' }, 'address_not_found'],
  [
    'placeOrder',
    'owner',
    { prescriptionRecordId: 'otherPatient-record' },
    'prescription_not_found',
  ],
  [
    'replaceOrderPrescription',
    'owner',
    { recordId: 'otherPatient-record' },
    'prescription_not_found',
  ],
  ['bookAppointment', 'owner', { profileId: 'otherPatient_self' }, 'booking_profile_missing'],
  ['bookAppointment', 'owner', { doctorId: 'suspendedDoctor' }, 'doctor_unavailable'],
  ['requestLabVisit', 'owner', { profileId: 'otherPatient_self' }, 'not_found'],
  ['requestLabVisit', 'owner', { addressId: 'otherPatient-address' }, 'not_found'],
  [
    'requestLabVisit',
    'otherPatient',
    { requestId: 'requested', profileId: 'otherPatient_self', addressId: 'otherPatient-address' },
    'not_found',
  ],
  [
    'submitDoctorApplication',
    'otherPatient',
    { certificateFileIds: ['owner-file'] },
    'file_missing',
  ],
  [
    'submitDoctorApplication',
    'doctor',
    { certificateFileIds: ['owner-record_page'] },
    'file_missing',
  ],
  ['attachLabReport', 'operator', { fileIds: ['otherPatient-file'] }, 'file_missing'],
  ['writePrescription', 'doctor', { recordId: 'otherPatient-record' }, 'permission_denied'],
  ['writePrescription', 'doctor', { recordId: 'owner-record' }, 'permission_denied'],
  ['markThreadRead', 'suspendedDoctor', SUSPENDED_THREAD, 'not_found'],
  ['setThreadBlocked', 'suspendedDoctor', SUSPENDED_THREAD, 'not_found'],
  ['reportChat', 'suspendedDoctor', SUSPENDED_THREAD, 'not_found'],
  ['joinVideoVisit', 'suspendedDoctor', { appointmentId: 'suspendedDoctor-video' }, 'not_found'],
  [
    'writePrescription',
    'suspendedDoctor',
    { appointmentId: 'suspendedDoctor-video' },
    'permission_denied',
  ],
])('refuses %s by %s with %j', async (name, actor, references, expectedReason) => {
  const data = { ...(await buildCallData(name, actor, server)), ...references };
  const documents = await server.readDatabase();

  expect(await server.getOutcome(actor, name, data)).toBe(expectedReason);
  expect(await server.readDatabase()).toEqual(documents);
});

test("a doctor's schedule change cannot cancel another doctor's appointment", async () => {
  const data = { template: [], exceptions: [], cancelledAppointmentIds: ['upcoming'] };

  await server.call({ id: 'otherDoctor', role: 'doctor' }, 'saveSchedule', data);

  expect(await server.getDocument('appointments/upcoming')).toHaveProperty('status', 'confirmed');
});

test("deleting a record keeps another user's file that has the id of a removed page", async () => {
  await server.updateDocument('records/otherPatient-record', { fileIds: ['owner-file'] });

  await server.call({ id: 'otherPatient', role: 'patient' }, 'deleteRecord', {
    recordId: 'otherPatient-record',
  });

  expect(await server.getDocument('files/owner-file')).not.toBeNull();
});

test("a lab report is not filed under another user's profile that has a deleted one's id", async () => {
  await server.updateDocument('labRequests/done', { profileId: 'otherPatient_self' });

  await server.getOutcome('operator', 'attachLabReport', {
    requestId: 'done',
    fileIds: ['operator-file'],
  });

  const { reportRecordId } = await server.getDocument('labRequests/done');
  expect(await server.getDocument(`records/${reportRecordId}`)).toHaveProperty(
    'profileId',
    'owner_self'
  );
});

test.each([
  ['otherPatient', 'patient'],
  ['doctor', 'doctor'],
  ['suspendedDoctor', 'doctor'],
  ['operator', 'operator'],
])('the export of %s holds nothing of the owner', async (id, role) => {
  const exportedData = await server.call({ id, role }, 'exportMyData');

  expect(exportedData.users).toMatchObject([{ id }]);
  expect(JSON.stringify(exportedData)).not.toContain('owner');
});

test("deleting an account changes only that user's documents", async () => {
  const otherEntries = Object.entries(await server.readDatabase()).filter(
    ([documentPath]) => !documentPath.includes('otherPatient')
  );

  await server.call({ id: 'otherPatient', role: 'patient' }, 'deleteMyAccount');

  expect(await server.readDatabase()).toEqual(Object.fromEntries(otherEntries));
});
