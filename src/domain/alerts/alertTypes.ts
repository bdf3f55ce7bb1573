import type { TFunction } from 'i18next';
import type { Account } from '../accounts/accountSchema';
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
  timeFormat: TimeFormat;
  t: TFunction;
};
