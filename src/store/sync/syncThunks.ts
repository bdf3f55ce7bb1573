import { requirePro } from '../pro/requirePro';
import { changeDeviceSettings } from '../settings/settingsThunks';
import type { AppThunk } from '../storeTypes';

/** Turning sync on needs Pro. Turning it off does not, and deletes nothing. */
export function setSyncOn(syncOn: boolean): AppThunk {
  const change = changeDeviceSettings({ syncOn });
  return syncOn ? requirePro(change) : change;
}
