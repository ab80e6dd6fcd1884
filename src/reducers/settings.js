import { DEFAULT_LANGUAGE } from '@kushal/domain/common/languages.js';
import { createSlice } from '@reduxjs/toolkit';

/** `area` is `{ pinCode, locality, lat, lng }`; all but `pinCode` are null for an unknown code. */
const initialState = { language: DEFAULT_LANGUAGE, isOnboarded: false, area: null };

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChanged: (state, { payload: language }) => {
      state.language = language;
    },
    areaChanged: (state, { payload: area }) => {
      state.area = area;
    },
    onboardingCompleted: state => {
      state.isOnboarded = true;
    },
  },
});

export const { areaChanged, languageChanged, onboardingCompleted } = slice.actions;
export const settingsReducer = slice.reducer;
