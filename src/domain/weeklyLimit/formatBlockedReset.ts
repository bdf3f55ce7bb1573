import type { TFunction } from 'i18next';
import { formatWeekdayTime, type TimeFormat } from '../time/formatTime';

/** Returns the notice for a window that resets while the weekly limit is used up until `resetsAt`. */
export function formatBlockedReset(
  resetsAt: number | null,
  timeFormat: TimeFormat,
  t: TFunction,
): string {
  return resetsAt === null
    ? t('week.blocked.windowReset')
    : t('week.blocked.windowResetUntil', {
        time: formatWeekdayTime(resetsAt, timeFormat),
      });
}
