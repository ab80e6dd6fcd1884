import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { writeAcknowledged } from './outbox.js';
import { sessionEnded } from './session.js';

/** The server's last known copy of the user's own documents, by collection and id. */
const initialState = {
  documents: { profiles: {}, addresses: {}, cartItems: {}, reminders: {}, doseLogs: {} },
  receivedAt: {},
};

/** Returns `documentsById` after the write of an outbox `entry`. */
export const applyWrite = (documentsById, { documentId, operation, fields }) => {
  const { [documentId]: storedDocument, ...otherDocuments } = documentsById;
  if (operation === 'delete') return otherDocuments;
  if (operation === 'update' && !storedDocument) return documentsById;
  const keptFields = operation === 'update' ? storedDocument : {};
  return { ...documentsById, [documentId]: { ...keptFields, ...fields, id: documentId } };
};

const slice = createSlice({
  name: 'replica',
  initialState,
  reducers: {
    documentsReceived: (state, { payload: { collectionName, documents, receivedAt } }) => {
      state.documents[collectionName] = copyWithStructuralSharing(
        original(state).documents[collectionName],
        Object.fromEntries(documents.map(document => [document.id, document]))
      );
      state.receivedAt[collectionName] = receivedAt;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(writeAcknowledged, (state, { payload: { entry } }) => {
        const documentsById = original(state).documents[entry.collectionName];
        if (documentsById) state.documents[entry.collectionName] = applyWrite(documentsById, entry);
      })
      .addCase(sessionEnded, () => initialState),
});

export const { documentsReceived } = slice.actions;
export const replicaReducer = slice.reducer;
