import { HOUR_MS, MINUTE_MS } from '@kushal/domain/common/time.js';
import { getRoomClosingTime } from '@kushal/domain/video/room.js';

import { setUpRules, SIGNED_IN_ACTORS } from '../support/setUpRules.js';

const rules = setUpRules();

const APPOINTMENT = {
  userId: 'owner',
  doctorId: 'doctor',
  mode: 'video',
  status: 'confirmed',
  start: Date.now() - MINUTE_MS,
  durationMin: 20,
};

const SIGNAL = {
  userId: 'owner',
  appointmentId: 'visit',
  closesAt: getRoomClosingTime(APPOINTMENT),
  sessionId: 'session',
  peerSessionId: null,
  sdp: null,
  candidates: [],
  isCameraOn: true,
  isMicrophoneOn: true,
};

const canSignal = async ({ appointmentFields, ...fields }) => {
  const appointment = { ...APPOINTMENT, ...appointmentFields };
  await rules.writeDocuments({ 'appointments/visit': appointment });
  const signal = { ...SIGNAL, closesAt: getRoomClosingTime(appointment), ...fields };
  return rules.canSet(signal.userId, `callSignals/visit_${signal.userId}`, signal);
};

rules.describeAccess({
  collectionPath: 'callSignals',
  documentId: 'visit_owner',
  document: SIGNAL,
  fixtures: { 'appointments/visit': APPOINTMENT },
  newDocumentId: 'visit_doctor',
  newDocument: { ...SIGNAL, userId: 'doctor' },
  update: { isCameraOn: false },
  allowed: { get: ['owner', 'doctor'], create: ['doctor'], update: ['owner'], delete: ['owner'] },
});

test.each([
  ['before the slot time', { start: Date.now() + HOUR_MS }],
  ['after the room has closed', { start: Date.now() - 2 * HOUR_MS }],
  ['for a clinic visit', { mode: 'clinic' }],
  ['for a cancelled visit', { status: 'cancelled' }],
])('denies a signal %s', async (description, appointmentFields) => {
  expect(await canSignal({ appointmentFields })).toBe(false);
});

test.each([
  ['an outsider as owner', { userId: 'otherPatient' }],
  ['an extra field', { note: 'text' }],
  ['a later closing time', { closesAt: SIGNAL.closesAt + 1 }],
  ['101 candidates', { candidates: Array(101).fill('{}') }],
  ['an oversized sdp', { sdp: 'a'.repeat(50001) }],
])('denies a signal with %s', async (description, fields) => {
  expect(await canSignal(fields)).toBe(false);
});

test("denies writing under the other participant's id", async () => {
  await rules.writeDocuments({ 'appointments/visit': APPOINTMENT });

  expect(await rules.canSet('owner', 'callSignals/visit_doctor', SIGNAL)).toBe(false);
});

test('shows a signed-in user that a signal is missing', async () => {
  expect(await rules.listReaders('callSignals/missing')).toEqual(SIGNED_IN_ACTORS);
});

test("denies a suspended doctor the patient's signal", async () => {
  await rules.writeDocuments({
    'appointments/visit': { ...APPOINTMENT, doctorId: 'suspendedDoctor' },
    'callSignals/visit_owner': SIGNAL,
  });

  expect(await rules.listReaders('callSignals/visit_owner')).toEqual(['owner']);
});
