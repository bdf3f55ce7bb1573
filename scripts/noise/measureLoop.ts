import { applyFilters, createResonator, getRms, SAMPLE_RATE } from './signal';

const OCTAVE_CENTERS_HZ = [125, 250, 500, 1000, 2000, 4000];
const SEAM_SAMPLE_COUNT = SAMPLE_RATE / 2;
const SPECTRUM_SAMPLE_COUNT = 4 * SAMPLE_RATE;

function toDecibels(ratio: number): number {
  return 20 * Math.log10(ratio);
}

/** Measures the transition from the loop's last sample to its first. */
export function measureSeam(loop: Float64Array): {
  /** The step at the seam over the RMS step between samples. A click gives a large ratio. */
  stepRatio: number;
  /** The level of the first half second relative to the last. */
  levelChangeDb: number;
} {
  const steps = loop.map(
    (sample, index) => loop[(index + 1) % loop.length] - sample,
  );
  return {
    stepRatio: Math.abs(steps[steps.length - 1]) / getRms(steps),
    levelChangeDb: toDecibels(
      getRms(loop.subarray(0, SEAM_SAMPLE_COUNT)) /
        getRms(loop.subarray(-SEAM_SAMPLE_COUNT)),
    ),
  };
}

/** Returns the level in dBFS of a 50 Hz band at each octave center, by frequency. */
export function measureSpectrum(loop: Float64Array): Record<number, number> {
  const excerpt = loop.subarray(0, SPECTRUM_SAMPLE_COUNT);
  return Object.fromEntries(
    OCTAVE_CENTERS_HZ.map(centerHz => {
      // Two resonators in series keep strong low frequencies out of the high bands.
      const filters = [0, 1].map(() => createResonator(centerHz, 50));
      return [centerHz, toDecibels(getRms(applyFilters(excerpt, filters)))];
    }),
  );
}
