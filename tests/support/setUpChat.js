import { buildMessage } from '@kushal/domain/chat/threads.js';

import { handleMessageCreation } from '../../functions/src/chat/handleMessageCreation.js';
import { setUpServer } from './setUpServer.js';

export const PATIENT = { id: 'patient', role: 'patient' };
export const DOCTOR = { id: 'doctor', role: 'doctor' };
export const OUTSIDER = { id: 'outsider', role: 'patient' };
export const OPERATOR = { id: 'operator', role: 'operator' };
export const PARTICIPANTS = { patientUserId: PATIENT.id, doctorId: DOCTOR.id };

/** `setUpServer` with the four users above, and helpers for the thread of PATIENT and DOCTOR. */
export const setUpChat = () => {
  const server = setUpServer();
  let messageCount = 0;

  beforeEach(() =>
    Promise.all([
      ...[PATIENT, DOCTOR, OUTSIDER, OPERATOR].map(server.createUser),
      server.writeDocuments({ 'doctors/doctor': { name: 'Ananya Sen', verification: 'verified' } }),
    ])
  );

  /** Stores a message, and returns the event that its trigger would receive. */
  const storeMessage = async (sender, body) => {
    messageCount += 1;
    const messageId = `message-${messageCount}`;
    const message = buildMessage({ ...PARTICIPANTS, senderId: sender.id, body });
    const data = { ...message, sentAt: new Date(server.services.clock.now() + messageCount) };
    await server.writeDocuments({ [`messages/${messageId}`]: data });
    return { params: { messageId }, data };
  };
  const runTrigger = event => handleMessageCreation(event, server.services);

  return {
    ...server,
    storeMessage,
    runTrigger,
    sendMessage: async (sender, body = 'Namaskar') => runTrigger(await storeMessage(sender, body)),
    getThread: () => server.getDocument('chatThreads/patient_doctor'),
  };
};
