import { getOtherSide, getParticipantId, getSide } from '@kushal/domain/chat/threads.js';
import { MINUTE_MS } from '@kushal/domain/common/time.js';

import { consumeRateLimit } from '../common/consumeRateLimit.js';
import { hashToId } from '../common/hashToId.js';
import { notifyUser } from '../common/notifyUser.js';
import { refreshThread } from './refreshThread.js';

/** A conversation puts one entry in the recipient's inbox, not one for each message. */
const NOTIFICATION_LIMIT = { limit: 1, windowMs: 15 * MINUTE_MS };

const THREAD_LIST_ROUTES = { patient: 'ChatThreads', doctor: 'DoctorChats' };

/** Updates the thread of a new message, and notifies its recipient without the message's text. */
export const handleMessageCreation = async ({ params, data: message }, services) => {
  const { patientUserId, doctorId, threadId, senderId } = message;
  const participants = { patientUserId, doctorId };
  const thread = await refreshThread(participants, services);
  if (!thread) {
    await services.firestore.doc(`messages/${params.messageId}`).delete();
    return;
  }

  const side = getOtherSide(getSide(participants, senderId));
  if (thread.unreadCounts[side] === 0) return;
  const key = `chat_${hashToId(`${threadId}_${side}`)}`;
  if (!(await consumeRateLimit({ key, ...NOTIFICATION_LIMIT }, services))) return;

  // The entry names no sender, so it holds nothing of an account that is later deleted.
  await notifyUser(
    getParticipantId(participants, side),
    {
      area: 'chat',
      type: `${side}_message`,
      route: { name: THREAD_LIST_ROUTES[side], params: {} },
    },
    services
  );
};
