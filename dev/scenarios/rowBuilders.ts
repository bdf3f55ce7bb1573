import type { Account } from '../../src/domain/accounts/accountSchema';
import {
  DEFAULT_DEVICE_SETTINGS,
  DEFAULT_SETTINGS,
} from '../../src/domain/settings/settings';
import type {
  DeviceSettings,
  Settings,
} from '../../src/domain/settings/settingsSchema';
import type { Row } from '../../src/domain/tables/rowSchema';
import type { UsageWindow } from '../../src/domain/usageWindow/usageWindowSchema';
import { WINDOW_DURATION_MS } from '../../src/domain/usageWindow/windowState';

export const ACCOUNT_ID = 'account-1';

export function buildRow(id: string): Row {
  return { id, updatedAt: 0, deletedAt: null };
}

export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    ...buildRow(ACCOUNT_ID),
    name: 'Personal',
    createdAt: 0,
    isDefault: true,
    ...fields,
  };
}

export function buildSettings(fields: Partial<Settings>): Settings {
  return { ...DEFAULT_SETTINGS, ...fields };
}

export function buildDeviceSettings(
  fields: Partial<DeviceSettings>,
): DeviceSettings {
  return { ...DEFAULT_DEVICE_SETTINGS, ...fields };
}

export function buildUsageWindow(
  fields: Partial<UsageWindow> & { end: number },
): UsageWindow {
  const start = fields.end - WINDOW_DURATION_MS;
  return {
    ...buildRow('window-1'),
    accountId: ACCOUNT_ID,
    start,
    source: 'manual',
    endBasis: 'start',
    endSetAt: start,
    sessionPct: null,
    pctSource: null,
    pctReadAt: null,
    ...fields,
  };
}

/** Returns a window whose `end` and percent were pasted at `readAt`. */
export function buildPastedWindow(
  end: number,
  sessionPct: number,
  readAt: number,
): UsageWindow {
  return buildUsageWindow({
    end,
    source: 'paste',
    endBasis: 'exact',
    endSetAt: readAt,
    sessionPct,
    pctSource: 'paste',
    pctReadAt: readAt,
  });
}
