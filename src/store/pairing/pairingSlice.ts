import { createSlice } from '@reduxjs/toolkit';

export const pairingReducer = createSlice({
  name: 'pairing',
  initialState: {},
  reducers: {},
}).reducer;
