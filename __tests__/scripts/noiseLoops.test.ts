import { readFileSync, statSync } from 'node:fs';
import { measureSeam, measureSpectrum } from '../../scripts/noise/measureLoop';
import { decodeWav, getLoopPath } from '../../scripts/noise/wavFile';

const LOOP_NAMES = ['rain', 'brown', 'cafe'];
const MAX_STEP_RATIO = 3;

const readLoop = name => decodeWav(readFileSync(getLoopPath(name)));

test.each(LOOP_NAMES)('%s is under 1.5 MB', name => {
  expect(statSync(getLoopPath(name)).size).toBeLessThan(1_500_000);
});

test.each(LOOP_NAMES)('%s has no click or level jump at its seam', name => {
  const { stepRatio, levelChangeDb } = measureSeam(readLoop(name));

  expect(stepRatio).toBeLessThan(MAX_STEP_RATIO);
  expect(Math.abs(levelChangeDb)).toBeLessThan(1.5);
});

test('the seam measurement detects a loop that is cut off', () => {
  const cutLoop = readLoop('brown').subarray(0, 100_000);

  expect(measureSeam(cutLoop).stepRatio).toBeGreaterThan(MAX_STEP_RATIO);
});

test('brown noise falls 6 dB per octave', () => {
  const levels = measureSpectrum(readLoop('brown'));

  expect((levels[250] - levels[4000]) / 4).toBeCloseTo(6, 0);
});

test('rain is level from 500 Hz to 4 kHz', () => {
  const levels = measureSpectrum(readLoop('rain'));

  expect(Math.abs(levels[500] - levels[4000])).toBeLessThan(4);
});

test('the café has its energy in the speech band', () => {
  const levels = measureSpectrum(readLoop('cafe'));

  expect(levels[250]).toBeGreaterThan(levels[125]);
  expect(levels[500] - levels[4000]).toBeGreaterThan(20);
});
