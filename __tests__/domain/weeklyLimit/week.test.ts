import { buildWeeklyLimit } from '../../../dev/scenarios/weekRowBuilders';
import { HOUR_MS, WEEK_MS } from '../../../src/domain/time/durations';
import { getWeekPace } from '../../../src/domain/weeklyLimit/weekPace';
import { getWeekStatus } from '../../../src/domain/weeklyLimit/weekStatus';
import { parseTime, TIME_ZONE } from '../../../test/time';

const MONDAY = parseTime('2027-01-18 09:00');
const week = buildWeeklyLimit({
  pct: 60,
  resetsAt: MONDAY,
  readAt: parseTime('12:00'),
});

function getPaceAt(time, isPaceOnWorkdays = false) {
  return getWeekPace(week, parseTime(time), {
    isPaceOnWorkdays,
    timeZone: TIME_ZONE,
  });
}

test('60% used after 3 of 7 days gives a mark at 42.9% and 10% a day', () => {
  expect(getPaceAt('2027-01-14 09:00')).toEqual({
    elapsedPct: expect.closeTo(42.9, 1),
    dailyPct: 10,
  });
});

test('on workdays only, 3 of 5 days gives a mark at 60% and 20% a day', () => {
  expect(getPaceAt('2027-01-14 09:00', true)).toEqual({
    elapsedPct: 60,
    dailyPct: 20,
  });
});

test('on workdays only, the mark does not move at the weekend', () => {
  expect(getPaceAt('2027-01-17 20:00', true)).toEqual(
    getPaceAt('2027-01-16 08:00', true),
  );
});

test('the last day has no daily percent', () => {
  expect(getPaceAt('2027-01-18 08:00').dailyPct).toBeNull();
});

test.each([
  [MONDAY, 168],
  [MONDAY + 2 * WEEK_MS + HOUR_MS, 3 * 168],
])(
  'after the reset, at %d, the reset has advanced by %d hours',
  (now, hours) => {
    expect(getWeekStatus(week, now)).toEqual({
      pct: null,
      resetsAt: MONDAY + hours * HOUR_MS,
      isResetEstimated: true,
    });
  },
);

test('a percent without a reset expires after a week', () => {
  expect(
    getWeekStatus({ ...week, resetsAt: null }, week.readAt + WEEK_MS).pct,
  ).toBeNull();
});
