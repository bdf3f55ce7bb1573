import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { PurchaseResult, RestoreResult } from '../../services/Billing';
import { sheetOpened, tabSelected } from '../ui/uiSlice';

export type BillingOperation = 'buy' | 'restore';

export type BillingOutcome = {
  operation: BillingOperation;
  result: PurchaseResult | RestoreResult;
};

type Price =
  | { status: 'loading' | 'unavailable' }
  | { status: 'ready'; displayPrice: string };

type ProState = {
  isPro: boolean;
  price: Price;
  runningOperation: BillingOperation | null;
  lastOutcome: BillingOutcome | null;
};

const initialState: ProState = {
  isPro: false,
  price: { status: 'loading' },
  runningOperation: null,
  lastOutcome: null,
};

const proSlice = createSlice({
  name: 'pro',
  initialState,
  reducers: {
    entitlementRead(state, { payload: isPro }: PayloadAction<boolean>) {
      if (isPro !== state.isPro) {
        state.isPro = isPro;
        state.lastOutcome = null;
      }
    },
    priceChanged(state, action: PayloadAction<Price>) {
      state.price = action.payload;
    },
    billingStarted(state, action: PayloadAction<BillingOperation>) {
      state.runningOperation = action.payload;
      state.lastOutcome = null;
    },
    billingFinished(state, action: PayloadAction<BillingOutcome>) {
      state.runningOperation = null;
      state.lastOutcome = action.payload;
    },
  },
  extraReducers: builder =>
    // An outcome belongs to the screen that caused it, but a pending approval still holds on the next paywall.
    builder.addMatcher(isAnyOf(sheetOpened, tabSelected), state => {
      if (state.lastOutcome?.result.status !== 'pending') {
        state.lastOutcome = null;
      }
    }),
  selectors: { selectIsPro: state => state.isPro },
});

export const proReducer = proSlice.reducer;
export const {
  billingFinished,
  billingStarted,
  entitlementRead,
  priceChanged,
} = proSlice.actions;
export const { selectIsPro } = proSlice.selectors;
