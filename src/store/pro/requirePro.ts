import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../storeTypes';
import type { SheetRequest } from '../ui/sheetRequests';
import { selectIsPro } from './proSlice';

export type PaywallRequest = {
  /** Dispatched if Pro unlocks while this paywall is open. */
  action: UnknownAction | AppThunk<unknown>;
  /** Opens when this paywall closes, with or without a purchase. */
  returnSheet?: SheetRequest;
};

export const paywallRequested = createAction<PaywallRequest>(
  'pro/paywallRequested',
);

/**
 * The one gate of every Pro feature: dispatches `action` for a Pro user, and
 * otherwise opens the paywall, which dispatches it once Pro unlocks.
 */
export function requirePro(
  action: PaywallRequest['action'],
  returnSheet?: SheetRequest,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      selectIsPro(getState())
        ? action
        : paywallRequested({ action, returnSheet }),
    );
  };
}
