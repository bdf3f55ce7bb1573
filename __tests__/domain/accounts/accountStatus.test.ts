import {
  ACCOUNT_ID,
  buildPastedWindow,
  buildRow,
} from '../../../dev/scenarios/rowBuilders';
import { getAccountStatus } from '../../../src/domain/accounts/accountStatus';
import { buildTables } from '../../../test/tables';
import { parseTime } from '../../../test/time';

const NOW = parseTime('12:00');
const MONDAY = parseTime('2027-01-18 09:00');

const buildWindow = (end, pct) => buildPastedWindow(parseTime(end), pct, NOW);
const buildWeek = (resetsAt, pct) => ({
  ...buildRow(ACCOUNT_ID),
  accountId: ACCOUNT_ID,
  pct,
  resetsAt,
});
const getStatus = rows => getAccountStatus(buildTables(rows), ACCOUNT_ID, NOW);

test('an account whose window has ended is available', () => {
  expect(
    getStatus({
      usageWindows: [buildWindow('11:00', 100)],
      weeklyLimits: [buildWeek(MONDAY, 18)],
    }),
  ).toEqual({
    availability: 'available',
    pose: 'awake',
    resetsAt: null,
    sessionPct: null,
    weeklyPct: 18,
  });
});

test('a running window gives its reset and percent', () => {
  expect(getStatus({ usageWindows: [buildWindow('12:10', 42)] })).toMatchObject(
    {
      availability: 'running',
      pose: 'stirring',
      resetsAt: parseTime('12:10'),
      sessionPct: 42,
    },
  );
});

test('a window at 100% is exhausted', () => {
  expect(
    getStatus({ usageWindows: [buildWindow('14:00', 100)] }).availability,
  ).toBe('windowExhausted');
});

test('an exhausted week counts down to the weekly reset', () => {
  expect(
    getStatus({
      usageWindows: [buildWindow('14:00', 42)],
      weeklyLimits: [buildWeek(MONDAY, 100)],
    }),
  ).toMatchObject({
    availability: 'weekExhausted',
    resetsAt: MONDAY,
  });
});

test('with both limits exhausted, the later reset counts', () => {
  const status = getStatus({
    usageWindows: [buildWindow('14:00', 100)],
    weeklyLimits: [buildWeek(parseTime('13:00'), 100)],
  });

  expect(status.resetsAt).toBe(parseTime('14:00'));
});

test('an exhausted week that has reset is available, with an unknown percent', () => {
  expect(
    getStatus({ weeklyLimits: [buildWeek(parseTime('09:00'), 100)] }),
  ).toMatchObject({
    availability: 'available',
    weeklyPct: null,
  });
});
