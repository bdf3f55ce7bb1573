import { getSyncState } from '../../domain/sync/syncState';
import type { SyncState } from '../../domain/sync/syncStateSchema';
import { countUnsentRows } from '../../domain/sync/unsentRows';
import { selectIsPro } from '../pro/proSlice';
import { selectDeviceSettings } from '../settings/settingsSelectors';
import type { RootState } from '../storeTypes';

/** True if the user turned sync on and has Pro. */
export function selectIsSyncEnabled(state: RootState): boolean {
  return selectIsPro(state) && selectDeviceSettings(state).syncOn;
}

export function selectSyncState(state: RootState): SyncState {
  return getSyncState(state.tables);
}

export function selectUnsentCount(state: RootState): number {
  return countUnsentRows(state.tables);
}
