import { DAY_MS, MINUTE_MS } from './durations';
import { moment } from './moment';

// A wall time is a local date and time, encoded as the epoch milliseconds of the
// same date and time in UTC. Every day in it has 24 hours.

/** An IANA zone name, or a fixed offset in minutes east of UTC. */
export type Zone = string | number;

export function isKnownTimeZone(name: string): boolean {
  return Boolean(moment.tz.zone(name));
}

function getOffsetMs(instant: number, zone: Zone): number {
  const offsetMinutes =
    typeof zone === 'number'
      ? zone
      : -(moment.tz.zone(zone)?.utcOffset(instant) ?? 0);
  return offsetMinutes * MINUTE_MS;
}

export function getWallTime(instant: number, zone: Zone): number {
  return instant + getOffsetMs(instant, zone);
}

/** Returns the wall time of the midnight that begins the local day of `instant`. */
export function getWallDate(instant: number, zone: Zone): number {
  return Math.floor(getWallTime(instant, zone) / DAY_MS) * DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(wallTime: number): number {
  return new Date(wallTime).getUTCDay();
}

/**
 * Returns the instants at which clocks in `zone` show `wallTime`, ascending: two in a
 * repeated DST hour, otherwise one. A time that DST skips moves forward by the gap.
 */
export function getInstants(wallTime: number, zone: Zone): number[] {
  const earlier = wallTime - getOffsetMs(wallTime - DAY_MS, zone);
  const later = wallTime - getOffsetMs(wallTime + DAY_MS, zone);
  if (earlier === later) {
    return [earlier];
  }
  const instants = [earlier, later].filter(
    instant => getWallTime(instant, zone) === wallTime,
  );
  return instants.length > 0 ? instants : [earlier];
}
