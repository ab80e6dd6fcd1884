import { createSlice } from '@reduxjs/toolkit';

const initialState = {};

const slice = createSlice({ name: 'appointments', initialState, reducers: {} });

export const appointmentsReducer = slice.reducer;
