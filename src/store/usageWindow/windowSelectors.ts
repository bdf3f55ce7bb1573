import { createSelector } from '@reduxjs/toolkit';
import type { UsageWindow } from '../../domain/usageWindow/usageWindowSchema';
import {
  getLatestWindow,
  getRunningWindow,
  getUnendedWindow,
  getWindowState,
  type WindowState,
} from '../../domain/usageWindow/windowState';
import { selectCurrentAccount } from '../accounts/accountSelectors';
import { selectDeviceSettings } from '../settings/settingsSelectors';
import type { RootState } from '../storeTypes';

/** The current account's latest window, running or ended. */
export const selectLatestWindow = createSelector(
  [
    (state: RootState) => state.tables.usageWindows,
    (state: RootState) => selectCurrentAccount(state).id,
  ],
  getLatestWindow,
);

export function selectRunningWindow(
  state: RootState,
  now: number,
): UsageWindow | null {
  return getRunningWindow(
    state.tables.usageWindows,
    selectCurrentAccount(state).id,
    now,
  );
}

/** The current account's window that ends after `now`, running or stale. */
export function selectUnendedWindow(
  state: RootState,
  now: number,
): UsageWindow | null {
  return getUnendedWindow(
    state.tables.usageWindows,
    selectCurrentAccount(state).id,
    now,
  );
}

export function selectWindowState(state: RootState, now: number): WindowState {
  return getWindowState(
    selectLatestWindow(state),
    now,
    selectDeviceSettings(state).resetAcknowledgedAt,
  );
}
