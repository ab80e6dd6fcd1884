import { buildMessage } from '@kushal/domain/chat/threads.js';

import { draftChanged } from '../reducers/chat.js';
import { selectDraft } from '../selectors/chat.js';
import { selectUserId } from '../selectors/session.js';
import { queueCreate, SERVER_TIMESTAMP } from '../sync/writes.js';
import { createId } from '../utilities/createId.js';

/** Queues a message from the signed-in user. `fields` are those of `buildMessage`. */
export const sendMessage = fields => (dispatch, getState) => {
  const message = buildMessage({ ...fields, senderId: selectUserId(getState()) });
  return dispatch(queueCreate('messages', createId(), { ...message, sentAt: SERVER_TIMESTAMP }));
};

/** A composer saves as it unmounts, which also happens just after sign-out has cleared the drafts. */
export const saveDraft = (threadId, text) => (dispatch, getState) => {
  if (selectUserId(getState()) && text !== selectDraft(getState(), threadId)) {
    dispatch(draftChanged({ threadId, text }));
  }
};
