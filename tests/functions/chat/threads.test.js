import { DOCTOR, OUTSIDER, PARTICIPANTS, PATIENT, setUpChat } from '../../support/setUpChat.js';
import { TEST_START_TIME } from '../../support/setUpServer.js';

const chat = setUpChat();

describe('a new message', () => {
  test('creates the thread with both names and one unread message', async () => {
    await chat.sendMessage(PATIENT, 'My ankles are swollen');

    expect(await chat.getThread()).toMatchObject({
      patient: { name: 'Rina Das' },
      doctorName: 'Ananya Sen',
      lastMessage: { side: 'patient', preview: 'My ankles are swollen' },
      unreadCounts: { patient: 0, doctor: 1 },
    });
  });

  test('is counted once when its event is delivered twice', async () => {
    const event = await chat.storeMessage(PATIENT, 'Namaskar');

    await Promise.all([chat.runTrigger(event), chat.runTrigger(event)]);

    expect((await chat.getThread()).unreadCounts.doctor).toBe(1);
  });

  test('stays the preview when an older event arrives later', async () => {
    const olderEvent = await chat.storeMessage(PATIENT, 'First');
    await chat.sendMessage(PATIENT, 'Second');

    await chat.runTrigger(olderEvent);

    expect((await chat.getThread()).lastMessage.preview).toBe('Second');
  });

  test('notifies the recipient once for a burst, without the text', async () => {
    const send = jest.spyOn(chat.services.pushGateway, 'send');

    await chat.sendMessage(PATIENT, 'My ankles are swollen');
    await chat.sendMessage(PATIENT, 'Since Monday');

    expect(send.mock.calls).toEqual([
      ['doctor', expect.objectContaining({ type: 'doctor_message', params: {} })],
    ]);
  });

  test('is deleted when the patient no longer exists', async () => {
    await chat.services.firestore.doc('profiles/patient_self').delete();

    await chat.sendMessage(DOCTOR);

    expect(await chat.listDocuments('messages')).toEqual([]);
  });
});

describe('markThreadRead', () => {
  beforeEach(async () => {
    await chat.sendMessage(PATIENT);
    await chat.sendMessage(DOCTOR);
  });

  test("sets readAt on the other side's messages only", async () => {
    await chat.call(DOCTOR, 'markThreadRead', PARTICIPANTS);

    const messages = await chat.listDocuments('messages');
    expect(Object.fromEntries(messages.map(({ senderId, readAt }) => [senderId, readAt]))).toEqual({
      patient: TEST_START_TIME,
      doctor: null,
    });
  });

  test("clears the caller's unread count", async () => {
    await chat.call(PATIENT, 'markThreadRead', PARTICIPANTS);

    expect((await chat.getThread()).unreadCounts).toEqual({ patient: 0, doctor: 1 });
  });

  test('refuses a suspended doctor', async () => {
    await chat.writeDocuments({ 'doctors/doctor': { verification: 'suspended' } });

    await expect(chat.call(DOCTOR, 'markThreadRead', PARTICIPANTS)).rejects.toMatchObject({
      reason: 'not_found',
    });
  });
});

describe('setThreadBlocked', () => {
  const setBlocked = (user, isBlocked) =>
    chat.call(user, 'setThreadBlocked', { ...PARTICIPANTS, isBlocked });

  beforeEach(() => chat.sendMessage(PATIENT));

  test("cannot lift the other side's block", async () => {
    await setBlocked(DOCTOR, true);

    await setBlocked(PATIENT, false);

    expect((await chat.getThread()).blockedBy).toEqual({ patient: false, doctor: true });
  });

  test('keeps a block when the thread is refreshed', async () => {
    await setBlocked(PATIENT, true);

    await chat.call(DOCTOR, 'markThreadRead', PARTICIPANTS);

    expect((await chat.getThread()).blockedBy.patient).toBe(true);
  });
});

test.each([
  ['markThreadRead', {}],
  ['setThreadBlocked', { isBlocked: true }],
  ['reportChat', { reason: 'Rude' }],
])('%s refuses a user outside the thread', async (name, fields) => {
  await chat.sendMessage(PATIENT);

  await expect(chat.call(OUTSIDER, name, { ...PARTICIPANTS, ...fields })).rejects.toMatchObject({
    reason: 'not_found',
  });
});
