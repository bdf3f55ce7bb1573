import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import {
  getInstants,
  getWallDate,
  getWallTime,
  getWeekday,
  type Zone,
} from './wallClock';

export type TimeOfDay = { hour: number; minute: number };

export function getTimeOfDay(instant: number, timeZone: string): TimeOfDay {
  const wallTime = new Date(getWallTime(instant, timeZone));
  return { hour: wallTime.getUTCHours(), minute: wallTime.getUTCMinutes() };
}

/** Returns the instants of `time` on the local day that begins at `wallDate`. */
export function getOccurrences(
  { hour, minute }: TimeOfDay,
  wallDate: number,
  zone: Zone,
): number[] {
  return getInstants(wallDate + hour * HOUR_MS + minute * MINUTE_MS, zone);
}

/**
 * Returns the occurrences of `time` in `zone` on either side of `now`.
 * `previous` is at or before `now`; both occurrences of a repeated DST hour count.
 */
export function findAdjacentOccurrences(
  time: TimeOfDay,
  now: number,
  zone: Zone,
): { previous: number; next: number } {
  const today = getWallDate(now, zone);
  const occurrences = [-1, 0, 1].flatMap(dayOffset =>
    getOccurrences(time, today + dayOffset * DAY_MS, zone),
  );
  return {
    previous: Math.max(...occurrences.filter(instant => instant <= now)),
    next: Math.min(...occurrences.filter(instant => instant > now)),
  };
}

/** Returns the first occurrence after `now` of `time` on `weekday` (0 is Sunday). */
export function findNextWeekdayOccurrence(
  time: TimeOfDay,
  weekday: number,
  now: number,
  zone: Zone,
): number {
  const today = getWallDate(now, zone);
  const dayOffset = (weekday - getWeekday(today) + 7) % 7;
  const occurrences = [dayOffset, dayOffset + 7].flatMap(offset =>
    getOccurrences(time, today + offset * DAY_MS, zone),
  );
  return Math.min(...occurrences.filter(instant => instant > now));
}

/** Returns the occurrence of `time` that is closest to `referenceTime`. */
export function findNearestOccurrence(
  time: TimeOfDay,
  referenceTime: number,
  timeZone: string,
): number {
  const { previous, next } = findAdjacentOccurrences(
    time,
    referenceTime,
    timeZone,
  );
  return referenceTime - previous <= next - referenceTime ? previous : next;
}
