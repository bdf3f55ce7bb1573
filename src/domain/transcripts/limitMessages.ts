import { SECOND_MS } from '../time/durations';
import { findAdjacentOccurrences } from '../time/timeOfDay';
import { isKnownTimeZone } from '../time/wallClock';
import { parseUsageText } from '../usageText/parseUsageText';
import { isInPeriod } from './limitReadings';
import type { StatedLimit } from './transcriptTypes';

const LIMIT_WORDING = /limit|out of/i;
const EPOCH_MESSAGE = /^Claude AI usage limit reached\|(\d{10})$/;
const SESSION_MESSAGE =
  /^You've hit your session limit · resets (1[0-2]|[1-9])(?::([0-5]\d))?([ap])m \(([\w/]+)\)$/;

/**
 * Returns the reset of Claude Code's two usual session messages, or null for any other `text`.
 * Compiling the patterns of `parseUsageText` takes longer than the rest of a search for the window.
 */
function findUsualSessionReset(text: string, time: number): number | null {
  const epochMatch = EPOCH_MESSAGE.exec(text);
  if (epochMatch !== null) {
    const resetsAt = Number(epochMatch[1]) * SECOND_MS;
    return isInPeriod({ kind: 'session', resetsAt }, time) ? resetsAt : null;
  }
  const match = SESSION_MESSAGE.exec(text);
  if (match === null || !isKnownTimeZone(match[4])) {
    return null;
  }
  const [, hour, minute = '0', meridiem, timeZone] = match;
  const timeOfDay = {
    hour: (Number(hour) % 12) + (meridiem === 'p' ? 12 : 0),
    minute: Number(minute),
  };
  return findAdjacentOccurrences(timeOfDay, time, timeZone).next;
}

/** Parses a message such as "5-hour limit reached ∙ resets 9pm" that was printed at `time`. */
export function parseLimitMessage(
  text: string,
  time: number,
  getTimeZone: () => string,
): StatedLimit[] {
  if (!LIMIT_WORDING.test(text)) {
    return [];
  }
  const resetsAt = findUsualSessionReset(text, time);
  if (resetsAt !== null) {
    return [{ kind: 'session', pct: 100, resetsAt }];
  }
  const result = parseUsageText(text, { now: time, timeZone: getTimeZone() });
  if (!result.ok) {
    return [];
  }
  return (['session', 'weekly'] as const).flatMap(kind => {
    const limit = result[kind];
    return limit ? [{ kind, pct: limit.pct, resetsAt: limit.resetsAt }] : [];
  });
}
