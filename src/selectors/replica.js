import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { applyWrite } from '../reducers/replica.js';
import { selectPendingEntries } from './outbox.js';

/** Creates a selector of a replicated collection by id, with the pending writes applied. */
export const createDocumentsSelector = collectionName => {
  const selectCollectionEntries = createSelector(
    [selectPendingEntries],
    entries => entries.filter(entry => entry.collectionName === collectionName),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } }
  );
  return createSelector(
    [state => state.replica.documents[collectionName], selectCollectionEntries],
    (documentsById, entries) => entries.reduce(applyWrite, documentsById)
  );
};

/** The time of the last server result for a replicated collection; null before the first. */
export const selectReplicaTime = (state, collectionName) =>
  state.replica.receivedAt[collectionName] ?? null;
