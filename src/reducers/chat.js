import { createSlice } from '@reduxjs/toolkit';

const initialState = {};

const slice = createSlice({ name: 'chat', initialState, reducers: {} });

export const chatReducer = slice.reducer;
