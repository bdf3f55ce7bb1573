import { getDeviceSettings, getSettings } from '../../domain/settings/settings';
import type {
  DeviceSettings,
  Settings,
} from '../../domain/settings/settingsSchema';
import type { RootState } from '../storeTypes';

export function selectSettings(state: RootState): Settings {
  return getSettings(state.tables);
}

export function selectDeviceSettings(state: RootState): DeviceSettings {
  return getDeviceSettings(state.tables);
}
