import { HOUR_MS } from '../../../src/domain/time/durations';
import { moment } from '../../../src/domain/time/moment';
import { parseUsageText } from '../../../src/domain/usageText/parseUsageText';
import { parseTime, TIME_ZONE } from '../../../test/time';

function parseAtNoon(text, now = parseTime('12:00')) {
  return parseUsageText(text, { now, timeZone: TIME_ZONE });
}

function formatReset({ resetsAt }) {
  return resetsAt && moment.tz(resetsAt, TIME_ZONE).format('YYYY-MM-DD HH:mm');
}

/** Describes a result as "session 42 @13 15:15; weekly 18; Opus 31", with the day of the month. */
function describeResult(result) {
  if (!result.ok) {
    return result.error;
  }
  const limits = ['session', 'weekly']
    .filter(name => result[name] !== null)
    .map(name => {
      const reset = formatReset(result[name]);
      return `${name} ${result[name].pct}${reset ? ` @${reset.slice(8)}` : ''}`;
    });
  const models = result.models.map(({ model, pct }) => `${model} ${pct}`);
  return [...limits, ...models].join('; ');
}

const WEEK = 'This week\nResets Saturday 7:30 AM\n46% used\n';
const WEEK_RESULT = 'weekly 46 @16 07:30';

test.each([
  ['3pm', '2027-01-13 15:00'],
  ['at 3:15 p.m.', '2027-01-13 15:15'],
  ['16:45', '2027-01-13 16:45'],
  ['12pm', '2027-01-14 12:00'],
  ['12:10 AM', '2027-01-14 00:10'],
  ['Wed 11:00 AM', '2027-01-20 11:00'],
  ['Wed 1:00 PM', '2027-01-13 13:00'],
  ['Fri, 13:59', '2027-01-15 13:59'],
  ['on Thursday at 9am', '2027-01-14 09:00'],
  ['9am on Monday', '2027-01-18 09:00'],
  ['tomorrow at 9am', '2027-01-14 09:00'],
  ['January 18 at 9:00 AM', '2027-01-18 09:00'],
  ['Jan 18 9:00 AM', '2027-01-18 09:00'],
  ['Jan 18, 20:27', '2027-01-18 20:27'],
  ['Mon 18 Jan at 09:00', '2027-01-18 09:00'],
  ['03:16 on 2 Feb', '2027-02-02 03:16'],
  ['Dec 30, 9am', '2026-12-30 09:00'],
  ['2027-01-18 09:00', '2027-01-18 09:00'],
  ['in 19 min', '2027-01-13 12:19'],
  ['in 3h 42m', '2027-01-13 15:42'],
  ['in 2 hours and 5 minutes', '2027-01-13 14:05'],
  ['in 2d 5h', '2027-01-15 17:00'],
  ['in 5h', '2027-01-13 17:00'],
  ['in 3h (Asia/Tokyo)', '2027-01-13 15:00'],
  ['8pm (UTC)', '2027-01-13 15:00'],
  ['8pm UTC', '2027-01-13 15:00'],
  ['9pm GMT+1', '2027-01-13 15:00'],
  ['12:00 America/Los_Angeles', '2027-01-13 15:00'],
  ['12pm (US/Pacific)', '2027-01-13 15:00'],
  ['5am (Japan)', '2027-01-13 15:00'],
  ['3pm (Etc/GMT+5)', '2027-01-13 15:00'],
  ['Thu 5am (Asia/\nTokyo)', '2027-01-13 15:00'],
  ['Jan 18', null],
  ['Feb 30 at 9am', null],
  ['25:00', null],
  ['soon', null],
])('"Resets %s" is %s', (phrase, expected) => {
  const { weekly } = parseAtNoon(`Weekly limit\nResets ${phrase}\n18% used`);

  expect([weekly.pct, formatReset(weekly)]).toEqual([18, expected]);
});

test.each([
  ["You've hit your limit · resets 4pm", 'session 100 @13 16:00'],
  ["You've hit your limit", 'session 100'],
  [
    "You've hit your usage limit. Try again in 2 days 17 hours 1 minute.",
    'weekly 100 @16 05:01',
  ],
  [
    "You've hit your usage limit. Try again at 2:5\n3 PM.",
    'session 100 @13 14:53',
  ],
  ["You've hit your Fable 5 limit · resets Mon 9am", 'Fable 5 100'],
  ["You've hit your Opus weekly limit", 'Opus 100'],
  ["You've hit your Nova limit", 'Nova 100'],
  ["You've hit your 5-hour limit · resets 4pm", 'session 100 @13 16:00'],
  [
    "You've hit your usage limit for GPT-5.3-Codex-Spark. Try again at 2pm.",
    'GPT-5.3-Codex-Spark 100',
  ],
  ['Weekly limit reached', 'weekly 100'],
  [
    'Weekly limit reached. Your limit will reset at 4pm',
    'weekly 100 @13 16:00',
  ],
  ['Opus weekly limit reached ∙ resets Jan 18, 9am', 'Opus 100'],
  ['Session limit reached ∙ resets 4pm', 'session 100 @13 16:00'],
  ['Your limit will reset at 4pm', 'session 100 @13 16:00'],
  ['Your limit will reset Sat 4pm', 'weekly 100 @16 16:00'],
  [
    'Claude usage limit reached. Your limit will reset at 3pm (America/Chicago).',
    'session 100 @13 16:00',
  ],
  [
    'Usage limit reached · continuing automatically at 4:30pm',
    'session 100 @13 16:30',
  ],
  [
    "You've used 76% of your weekly limit · resets Jan 18, 9am",
    'weekly 76 @18 09:00',
  ],
  ["You've used 90% of your Opus limit", 'Opus 90'],
  ['Approaching usage limit · resets at 4pm', 'session null @13 16:00'],
  ['Monthly limit reached · resets Feb 1, 9am', 'no_usage_found'],
  ["You've hit your org's monthly usage limit", 'no_usage_found'],
  ['Spending limit reached', 'no_usage_found'],
  ['Context limit reached', 'no_usage_found'],
  ['API Error: Rate limit reached', 'no_usage_found'],
])('the message %j gives %s', (text, expected) => {
  expect(describeResult(parseAtNoon(text))).toBe(expected);
});

test.each([
  [
    'All models: 43% used (Resets Sat 6:59 AM)\nSonnet only: 2% used (Resets Sat 6:59 AM)',
    'weekly 43 @16 06:59; Sonnet 2',
  ],
  [
    'Session: 42% used, resets 3pm\nWeek: 18% used',
    'session 42 @13 15:00; weekly 18',
  ],
  ['Current session - 5% used', 'session 5'],
  ['**Current session**\n42.5% used', 'session 42.5'],
  ['Aktuelle Sitzung\n42,5 % verwendet', 'session 42.5'],
  ['5h limit: 99.9% left', 'session 0.1'],
  ['5h limit: 83% 83% left', 'session 17'],
  ['│ 5h limit: [████░] 83% le│\n│ (resets 15:15) │', 'session 17 @13 15:15'],
  [
    'Current week (all models)\n███ 37% us\nResets Mon 9am',
    'weekly 37 @18 09:00',
  ],
  [
    'Current session\n███ 3\nResets 3pm\nCurrent week\n9% used',
    'session null @13 15:00; weekly 9',
  ],
  [
    '5-hour limit\n71% left\nResets in 2h 5m\nWeekly limit\nResets in 2d 5h\n40% left',
    'session 29 @13 14:05; weekly 60 @15 17:00',
  ],
  ['Current week (Nova 2.5 Turbo)\n7% used', 'Nova 2.5 Turbo 7'],
  ['Weekly · all models\n26%\nWeekly · Nova\n12%', 'weekly 26; Nova 12'],
  [
    'Weekly usage limit\n63% remaining\nGPT-5.3-Codex-Spark 5 hour usage limit\n90% remaining\nGPT-5.3-Codex-Spark Weekly usage limit\n80% remaining\nCode review\n100% remaining',
    'weekly 37; GPT-5.3-Codex-Spark 20',
  ],
  [
    `${WEEK}Fable this week\nSeparate weekly limit for Fable · Resets Saturday 7:30 AM\n63% used`,
    `${WEEK_RESULT}; Fable 63`,
  ],
  [
    `${WEEK}Nova this week\nSeparate weekly limit for Nova\n63% used`,
    `${WEEK_RESULT}; Nova 63`,
  ],
  [
    `${WEEK}Nova\nUp to 50% of your weekly limit\nResets Saturday 7:30 AM\n63% used`,
    `${WEEK_RESULT}; Nova 63`,
  ],
  [
    `${WEEK}Sonnet only\nYou haven't used Sonnet yet\nOpus only\n4% used`,
    `${WEEK_RESULT}; Opus 4`,
  ],
  [`${WEEK}Claude Design\nResets Saturday 7:30 AM\n12% used`, WEEK_RESULT],
  [`${WEEK}Extra usage\n$71 spent\nResets Feb 1\n142% used`, WEEK_RESULT],
  [
    `On track. You should reach the Jan 19 reset with 20% left.\n${WEEK}`,
    WEEK_RESULT,
  ],
  [
    'This week\nOn track. You should reach the Jan 19 reset with 20% left.\nResets Saturday 7:30 AM\n46% used',
    WEEK_RESULT,
  ],
  [`Opus 4.5 | 5h: 23% | week: 41%\n${WEEK}`, WEEK_RESULT],
  [`${WEEK}Opus 4.5 | main | 23%`, WEEK_RESULT],
  ['Opus | Session: 23% | Weekly: 41%\nLoading usage data…', 'no_usage_found'],
  [
    'Current session\n10% used\nResets 3pm\nCurrent session\n12% used\nResets 4pm',
    'session 12 @13 16:00',
  ],
  [
    'Current session\n88% used\nResets 3pm\nCurrent session\n0% used',
    'session 0',
  ],
  [
    'Current session\n10% used\nResets 3pm\nCurrent session',
    'session 10 @13 15:00',
  ],
  [
    'Todos los modelos\nSe restablece mar, 10:00\n9% usado\nSolo Sonnet\n2% usado',
    'weekly 9 @19 10:00; Sonnet 2',
  ],
  [
    'Todos los modelos\nSe restablece dom, 9:00 a. m.\n9% usado',
    'weekly 9 @17 09:00',
  ],
  [
    'Esta semana\nSe restablece en 2 días 3 horas\n9% usado',
    'weekly 9 @15 15:00',
  ],
  [
    'Diese Woche\nZurücksetzung am 18. Jan. um 09:00\n9 % verwendet',
    'weekly 9 @18 09:00',
  ],
  ['今週\n1月18日(月) 9:00にリセット\n9% 使用済み', 'weekly 9 @18 09:00'],
  [
    '현재 세션\n2시간 5분 후 재설정\n9% 사용됨\n모든 모델\n(토) 오후 3:00에 재설정\n5% 사용됨',
    'session 9 @13 14:05; weekly 5 @16 15:00',
  ],
  [
    'Current week (Research Preview for Teams)\n5% used',
    'Research Preview for Teams 5',
  ],
  ['Weekly limit (Max plan)\n5% used', 'weekly 5'],
  ['Weekly (7 day)\n31%\nWeekly Sonnet\n5%', 'weekly 31; Sonnet 5'],
  [`${WEEK}Claude Code\n71% used`, WEEK_RESULT],
  ['This week\nResets at 4:00 PM\nLimit reached', 'weekly 100 @13 16:00'],
  [
    "You've hit your weekly limit\nExtra usage\nResets Feb 1 at 9am",
    'weekly 100',
  ],
  ['Rate limits remaining\n5h limit 68%', 'session 32'],
  [
    'Rate limits remaining\n5h 68% 4:25 PM\nWeekly 81% Jan 16\nGPT-5.3-Codex-Spark\n5h 100% 5:00 PM\nWeekly 99% Jan 20',
    'session 32 @13 16:25; weekly 19; GPT-5.3-Codex-Spark 1',
  ],
  ['Current session 1,000% used', 'pct_out_of_range'],
  ['Current session 142% used', 'pct_out_of_range'],
  ['Current session -5% used', 'pct_out_of_range'],
  ['5h limit: 142% left', 'pct_out_of_range'],
  [`${WEEK}Opus only\n101% used`, 'pct_out_of_range'],
])('the panel %j gives %s', (text, expected) => {
  expect(describeResult(parseAtNoon(text))).toBe(expected);
});

test('a reset in whole hours is approximate', () => {
  const { session } = parseAtNoon('Session (5hr)\n52%\nResets in 3h');

  expect(session.resetToleranceMs).toBe(HOUR_MS);
});

test('in a repeated DST hour, a time is its first occurrence after now', () => {
  const now = Date.parse('2027-11-07T01:45:00-04:00');

  const { session } = parseAtNoon('Current session resets 1:30am', now);

  expect(session.resetsAt).toBe(Date.parse('2027-11-07T01:30:00-05:00'));
});

test.each([
  ["You've hit your limit · resets 11am", 'stale_session_reset'],
  ['Weekly limit 9% used, resets Jan 11 at 9am', 'stale_weekly_reset'],
  ['Current session 9% used, resets 3pm (Mars/Olympus)', 'unknown_time_zone'],
  ['Current session 9% used, resets 3pm (Europe/Sto', 'unknown_time_zone'],
  ['Current session 9% used, resets 3pm PT', 'unknown_time_zone'],
  ['Current session 9% used, resets 3pm (constructor)', 'unknown_time_zone'],
])('%j warns with %s', (text, expected) => {
  expect(parseAtNoon(text).warnings).toEqual([expected]);
});

test('text over 100,000 characters is refused', () => {
  expect(parseAtNoon(WEEK.padEnd(100_001)).error).toBe('text_too_long');
});

test('text of exactly 100,000 characters is read', () => {
  expect(parseAtNoon(WEEK.padStart(100_000)).weekly.pct).toBe(46);
});
