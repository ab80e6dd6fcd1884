import { getOtherSide, getParticipantId } from '@kushal/domain/chat/threads.js';

import { writeEachDocument } from '../common/documents.js';
import { refreshThread } from './refreshThread.js';
import { queryUnreadMessages, requireSide } from './threads.js';

/** Sets `readAt` on the other side's unread messages. */
export const markThreadRead = async ({ caller, data: participants }, services) => {
  const senderId = getParticipantId(participants, getOtherSide(requireSide(participants, caller)));
  const readAt = services.clock.now();
  await writeEachDocument(
    queryUnreadMessages(participants, senderId, services).select(),
    (batch, { ref }) => batch.update(ref, { readAt })
  );
  await refreshThread(participants, services);
  return {};
};
