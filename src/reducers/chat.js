import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './session.js';

/** `drafts` maps a thread's id to the text that is typed and not yet sent. */
const initialState = { drafts: {} };

const slice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    draftChanged: (state, { payload: { threadId, text } }) => {
      if (text) state.drafts[threadId] = text;
      else delete state.drafts[threadId];
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { draftChanged } = slice.actions;

export const chatReducer = slice.reducer;
