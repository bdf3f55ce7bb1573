import type { UnknownAction } from '@reduxjs/toolkit';
import {
  clockChanged,
  foregroundEntered,
} from './environment/environmentSlice';
import { appStarted } from './storage/storageSlice';
import type { RootState } from './storeTypes';

/** Matches the end of loading and each later return to the foreground. */
export function isAppActivation(
  action: UnknownAction,
  state: RootState,
): boolean {
  return (
    state.storage.status === 'ready' &&
    (appStarted.match(action) || foregroundEntered.match(action))
  );
}

/** Matches each action after which something derived from the tables and the clock may be outdated. */
export function isDerivedStateOutdated(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  const hasChanged =
    state.tables !== previousState.tables ||
    state.pro.isPro !== previousState.pro.isPro ||
    clockChanged.match(action);
  return (
    isAppActivation(action, state) ||
    (state.storage.status === 'ready' && hasChanged)
  );
}
