import { recordsApi } from '../database/records/recordsApi.js';
import { selectPendingEntries } from './outbox.js';

/** A record of any cached list of the user's records, or undefined. */
export const selectListedRecord = (state, recordId) =>
  recordsApi.util
    .selectCachedArgsForQuery(state, 'watchRecords')
    .flatMap(filters => recordsApi.endpoints.watchRecords.select(filters)(state).data ?? [])
    .find(record => record.id === recordId);

/** The fields of the latest edit of a record that the server does not have yet, or undefined. */
export const selectPendingRecordEdit = (state, recordId) =>
  selectPendingEntries(state)
    .filter(entry => entry.collectionName === 'records' && entry.documentId === recordId)
    .at(-1)?.fields;

/** The shares of a record that the server does not have yet. Compare results shallowly. */
export const selectPendingShares = (state, recordId) =>
  selectPendingEntries(state)
    .filter(entry => entry.collectionName === 'recordShares' && entry.fields.recordId === recordId)
    .map(entry => entry.fields);
