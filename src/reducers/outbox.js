import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './session.js';

/**
 * An entry is `{ id, collectionName, documentId, operation, fields, queuedAt, refusalReason }`.
 * `operation` is set, update, delete, or create for a document that can never change.
 */
const initialState = { entries: [], lastSuccessAt: null, isStalled: false };

const isSameDocument = (entry, otherEntry) =>
  entry.collectionName === otherEntry.collectionName && entry.documentId === otherEntry.documentId;

const slice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writeQueued: (state, { payload: newEntry }) => {
      // Retrying a refused write after a newer one would overwrite the newer one.
      state.entries = state.entries.filter(
        entry => !(entry.refusalReason && isSameDocument(entry, newEntry))
      );
      state.entries.push(newEntry);
    },
    writeAcknowledged: (state, { payload: { entry, acknowledgedAt } }) => {
      const entryIndex = state.entries.findIndex(({ id }) => id === entry.id);
      state.entries = state.entries.filter(
        (other, index) => index > entryIndex || !isSameDocument(other, entry)
      );
      state.lastSuccessAt = acknowledgedAt;
      state.isStalled = false;
    },
    writeRefused: (state, { payload: { entryId, reason } }) => {
      const entry = state.entries.find(({ id }) => id === entryId);
      if (entry) entry.refusalReason = reason;
      state.isStalled = false;
    },
    writeStalled: state => {
      state.isStalled = true;
    },
    writeDiscarded: (state, { payload: entryId }) => {
      state.entries = state.entries.filter(({ id }) => id !== entryId);
    },
    /** Retries the pending entries now, with the refused entry `entryId` if one is given. */
    retryRequested: (state, { payload: entryId }) => {
      const entry = state.entries.find(({ id }) => id === entryId);
      if (entry) entry.refusalReason = null;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  retryRequested,
  writeAcknowledged,
  writeDiscarded,
  writeQueued,
  writeRefused,
  writeStalled,
} = slice.actions;
export const outboxReducer = slice.reducer;
