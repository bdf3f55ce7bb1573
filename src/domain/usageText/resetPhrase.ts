import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import type { TimeOfDay } from '../time/timeOfDay';
import { compilePattern, getCalendarNames, joinWordings } from './vocabulary';

export type PhraseDay =
  | { kind: 'date'; year: number | null; month: number; day: number }
  | { kind: 'weekday'; weekday: number }
  | { kind: 'relative'; dayOffset: number };

/** A reset as printed, before it is resolved to an instant. `month` and `weekday` count from 0. */
export type ResetPhrase =
  | { kind: 'instant'; instant: number }
  | { kind: 'duration'; durationMs: number; smallestUnitMs: number }
  | {
      kind: 'calendar';
      day: PhraseDay | null;
      time: TimeOfDay | null;
      zoneName: string | null;
    };

type Cursor = { text: string; index: number };

function compileSticky(pattern: string): RegExp {
  return compilePattern(pattern, 'y');
}

const MONTH_NAMES = getCalendarNames('months');
const MONTHS = MONTH_NAMES.map(names => compilePattern(`^(?:${names})$`));
const WEEKDAYS = getCalendarNames('weekdays').map(compileSticky);
const MERIDIEM = joinWordings('am', 'pm');
const PM = compilePattern(joinWordings('pm'));
const CONNECTIVE = joinWordings('connective');

const SEPARATOR = compileSticky(`(?:[\\s,.:()~]|${CONNECTIVE}){0,8}`);
/** Leads from a time to its day, as in "03:16 on 2 Feb" and "11:00 (金)". */
const DAY_LEAD = compileSticky(`,?[^\\S\\n]?(?:\\(| ${CONNECTIVE} )`);
const EPOCH_SECONDS = compileSticky('\\d{10}');
const RELATIVE_DAY = compileSticky(
  `${joinWordings('today')}|(${joinWordings('tomorrow')})`,
);
const CLOCK_TIME = compileSticky(
  `(${MERIDIEM})? (\\d{1,2})(?:[:.](\\d\\d)(?::\\d\\d)?)?(?: (${MERIDIEM}))?`,
);
/** A zone without its parentheses: an offset, an IANA name (possibly cut off) or an abbreviation. */
const BARE_ZONE = [
  '(?:utc|gmt)(?:[+-][\\d:]{1,5})?',
  '[a-z]{2,10}/[\\w/+-]{2,30}',
  '(?:[ecmp][sd]?|ces?|[bijk]s)t\\b',
].join('|');
const ZONE_NAME = compileSticky(
  ` (?:\\(([\\w/+:\\s-]{2,40})\\)|\\(?(${BARE_ZONE}))`,
);

const MONTH = `(${MONTH_NAMES.join('|')})(?![a-z]{3})\\.?`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th|\\.)?';
const YEAR = '(?:,? (?:de )?(20\\d\\d))?';

/** Each format lists the capture group of its year, month and day. */
const DATE_FORMATS = [
  {
    pattern: `${MONTH} ${DAY}(?![\\d:]| ${MERIDIEM})${YEAR}`,
    groups: [3, 1, 2],
  },
  { pattern: `${DAY} (?:de )?${MONTH}${YEAR}`, groups: [3, 2, 1] },
  { pattern: '(20\\d\\d)[/.-] (\\d\\d?)[/.-] (\\d\\d?)', groups: [1, 2, 3] },
  { pattern: '(\\d\\d?)\\.(\\d\\d?)\\.(20\\d\\d)?', groups: [3, 2, 1] },
  {
    pattern: '(?:(20\\d\\d)[年년] )?(\\d\\d?)[月월] (\\d\\d?)[日일]',
    groups: [1, 2, 3],
  },
].map(({ pattern, groups }) => ({ pattern: compileSticky(pattern), groups }));

const DURATION_UNITS = (
  [
    ['dayUnit', DAY_MS],
    ['hourUnit', HOUR_MS],
    ['minuteUnit', MINUTE_MS],
    ['secondUnit', SECOND_MS],
  ] as const
).map(([category, unitMs]) => {
  const unit = joinWordings(category);
  // The first alternative makes "d" give way to a longer spelling such as "días".
  const unitWord = `(?:${unit}s?(?![a-zí])|${unit})`;
  return {
    unitMs,
    pattern: compileSticky(
      `[\\s,.]{0,2}${CONNECTIVE}? (\\d{1,4}(?:[.,]\\d)?) ${unitWord}`,
    ),
  };
});

/** Advances `cursor` past `pattern` if it matches there. */
function consumeMatch(cursor: Cursor, pattern: RegExp): RegExpExecArray | null {
  pattern.lastIndex = cursor.index;
  const match = pattern.exec(cursor.text);
  cursor.index += match?.[0].length ?? 0;
  return match;
}

/** Runs `read` after an optional `lead`. If it gives null, `cursor` does not move. */
function readAfter<Value>(
  cursor: Cursor,
  lead: RegExp,
  read: (cursor: Cursor) => Value | null,
): Value | null {
  const startIndex = cursor.index;
  const value = consumeMatch(cursor, lead) && read(cursor);
  if (value === null) {
    cursor.index = startIndex;
  }
  return value;
}

function readDate(cursor: Cursor): PhraseDay | null {
  for (const { pattern, groups } of DATE_FORMATS) {
    const match = consumeMatch(cursor, pattern);
    if (match !== null) {
      const [year, month, day] = groups.map(group => match[group]);
      return {
        kind: 'date',
        year: year === undefined ? null : Number(year),
        month: /\d/.test(month)
          ? Number(month) - 1
          : MONTHS.findIndex(monthPattern => monthPattern.test(month)),
        day: Number(day),
      };
    }
  }
  return null;
}

/** Reads the longest weekday name, because German "Do" is a prefix of Spanish "dom". */
function readWeekday(cursor: Cursor): PhraseDay | null {
  const lengths = WEEKDAYS.map(
    pattern => consumeMatch({ ...cursor }, pattern)?.[0].length ?? 0,
  );
  const maxLength = Math.max(...lengths);
  cursor.index += maxLength;
  return maxLength === 0
    ? null
    : { kind: 'weekday', weekday: lengths.indexOf(maxLength) };
}

function readDay(cursor: Cursor): PhraseDay | null {
  const relativeDay = consumeMatch(cursor, RELATIVE_DAY);
  if (relativeDay !== null) {
    return { kind: 'relative', dayOffset: relativeDay[1] ? 1 : 0 };
  }
  const date = readDate(cursor);
  if (date !== null) {
    readAfter(cursor, DAY_LEAD, readWeekday);
    return date;
  }
  const weekday = readWeekday(cursor);
  return weekday && (readAfter(cursor, SEPARATOR, readDate) ?? weekday);
}

/** Reads a day that ends its word, so that "(Singapore)" or "on Sonnet" is not a weekday. */
function readTrailingDay(cursor: Cursor): PhraseDay | null {
  const day = readDay(cursor);
  const isInsideWord = /[a-z]/i.test(cursor.text.charAt(cursor.index));
  return day?.kind === 'weekday' && isInsideWord ? null : day;
}

function readClockTime(cursor: Cursor): TimeOfDay | null {
  const match = consumeMatch(cursor, CLOCK_TIME);
  if (match === null) {
    return null;
  }
  const meridiem: string | undefined = match[1] ?? match[4];
  const hour = Number(match[2]);
  const minute = Number(match[3] ?? 0);
  if ((!meridiem && match[3] === undefined) || hour > 23 || minute > 59) {
    return null;
  }
  return meridiem && hour <= 12
    ? { hour: (hour % 12) + (PM.test(meridiem) ? 12 : 0), minute }
    : { hour, minute };
}

function readCalendarPhrase(cursor: Cursor): ResetPhrase | null {
  const leadingDay = readDay(cursor);
  const time = readAfter(cursor, SEPARATOR, readClockTime);
  if (leadingDay === null && time === null) {
    return null;
  }
  const day = leadingDay ?? readAfter(cursor, DAY_LEAD, readTrailingDay);
  const zone = consumeMatch(cursor, ZONE_NAME);
  const zoneName = zone && (zone[1] ?? zone[2]).replace(/\s/g, '');
  return { kind: 'calendar', day, time, zoneName };
}

function readDuration(cursor: Cursor): ResetPhrase | null {
  let durationMs = 0;
  let smallestUnitMs = null;
  for (const { pattern, unitMs } of DURATION_UNITS) {
    const match = consumeMatch(cursor, pattern);
    if (match !== null) {
      durationMs += Number(match[1].replace(',', '.')) * unitMs;
      smallestUnitMs = unitMs;
    }
  }
  return smallestUnitMs === null
    ? null
    : { kind: 'duration', durationMs, smallestUnitMs };
}

function readEpoch(cursor: Cursor): ResetPhrase | null {
  const match = consumeMatch(cursor, EPOCH_SECONDS);
  return match && { kind: 'instant', instant: Number(match[0]) * SECOND_MS };
}

/** Reads the reset phrase at the start of `text`. `rest` is the text after it. */
export function readLeadingResetPhrase(text: string): {
  phrase: ResetPhrase | null;
  rest: string;
} {
  const cursor = { text, index: 0 };
  const phrase =
    readAfter(cursor, SEPARATOR, readEpoch) ??
    readAfter(cursor, SEPARATOR, readCalendarPhrase) ??
    readAfter(cursor, SEPARATOR, readDuration);
  return { phrase, rest: text.slice(cursor.index) };
}

/** A phrase begins with a digit, a parenthesis or a word, and not inside a number. */
const PHRASE_START = compilePattern(
  `(?<!\\d)\\d|\\(|${joinWordings('am', 'pm', 'today', 'tomorrow')}|${getCalendarNames('weekdays').join('|')}`,
  'g',
);
const MAX_TRAILING_PHRASE_LENGTH = 32;

/** Reads the reset phrase at the end of `text`. `rest` is the text before it. */
export function readTrailingResetPhrase(text: string): {
  phrase: ResetPhrase | null;
  rest: string;
} {
  const tail = text.slice(-MAX_TRAILING_PHRASE_LENGTH);
  for (const { index } of tail.matchAll(PHRASE_START)) {
    const { phrase, rest } = readLeadingResetPhrase(tail.slice(index));
    if (phrase !== null && /^[\s)]*$/.test(rest)) {
      return { phrase, rest: text.slice(0, index - tail.length) };
    }
  }
  return { phrase: null, rest: text };
}
