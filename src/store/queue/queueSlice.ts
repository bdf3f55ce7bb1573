import { createSlice } from '@reduxjs/toolkit';

export const queueReducer = createSlice({
  name: 'queue',
  initialState: {},
  reducers: {},
}).reducer;
