import { DAY_MS, HOUR_MS } from '../time/durations';
import {
  findAdjacentOccurrences,
  findNextWeekdayOccurrence,
  getOccurrences,
  type TimeOfDay,
} from '../time/timeOfDay';
import { getWallDate, isKnownTimeZone, type Zone } from '../time/wallClock';
import type { PhraseDay, ResetPhrase } from './resetPhrase';
import type { LimitReading } from './usageReading';

export type ParseContext = { now: number; timeZone: string };

type Reset = Pick<LimitReading, 'resetsAt' | 'resetToleranceMs'>;

const UTC_OFFSET = /^(?:utc|gmt)([+-])(\d{1,2}):?(\d\d)?$/i;

/** Returns the zone that `name` denotes, or null if it is unknown. */
function findZone(name: string): Zone | null {
  const offset = UTC_OFFSET.exec(name);
  if (offset !== null) {
    const minutes = Number(offset[2]) * 60 + Number(offset[3] ?? 0);
    return offset[1] === '-' ? -minutes : minutes;
  }
  return isKnownTimeZone(name) ? name : null;
}

export function hasUnknownZone(phrase: ResetPhrase | null): boolean {
  return (
    phrase?.kind === 'calendar' &&
    phrase.zoneName !== null &&
    findZone(phrase.zoneName) === null
  );
}

/** Returns the wall date of `date`, in the year nearest to `today` if it has none. Null if no such date exists. */
function findWallDate(
  { year, month, day }: Extract<PhraseDay, { kind: 'date' }>,
  today: number,
): number | null {
  const currentYear = new Date(today).getUTCFullYear();
  const years =
    year === null ? [currentYear - 1, currentYear, currentYear + 1] : [year];
  const [nearestDate] = years
    .map(candidateYear => Date.UTC(candidateYear, month, day))
    .filter(wallDate => new Date(wallDate).getUTCMonth() === month)
    .sort((a, b) => Math.abs(a - today) - Math.abs(b - today));
  return nearestDate ?? null;
}

function resolveCalendarTime(
  day: PhraseDay | null,
  time: TimeOfDay,
  now: number,
  zone: Zone,
): number | null {
  if (day === null) {
    return findAdjacentOccurrences(time, now, zone).next;
  }
  if (day.kind === 'weekday') {
    return findNextWeekdayOccurrence(time, day.weekday, now, zone);
  }
  const today = getWallDate(now, zone);
  const wallDate =
    day.kind === 'date'
      ? findWallDate(day, today)
      : today + day.dayOffset * DAY_MS;
  if (wallDate === null) {
    return null;
  }
  const instants = getOccurrences(time, wallDate, zone);
  return instants.find(instant => instant > now) ?? Math.max(...instants);
}

/** Resolves `phrase` to an instant. A zone in the phrase wins over `timeZone`. */
export function resolveReset(
  phrase: ResetPhrase | null,
  { now, timeZone }: ParseContext,
): Reset {
  switch (phrase?.kind) {
    case 'instant':
      return { resetsAt: phrase.instant };
    case 'duration':
      return {
        resetsAt: now + phrase.durationMs,
        ...(phrase.smallestUnitMs >= HOUR_MS && {
          resetToleranceMs: phrase.smallestUnitMs,
        }),
      };
    case 'calendar': {
      const { day, time, zoneName } = phrase;
      const zone = (zoneName === null ? null : findZone(zoneName)) ?? timeZone;
      return { resetsAt: time && resolveCalendarTime(day, time, now, zone) };
    }
    default:
      return { resetsAt: null };
  }
}
