import {
  updateDeviceSettings,
  updateSettings,
} from '../../domain/settings/settings';
import type {
  DeviceSettings,
  Settings,
} from '../../domain/settings/settingsSchema';
import type { RowFields } from '../../domain/tables/rowSchema';
import type { AppThunk } from '../storeTypes';
import { commitEdits } from '../tables/tableThunks';

export function changeSettings(fields: Partial<RowFields<Settings>>): AppThunk {
  return commitEdits([updateSettings(fields)]);
}

export function changeDeviceSettings(
  fields: Partial<RowFields<DeviceSettings>>,
): AppThunk {
  return commitEdits([updateDeviceSettings(fields)]);
}

export function openSystemSettings(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, services) =>
    services
      .openSystemSettings()
      .catch(error =>
        services.logger.logError('openSystemSettings failed', error),
      );
}
