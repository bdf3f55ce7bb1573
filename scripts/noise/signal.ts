// Every operation treats its buffer as circular, so a loop has no seam to hide.

export const SAMPLE_RATE = 32_000;
export const LOOP_SECONDS = 22;
export const SAMPLE_COUNT = SAMPLE_RATE * LOOP_SECONDS;

/** Returns a uniform value from `min` to `max`. */
export type Random = (min: number, max: number) => number;

export type Filter = (sample: number) => number;

/** The Park-Miller generator, so that the same `seed` gives the same files. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

export function createWhiteNoise(random: Random): Float64Array {
  return new Float64Array(SAMPLE_COUNT).map(() => random(-1, 1));
}

/** A first-order filter: 6 dB per octave. */
export function createLowPass(cutoffHz: number): Filter {
  const gain = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE);
  let output = 0;
  return sample => (output += gain * (sample - output));
}

export function createHighPass(cutoffHz: number): Filter {
  const lowPass = createLowPass(cutoffHz);
  return sample => sample - lowPass(sample);
}

/** A two-pole resonator with roughly unit gain at `centerHz`. */
export function createResonator(centerHz: number, bandwidthHz: number): Filter {
  const radius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE);
  const angle = (2 * Math.PI * centerHz) / SAMPLE_RATE;
  const gain = (1 - radius ** 2) * Math.sin(angle);
  const feedback = 2 * radius * Math.cos(angle);
  let previous = 0;
  let beforePrevious = 0;
  return sample => {
    const output =
      gain * sample + feedback * previous - radius ** 2 * beforePrevious;
    beforePrevious = previous;
    previous = output;
    return output;
  };
}

/** An all-pass delay. Several in series give reverberation without changing the spectrum. */
export function createDiffuser(delaySeconds: number): Filter {
  const feedback = 0.7;
  const buffer = new Float64Array(Math.round(delaySeconds * SAMPLE_RATE));
  let index = 0;
  return sample => {
    const output = buffer[index] - feedback * sample;
    buffer[index] = sample + feedback * output;
    index = (index + 1) % buffer.length;
    return output;
  };
}

/** A first pass over the loop leaves each filter in the state that the loop's start continues from. */
export function applyFilters(
  loop: Float64Array,
  filters: readonly Filter[],
): Float64Array {
  return filters.reduce((input, filter) => {
    input.forEach(sample => filter(sample));
    return input.map(sample => filter(sample));
  }, loop);
}

/** Adds a sound to `loop`. The part after the loop's end wraps to its start. */
export function addSound(
  loop: Float64Array,
  startSeconds: number,
  durationSeconds: number,
  getSample: (elapsedSeconds: number) => number,
): void {
  const offset = Math.floor(startSeconds * SAMPLE_RATE);
  for (let index = 0; index < durationSeconds * SAMPLE_RATE; index++) {
    loop[(offset + index) % loop.length] += getSample(index / SAMPLE_RATE);
  }
}

export function getRms(samples: Float64Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return Math.sqrt(energy / samples.length);
}

/** Sums the layers, each scaled to its `rms`. */
export function mixLayers(
  layers: readonly { samples: Float64Array; rms: number }[],
): Float64Array {
  return layers.reduce((mix, { samples, rms }) => {
    const gain = rms / getRms(samples);
    return mix.map((sample, index) => sample + gain * samples[index]);
  }, new Float64Array(SAMPLE_COUNT));
}
