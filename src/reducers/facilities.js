import { createSlice } from '@reduxjs/toolkit';

const initialState = {};

const slice = createSlice({ name: 'facilities', initialState, reducers: {} });

export const facilitiesReducer = slice.reducer;
