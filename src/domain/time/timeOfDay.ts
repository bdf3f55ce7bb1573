import { HOUR_MS, MINUTE_MS } from './durations';
import { moment } from './moment';

export type TimeOfDay = { hour: number; minute: number };

/** Distances between the two occurrences of a wall-clock time when DST ends. */
const DST_SHIFTS_MS = [30 * MINUTE_MS, HOUR_MS];

export function getTimeOfDay(instant: number, timeZone: string): TimeOfDay {
  const localTime = moment.tz(instant, timeZone);
  return { hour: localTime.hour(), minute: localTime.minute() };
}

/**
 * Returns the occurrences of `time` in `timeZone` on either side of `now`.
 * `previous` is at or before `now`; both occurrences of a repeated DST hour count.
 */
export function findAdjacentOccurrences(
  time: TimeOfDay,
  now: number,
  timeZone: string,
): { previous: number; next: number } {
  const occurrences = [-1, 0, 1].flatMap(dayOffset => {
    const date = moment.tz(now, timeZone).add(dayOffset, 'days');
    const first = moment
      .tz(
        [date.year(), date.month(), date.date(), time.hour, time.minute],
        timeZone,
      )
      .valueOf();
    const repeated = DST_SHIFTS_MS.map(shiftMs => first + shiftMs).filter(
      instant => {
        const { hour, minute } = getTimeOfDay(instant, timeZone);
        return hour === time.hour && minute === time.minute;
      },
    );
    return [first, ...repeated];
  });
  return {
    previous: Math.max(...occurrences.filter(instant => instant <= now)),
    next: Math.min(...occurrences.filter(instant => instant > now)),
  };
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
