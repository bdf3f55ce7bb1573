import type { TFunction } from 'i18next';
import type { Account } from '../accounts/accountSchema';
import type { FaceId } from '../settings/faceIds';
import { getDeviceSettings } from '../settings/settings';
import { getLiveRow, type Tables } from '../tables/tables';
import type { UsageWindow } from '../usageWindow/usageWindowSchema';
import { getLatestWindow } from '../usageWindow/windowState';
import type { WeeklyLimit } from '../weeklyLimit/weeklyLimitSchema';

/** Everything that widgets, Live Activities and alarms depend on, apart from the time. */
export type GlanceState = {
  tables: Tables;
  /** The unlocked accounts. */
  accounts: readonly Account[];
  faceId: FaceId;
  t: TFunction;
};

/** The stored facts from which an account's state at any instant follows. */
export type AccountLimits = {
  account: Account;
  usageWindow: UsageWindow | null;
  weeklyLimit: WeeklyLimit | null;
  resetAcknowledgedAt: number;
};

export function getAccountLimits(
  tables: Tables,
  account: Account,
): AccountLimits {
  return {
    account,
    usageWindow: getLatestWindow(tables.usageWindows, account.id),
    weeklyLimit: getLiveRow(tables.weeklyLimits, account.id),
    resetAcknowledgedAt: getDeviceSettings(tables).resetAcknowledgedAt,
  };
}
