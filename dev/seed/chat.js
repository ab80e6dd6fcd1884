import { buildMessage, buildThreadId, getParticipantId } from '@kushal/domain/chat/threads.js';
import { MINUTE_MS } from '@kushal/domain/common/time.js';

import { refreshThread } from '../../functions/src/chat/refreshThread.js';
import { reportChat } from '../../functions/src/chat/reportChat.js';
import { LOGINS } from '../logins.js';
import { writeDocuments } from './writeDocuments.js';

/** A message is its side, its age in minutes, its body and, optionally, a record's id. */
const CONVERSATIONS = [
  {
    patientUserId: LOGINS.patient.id,
    doctorId: LOGINS.doctor.id,
    unreadCount: 1,
    messages: [
      ['patient', 1520, 'Namaskar doctor. My pressure was 150/95 this morning.'],
      ['doctor', 1490, 'Did you take Telvora yesterday? Please send your last blood report.'],
      ['patient', 55, '', 'sample-record-report'],
      ['patient', 54, 'Yes, every day after breakfast.'],
      [
        'doctor',
        12,
        'The report is fine. Note your pressure twice a day, and we will review it in the video visit.',
      ],
    ],
  },
  {
    patientUserId: LOGINS.patient.id,
    doctorId: 'sample-doctor-01',
    unreadCount: 0,
    messages: [
      ['patient', 9000, 'Should the sugar test be done fasting?'],
      ['doctor', 8900, 'Yes. Only water for 8 hours before it.'],
    ],
  },
  {
    patientUserId: 'sample-clinic-patient-1',
    doctorId: LOGINS.doctor.id,
    unreadCount: 2,
    messages: [
      ['patient', 130, 'ডাক্তারবাবু, কাল রাতে আবার বুক ধড়ফড় করেছিল।'],
      ['patient', 128, 'আজ কি ইসিজি করিয়ে আনব?'],
    ],
  },
  {
    patientUserId: 'sample-clinic-patient-3',
    doctorId: LOGINS.doctor.id,
    unreadCount: 0,
    reportReason: 'Keeps asking for a certificate without a visit.',
    messages: [
      ['patient', 3000, 'Send me a sick note for last week.'],
      ['doctor', 2950, 'I cannot certify an illness that I did not examine.'],
      ['patient', 2940, 'Send it today or I will leave bad reviews everywhere.'],
    ],
  },
];

const seedConversation = async (conversation, services) => {
  const { patientUserId, doctorId, messages, unreadCount, reportReason } = conversation;
  const participants = { patientUserId, doctorId };
  const documents = messages.map(([side, ageMinutes, body, recordId], index) => {
    const sentAt = services.clock.now() - ageMinutes * MINUTE_MS;
    const senderId = getParticipantId(participants, side);
    const readAt = index < messages.length - unreadCount ? sentAt + MINUTE_MS : null;
    return [
      `messages/${buildThreadId(participants)}-${index}`,
      {
        ...buildMessage({ ...participants, senderId, body, recordId }),
        sentAt: new Date(sentAt),
        readAt,
      },
    ];
  });
  await writeDocuments(services.firestore, Object.fromEntries(documents));
  await refreshThread(participants, services);
  if (reportReason) {
    await reportChat(
      { caller: LOGINS.doctor, data: { ...participants, reason: reportReason } },
      services
    );
  }
};

export const seedChat = async services => {
  for (const conversation of CONVERSATIONS) await seedConversation(conversation, services);
};
