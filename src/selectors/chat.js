import { createSelector } from '@reduxjs/toolkit';

import { selectOutboxEntries } from './outbox.js';

export const selectDraft = (state, threadId) => state.chat.drafts[threadId] ?? '';

/** A thread's messages that are still in the outbox, newest first. */
export const selectUnsentMessages = createSelector(
  [selectOutboxEntries, (state, threadId) => threadId],
  (entries, threadId) =>
    entries
      .filter(
        ({ collectionName, fields }) =>
          collectionName === 'messages' && fields.threadId === threadId
      )
      .map(({ id, documentId, fields, queuedAt, refusalReason }) => ({
        ...fields,
        id: documentId,
        sentAt: queuedAt,
        entryId: id,
        refusalReason,
      }))
      .reverse()
);
