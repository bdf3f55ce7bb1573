import { buildBurnSample } from '../../../dev/scenarios/analyticsRowBuilders';
import { buildUsageWindow } from '../../../dev/scenarios/rowBuilders';
import {
  calibrateRate,
  getBurnForecast,
} from '../../../src/domain/burn/burnForecast';
import { buildTables } from '../../../test/tables';
import { parseTime } from '../../../test/time';

function getForecast(
  pctByTime,
  { end = '14:30', sessionPct = null, pastWindows = [], pastSamples = [] } = {},
) {
  const usageWindow = buildUsageWindow({ end: parseTime(end), sessionPct });
  const samples = Object.entries(pctByTime).map(([time, pct]) =>
    buildBurnSample(parseTime(time), pct),
  );
  const tables = buildTables({
    usageWindows: [usageWindow, ...pastWindows],
    burnSamples: [...samples, ...pastSamples],
  });
  return getBurnForecast(tables, usageWindow);
}

const buildPastWindow = (date, fields) =>
  buildUsageWindow({ id: date, end: parseTime(`${date} 14:00`), ...fields });

const TWENTY_AN_HOUR = { '10:00': 20, '11:00': 40 };

test('20% at 10:00 and 40% at 11:00 predicts 14:00', () => {
  expect(getForecast(TWENTY_AN_HOUR)).toMatchObject({
    kind: 'runs_out',
    liveRate: 20,
    exhaustsAt: parseTime('14:00'),
  });
});

test('a prediction past the end lasts, and is projected to the reset', () => {
  expect(getForecast(TWENTY_AN_HOUR, { end: '13:00' })).toMatchObject({
    kind: 'lasts',
    projectionEnd: { at: parseTime('13:00'), pct: 80 },
  });
});

test('one sample is not enough data, even with past windows', () => {
  const pastWindows = [buildPastWindow('2027-01-12', { finalRate: 30 })];

  expect(getForecast({ '10:00': 20 }, { pastWindows }).kind).toBe(
    'not_enough_data',
  );
});

test('a rate of zero predicts nothing, even with past windows', () => {
  const pastWindows = [buildPastWindow('2027-01-12', { finalRate: 30 })];

  expect(getForecast({ '10:00': 20, '11:00': 20 }, { pastWindows })).toEqual({
    kind: 'not_burning',
  });
});

test('a window at 100% has reached the limit, even without samples', () => {
  expect(getForecast({}, { sessionPct: 100 }).kind).toBe('limit_reached');
});

test('final rates of 10, 20 and 30 give 26.1', () => {
  expect(calibrateRate([10, 20, 30])).toBeCloseTo(26.1);
});

test('a live rate of 12 then predicts with 16.23 and still displays 12', () => {
  const pastWindows = [
    buildPastWindow('2027-01-12', { finalRate: 30 }),
    buildPastWindow('2027-01-10', { finalRate: 10 }),
    buildPastWindow('2027-01-11', { finalRate: 20 }),
  ];

  expect(
    getForecast({ '10:00': 71.77, '11:00': 83.77 }, { pastWindows }),
  ).toMatchObject({
    liveRate: expect.closeTo(12),
    calibratedRate: expect.closeTo(16.23),
    exhaustsAt: parseTime('12:00'),
    pastWindowCount: 3,
  });
});

test('a past window without a stored final rate calibrates from its samples', () => {
  const forecast = getForecast(TWENTY_AN_HOUR, {
    pastWindows: [buildPastWindow('2027-01-12')],
    pastSamples: [
      buildBurnSample(parseTime('2027-01-12 10:00'), 10, '2027-01-12'),
      buildBurnSample(parseTime('2027-01-12 12:00'), 30, '2027-01-12'),
    ],
  });

  expect(forecast.calibratedRate).toBeCloseTo(17);
});

test.each([
  ['another account', { accountId: 'account-2', finalRate: 90 }],
  ['a discarded window', { deletedAt: 1, finalRate: 90 }],
  ['an idle window', { finalRate: 0 }],
])('%s does not calibrate', (_name, fields) => {
  const pastWindows = [buildPastWindow('2027-01-12', fields)];

  expect(getForecast(TWENTY_AN_HOUR, { pastWindows }).calibratedRate).toBe(20);
});
