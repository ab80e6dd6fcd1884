import { queryOwnDocuments } from '../database/documents.js';
import { listenWithBackoff } from '../database/listenWithBackoff.js';
import { documentsReceived } from '../reducers/replica.js';
import { selectUserId } from '../selectors/session.js';

/** Keeps the replica of the user's documents current until the returned function is called. */
export const watchReplica =
  (collectionName, ...constraints) =>
  (dispatch, getState, { firestore }) => {
    const context = { firestore, userId: selectUserId(getState()) };
    return listenWithBackoff(queryOwnDocuments(context, collectionName, ...constraints), {
      onData: documents => {
        dispatch(documentsReceived({ collectionName, documents, receivedAt: Date.now() }));
      },
    });
  };
