import { deleteUserData, exportUserData } from '../../../functions/src/chat/userData.js';
import { DOCTOR, PARTICIPANTS, PATIENT, setUpChat } from '../../support/setUpChat.js';

const chat = setUpChat();

beforeEach(async () => {
  await chat.sendMessage(PATIENT, 'Question');
  await chat.sendMessage(DOCTOR, 'Answer');
  await chat.call(PATIENT, 'reportChat', { ...PARTICIPANTS, reason: 'Rude' });
});

test.each([
  ['patient', ['Question', 'Answer']],
  ['doctor', ['Answer']],
])('the export of the %s holds %j', async (userId, expectedBodies) => {
  const { messages } = await exportUserData(userId, chat.services);

  expect(messages.map(({ body }) => body)).toEqual(expectedBodies);
});

test.each(['patient', 'doctor'])(
  'deleting the %s removes the chat and its reports',
  async userId => {
    await deleteUserData(userId, chat.services);

    const collections = await Promise.all(
      ['messages', 'chatThreads', 'abuseReports'].map(chat.listDocuments)
    );
    expect(collections.flat()).toEqual([]);
  }
);
