import type { TFunction } from 'i18next';
import type { Account } from '../accounts/accountSchema';
import { getQueuedItems } from '../queue/queuedItems';
import type { Tables } from '../tables/tables';
import type { TimeFormat } from '../time/formatTime';

export type ScheduledAlert = {
  /** Stable across schedules. It begins with the id of the alert's account. */
  id: string;
  fireAt: number;
  title: string;
  body: string;
  /** A time-sensitive alert is delivered during a system Focus. */
  isTimeSensitive: boolean;
  /** The batnap:// link that a tap on the alert opens. */
  link?: string;
  /** Adds a Start button to the alert. */
  hasStartAction?: boolean;
};

/** Everything that the alert schedule depends on, apart from the time. */
export type AlertState = {
  tables: Tables;
  /** The accounts that get alerts. */
  accounts: readonly Account[];
  isPro: boolean;
  timeFormat: TimeFormat;
  t: TFunction;
};

/** Returns `title`, with the name of `account` if there are several accounts. */
export function addAccountName(
  title: string,
  account: Account,
  { accounts, t }: AlertState,
): string {
  return accounts.length > 1
    ? t('alerts.titleWithAccount', { title, account: account.name })
    : title;
}

/** Returns `body`, followed by the number of queued ideas if there are any. */
export function addQueuedCount(
  body: string,
  { tables, t }: AlertState,
): string {
  const count = getQueuedItems(tables.queueItems).length;
  return count === 0 ? body : `${body} ${t('alerts.queued', { count })}`;
}
