import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const proSlice = createSlice({
  name: 'pro',
  initialState: { isPro: false },
  reducers: {
    entitlementRead(state, action: PayloadAction<boolean>) {
      state.isPro = action.payload;
    },
  },
  selectors: { selectIsPro: state => state.isPro },
});

export const proReducer = proSlice.reducer;
export const { entitlementRead } = proSlice.actions;
export const { selectIsPro } = proSlice.selectors;
