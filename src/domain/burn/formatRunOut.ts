import type { TFunction } from 'i18next';
import { formatClockTime, type TimeFormat } from '../time/formatTime';

/** Returns the words before the time of a predicted exhaustion, which differ once it has passed. */
export function getRunOutLabel(
  exhaustsAt: number,
  now: number,
  t: TFunction,
): string {
  return t(
    exhaustsAt > now
      ? 'analytics.burn.runsOut'
      : 'analytics.burn.mayHaveRunOut',
  );
}

export function formatRunOut(
  exhaustsAt: number,
  now: number,
  timeFormat: TimeFormat,
  t: TFunction,
): string {
  return `${getRunOutLabel(exhaustsAt, now, t)} ${formatClockTime(exhaustsAt, timeFormat)}`;
}
