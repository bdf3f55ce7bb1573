import { createSlice } from '@reduxjs/toolkit';

export const glanceReducer = createSlice({
  name: 'glance',
  initialState: {},
  reducers: {},
}).reducer;
