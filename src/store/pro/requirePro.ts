import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../storeTypes';
import { sheetOpened } from '../ui/uiSlice';
import { selectIsPro } from './proSlice';

/** The one gate of every Pro feature: dispatches `action` for a Pro user, and otherwise opens the paywall. */
export function requirePro(
  action: UnknownAction | AppThunk<unknown>,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      selectIsPro(getState()) ? action : sheetOpened({ name: 'paywall' }),
    );
  };
}
