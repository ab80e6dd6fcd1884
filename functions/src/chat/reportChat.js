import {
  getOtherSide,
  getParticipantId,
  REPORTED_MESSAGE_COUNT,
} from '@kushal/domain/chat/threads.js';

import { listDocuments, requireDocument } from '../common/documents.js';
import { getThreadReference, queryMessages, requireSide } from './threads.js';

/** Sends the other side's latest messages to the operators. It replaces the caller's open report. */
export const reportChat = async ({ caller, data }, services) => {
  const reportedSide = getOtherSide(requireSide(data, caller));
  const reportedUserId = getParticipantId(data, reportedSide);
  const reports = services.firestore.collection('abuseReports');
  const threadReference = getThreadReference(data, services);
  const [thread, messages, openReports] = await Promise.all([
    requireDocument(threadReference),
    listDocuments(
      queryMessages(data, services)
        .where('senderId', '==', reportedUserId)
        .orderBy('sentAt', 'desc')
        .limit(REPORTED_MESSAGE_COUNT)
    ),
    reports
      .where('targetId', '==', threadReference.id)
      .where('status', '==', 'open')
      .where('reporterId', '==', caller.id)
      .get(),
  ]);

  await (openReports.docs[0]?.ref ?? reports.doc()).set({
    kind: 'chat',
    reporterId: caller.id,
    reportedUserId,
    reportedSide,
    reportedName: reportedSide === 'doctor' ? thread.doctorName : thread.patient.name,
    targetId: thread.id,
    excerpt: messages
      .map(({ body }) => body)
      .filter(Boolean)
      .reverse()
      .join('\n'),
    reason: data.reason,
    status: 'open',
    createdAt: services.clock.now(),
  });
  return {};
};
