import {
  buildModelUsage,
  buildTokenCounts,
} from '../../../dev/scenarios/analyticsRowBuilders';
import { ACCOUNT_ID } from '../../../dev/scenarios/rowBuilders';
import { getWeekStart } from '../../../src/domain/cost/modelUsageSchema';
import { getWeekCost } from '../../../src/domain/cost/weekCost';
import { buildTables } from '../../../test/tables';
import { parseTime, TIME_ZONE } from '../../../test/time';

const WEEK_START = '2027-01-11';
const tokens = buildTokenCounts({ input: 1e6 });

function priceWeek(...fieldsList) {
  const modelUsage = fieldsList.map(fields =>
    buildModelUsage({ weekStart: WEEK_START, ...fields }),
  );
  return getWeekCost(buildTables({ modelUsage }), ACCOUNT_ID, WEEK_START);
}

test.each([
  ['2027-01-17 23:59', '2027-01-11'],
  ['2027-01-18 00:00', '2027-01-18'],
])('%s is in the week of Monday %s', (time, expectedWeekStart) => {
  expect(getWeekStart(parseTime(time), TIME_ZONE)).toBe(expectedWeekStart);
});

test('a paste and two Macs add up without overwriting each other', () => {
  const { models } = priceWeek(
    { tokens, deviceId: 'mac-1' },
    { tokens, deviceId: 'mac-2' },
    { model: 'Opus 5.6', source: 'paste', pct: 34 },
  );

  expect(models).toEqual([
    { name: 'Opus 5.6', tokenCount: 2e6, cost: 8, pct: 34 },
  ]);
});

test('fast mode shares the row of its model at its own price', () => {
  const { models } = priceWeek(
    { tokens },
    { tokens, model: 'claude-opus-5-6:fast' },
  );

  expect(models).toMatchObject([{ name: 'Opus 5.6', cost: 12 }]);
});

test('a row with only a percent has no cost, and neither has its week', () => {
  expect(priceWeek({ model: 'Opus', source: 'paste', pct: 34 })).toMatchObject({
    models: [{ cost: null, pct: 34 }],
    totalCost: null,
  });
});

test('the newest of two pasted percents wins', () => {
  const { models } = priceWeek(
    { source: 'paste', deviceId: 'phone', pct: 60, readAt: 1 },
    { source: 'paste', deviceId: 'tablet', pct: 5, readAt: 2 },
  );

  expect(models[0].pct).toBe(5);
});

test('an unknown model is listed last and left out of the total', () => {
  expect(priceWeek({ tokens, model: 'unknown-1' }, { tokens })).toMatchObject({
    models: [{ cost: 4 }, { name: 'unknown-1', cost: null }],
    totalCost: 4,
  });
});

test('other weeks and accounts do not count', () => {
  const { models } = priceWeek(
    { tokens, weekStart: '2027-01-04' },
    { tokens, accountId: 'account-2' },
  );

  expect(models).toEqual([]);
});
