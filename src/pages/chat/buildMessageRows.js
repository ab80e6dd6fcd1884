import { getKolkataDate } from '@kushal/domain/common/time.js';

const getDeliveryState = ({ entryId, refusalReason, readAt }) => {
  if (entryId) return refusalReason ? 'refused' : 'queued';
  return readAt ? 'read' : 'sent';
};

/**
 * Merges the outbox's and the server's messages, both newest first. Firestore also lists a write
 * that is in flight, so the outbox's copy wins. `date` is set on the first message of each day.
 */
export const buildMessageRows = (unsentMessages, storedMessages = []) => {
  const unsentIds = new Set(unsentMessages.map(({ id }) => id));
  const messages = [...unsentMessages, ...storedMessages.filter(({ id }) => !unsentIds.has(id))];
  const dates = messages.map(({ sentAt }) => getKolkataDate(sentAt));
  return messages.map((message, index) => ({
    id: message.id,
    senderId: message.senderId,
    body: message.body,
    recordId: message.recordId,
    sentAt: message.sentAt,
    entryId: message.entryId,
    deliveryState: getDeliveryState(message),
    date: dates[index] === dates[index + 1] ? null : dates[index],
  }));
};
