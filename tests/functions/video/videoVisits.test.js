import { createHmac } from 'node:crypto';

import { MINUTE_MS } from '@kushal/domain/common/time.js';

import { videoArea } from '../../../functions/src/video/area.js';
import { DOCTOR, OPERATOR, OUTSIDER, PATIENT, setUpChat } from '../../support/setUpChat.js';
import { TEST_START_TIME } from '../../support/setUpServer.js';

const server = setUpChat();

const joinVisit = async (user, fields) => {
  await server.writeDocuments({
    'appointments/visit': {
      userId: PATIENT.id,
      doctorId: DOCTOR.id,
      mode: 'video',
      status: 'confirmed',
      start: TEST_START_TIME,
      durationMin: 20,
      ...fields,
    },
  });
  return server.call(user, 'joinVideoVisit', { appointmentId: 'visit' });
};

test.each([PATIENT, DOCTOR])('gives the $role no ICE server by default', async user => {
  expect(await joinVisit(user)).toEqual({ iceServers: [], opensInMs: 0 });
});

test('returns the time until the slot in the waiting room', async () => {
  const { opensInMs } = await joinVisit(PATIENT, { start: TEST_START_TIME + 5 * MINUTE_MS });

  expect(opensInMs).toBe(5 * MINUTE_MS);
});

test('issues a TURN credential that expires when the room closes', async () => {
  const urls = ['turn:turn.kushal.example'];
  server.services.config = { stunUrls: [], turn: { urls, secret: 'secret' } };
  const username = `${(TEST_START_TIME + 80 * MINUTE_MS) / 1000}:visit`;

  const { iceServers } = await joinVisit(PATIENT);

  const credential = createHmac('sha1', 'secret').update(username).digest('base64');
  expect(iceServers).toEqual([{ urls, username, credential }]);
});

test.each([
  ['another patient', OUTSIDER, {}, 'not_found'],
  ['an operator', OPERATOR, {}, 'not_found'],
  [
    'a join 16 minutes early',
    PATIENT,
    { start: TEST_START_TIME + 16 * MINUTE_MS },
    'room_not_open',
  ],
  ['a cancelled visit', PATIENT, { status: 'cancelled' }, 'room_closed'],
])('refuses %s', async (description, user, fields, reason) => {
  await expect(joinVisit(user, fields)).rejects.toMatchObject({ reason });
});

describe('signals', () => {
  beforeEach(() =>
    server.writeDocuments({
      'callSignals/closed': { userId: 'doctor', closesAt: TEST_START_TIME },
      'callSignals/open': { userId: 'patient', closesAt: TEST_START_TIME + 1 },
    })
  );

  test('the job deletes those of closed rooms', async () => {
    await videoArea.jobs.deleteExpiredSignals.run(server.services);

    expect(await server.listDocuments('callSignals')).toMatchObject([{ id: 'open' }]);
  });

  test("account deletion deletes the user's own", async () => {
    await videoArea.deleteUserData('patient', server.services);

    expect(await server.listDocuments('callSignals')).toMatchObject([{ id: 'closed' }]);
  });
});
