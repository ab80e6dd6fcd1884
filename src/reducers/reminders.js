import { createSlice } from '@reduxjs/toolkit';

const initialState = {};

const slice = createSlice({ name: 'reminders', initialState, reducers: {} });

export const remindersReducer = slice.reducer;
