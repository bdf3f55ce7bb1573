import { insertRow, updateRow, type Edit } from '../tables/edits';
import type { RowFields } from '../tables/rowSchema';
import type { Tables } from '../tables/tables';
import {
  deviceSettingsSchema,
  settingsSchema,
  type DeviceSettings,
  type Settings,
} from './settingsSchema';

/** The id of the only row of each settings table. */
const SETTINGS_ID = 'settings';

const UNEDITED_ROW = { id: SETTINGS_ID, updatedAt: 0, deletedAt: null };
export const DEFAULT_SETTINGS = settingsSchema.parse(UNEDITED_ROW);
export const DEFAULT_DEVICE_SETTINGS = deviceSettingsSchema.parse(UNEDITED_ROW);

export function getSettings(tables: Tables): Settings {
  return tables.settings[SETTINGS_ID] ?? DEFAULT_SETTINGS;
}

export function getDeviceSettings(tables: Tables): DeviceSettings {
  return tables.deviceSettings[SETTINGS_ID] ?? DEFAULT_DEVICE_SETTINGS;
}

/** Creates the row of each settings table that has none. */
export function ensureSettingsRows(tables: Tables): Edit[] {
  return [
    insertRow('settings', SETTINGS_ID, DEFAULT_SETTINGS),
    insertRow('deviceSettings', SETTINGS_ID, DEFAULT_DEVICE_SETTINGS),
  ].filter(edit => tables[edit.table][SETTINGS_ID] === undefined);
}

export function ensureDeviceId(tables: Tables, createId: () => string): Edit[] {
  return getDeviceSettings(tables).deviceId === ''
    ? [updateDeviceSettings({ deviceId: createId() })]
    : [];
}

export function updateSettings(fields: Partial<RowFields<Settings>>): Edit {
  return updateRow('settings', SETTINGS_ID, fields);
}

export function updateDeviceSettings(
  fields: Partial<RowFields<DeviceSettings>>,
): Edit {
  return updateRow('deviceSettings', SETTINGS_ID, fields);
}
