import fc from 'fast-check';
import { buildBurnSample } from '../../../dev/scenarios/analyticsRowBuilders';
import {
  extractSeries,
  getFinalRate,
  getLiveRate,
  getWindowSeries,
} from '../../../src/domain/burn/burnRate';
import { recordBurnSample } from '../../../src/domain/burn/recordBurnSample';
import { applyEdits } from '../../../src/domain/tables/applyEdits';
import { getLiveRows } from '../../../src/domain/tables/tables';
import { HOUR_MS } from '../../../src/domain/time/durations';
import { buildEditContext, buildTables } from '../../../test/tables';
import { parseTime } from '../../../test/time';

const buildSeries = pctByTime =>
  extractSeries(
    Object.entries(pctByTime).map(([time, pct]) => ({
      at: parseTime(time),
      pct,
    })),
  );

function recordAfterTenOClock(time) {
  const tables = buildTables({
    burnSamples: [buildBurnSample(parseTime('10:00'), 20)],
  });
  const now = parseTime(time);
  const edits = recordBurnSample(tables, 'window-1', 25, buildEditContext(now));
  return getLiveRows(applyEdits(tables, edits, now).burnSamples).map(
    sample => sample.pct,
  );
}

test('the live rate spans the oldest and newest sample of the last 60 minutes', () => {
  const series = buildSeries({
    '09:00': 0,
    '10:00': 30,
    '10:40': 31,
    '11:00': 42,
  });

  expect(getLiveRate(series)).toBe(12);
});

test('the live rate uses the last two samples if they are over 60 minutes apart', () => {
  expect(
    getLiveRate(buildSeries({ '08:30': 0, '09:00': 30, '11:00': 40 })),
  ).toBe(5);
});

test('one sample has no rate', () => {
  expect(getLiveRate(buildSeries({ '10:00': 20 }))).toBeNull();
});

test('a recorded sample replaces one from 60 seconds earlier', () => {
  expect(recordAfterTenOClock('10:01:00')).toEqual([25]);
});

test('a recorded sample keeps one from 61 seconds earlier', () => {
  expect(recordAfterTenOClock('10:01:01')).toEqual([20, 25]);
});

test('samples from two devices within 60 seconds count as the newer one', () => {
  expect(buildSeries({ '10:00:00': 21, '10:00:30': 20 })).toEqual([
    { at: parseTime('10:00:30'), pct: 20 },
  ]);
});

test('a fall in percent starts a new series', () => {
  const series = buildSeries({ '10:00': 50, '10:30': 10, '11:00': 15 });

  expect(series.map(sample => sample.pct)).toEqual([10, 15]);
});

test('a series has no samples of another window', () => {
  const { burnSamples } = buildTables({
    burnSamples: [
      buildBurnSample(parseTime('09:00'), 10, 'other-window'),
      buildBurnSample(parseTime('10:00'), 20),
    ],
  });

  expect(getWindowSeries(burnSamples, 'window-1')).toHaveLength(1);
});

test('the final rate ignores the time spent at the limit', () => {
  const series = buildSeries({ '09:00': 20, '11:00': 100, '13:00': 100 });

  expect(getFinalRate(series)).toBe(40);
});

test('any samples give a finite rate that is not negative, in any order', () => {
  const sampleArbitrary = fc.record({
    at: fc.integer({ min: 0, max: 5 * HOUR_MS }),
    pct: fc.integer({ min: 0, max: 100 }),
  });
  fc.assert(
    fc.property(fc.array(sampleArbitrary), samples => {
      const rate = getLiveRate(extractSeries(samples));

      expect(rate ?? 0).toBeGreaterThanOrEqual(0);
      expect(rate ?? 0).toBeLessThan(Infinity);
      expect(getLiveRate(extractSeries([...samples].reverse()))).toBe(rate);
    }),
    { seed: 1 },
  );
});
