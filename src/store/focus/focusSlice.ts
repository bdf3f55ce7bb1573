import { createSlice } from '@reduxjs/toolkit';

export const focusReducer = createSlice({
  name: 'focus',
  initialState: {},
  reducers: {},
}).reducer;
