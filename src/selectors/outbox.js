import { createSelector } from '@reduxjs/toolkit';

export const selectOutboxEntries = state => state.outbox.entries;

export const selectPendingEntries = createSelector([selectOutboxEntries], entries =>
  entries.filter(entry => !entry.refusalReason)
);

export const selectRefusedEntries = createSelector([selectOutboxEntries], entries =>
  entries.filter(entry => entry.refusalReason)
);

export const selectIsOutboxStalled = state => state.outbox.isStalled;

export const selectLastOutboxSuccess = state => state.outbox.lastSuccessAt;
