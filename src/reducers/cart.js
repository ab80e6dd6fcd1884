import { createSlice } from '@reduxjs/toolkit';

const initialState = {};

const slice = createSlice({ name: 'cart', initialState, reducers: {} });

export const cartReducer = slice.reducer;
