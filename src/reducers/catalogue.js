import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './session.js';

export const MAX_RECENT_SEARCH_COUNT = 8;

const initialState = { recentSearches: [] };

const slice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    searchUsed: (state, { payload: text }) => {
      const otherSearches = state.recentSearches.filter(
        recentText => recentText.toLowerCase() !== text.toLowerCase()
      );
      state.recentSearches = [text, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    recentSearchesCleared: () => initialState,
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { recentSearchesCleared, searchUsed } = slice.actions;
export const catalogueReducer = slice.reducer;
