import { createSlice } from '@reduxjs/toolkit';

const initialState = {};

const slice = createSlice({ name: 'catalogue', initialState, reducers: {} });

export const catalogueReducer = slice.reducer;
