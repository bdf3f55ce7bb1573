import type { NoiseLoop } from '../../src/services/NoisePlayer';
import {
  addSound,
  applyFilters,
  createDiffuser,
  createHighPass,
  createLowPass,
  createResonator,
  createWhiteNoise,
  LOOP_SECONDS,
  mixLayers,
  SAMPLE_COUNT,
  type Random,
} from './signal';

const DROPS_PER_SECOND = 220;
const VOICE_COUNT = 22;
const CLINK_COUNT = 12;
const ROOM_DELAYS_SECONDS = [0.0131, 0.0297, 0.0473, 0.0719];

/** The first two formants of five vowels, in hertz. */
const VOWEL_FORMANTS = [
  [730, 1090],
  [530, 1840],
  [300, 2250],
  [570, 840],
  [320, 900],
];

function addDampedTone(
  loop: Float64Array,
  startSeconds: number,
  tone: { frequencyHz: number; decaySeconds: number; amplitude: number },
): void {
  addSound(
    loop,
    startSeconds,
    8 * tone.decaySeconds,
    time =>
      tone.amplitude *
      Math.exp(-time / tone.decaySeconds) *
      Math.sin(2 * Math.PI * tone.frequencyHz * time),
  );
}

function createBrownNoise(random: Random): Float64Array {
  return applyFilters(createWhiteNoise(random), [
    createLowPass(60),
    createHighPass(25),
  ]);
}

function synthesizeBrown(random: Random): Float64Array {
  return mixLayers([{ samples: createBrownNoise(random), rms: 0.16 }]);
}

function synthesizeRain(random: Random): Float64Array {
  const drops = new Float64Array(SAMPLE_COUNT);
  for (let count = 0; count < DROPS_PER_SECOND * LOOP_SECONDS; count++) {
    addDampedTone(drops, random(0, LOOP_SECONDS), {
      frequencyHz: 900 * 2 ** random(0, 3),
      decaySeconds: random(0.0004, 0.0025),
      // Most drops are distant.
      amplitude: random(0, 1) ** 4,
    });
  }
  const hiss = applyFilters(createWhiteNoise(random), [
    createHighPass(500),
    createLowPass(2500),
    createLowPass(8000),
  ]);
  return mixLayers([
    { samples: hiss, rms: 0.055 },
    { samples: drops, rms: 0.035 },
    { samples: createBrownNoise(random), rms: 0.03 },
  ]);
}

/** Adds one speaker: vowel-like syllables with pauses between phrases. */
function addVoice(loop: Float64Array, random: Random): void {
  const basePitchHz = random(95, 230);
  const loudness = random(0.4, 1);
  const voiceStart = random(0, LOOP_SECONDS);
  let elapsed = 0;
  while (elapsed < LOOP_SECONDS) {
    const duration = random(0.12, 0.3);
    const pitchHz = basePitchHz * random(0.85, 1.2);
    const pitchSlope = random(-0.5, 0.3);
    const [first, second] = VOWEL_FORMANTS[
      Math.floor(random(0, VOWEL_FORMANTS.length))
    ].map(formantHz => createResonator(formantHz * random(0.9, 1.15), 120));
    addSound(loop, voiceStart + elapsed, duration, time => {
      const sawtooth = ((pitchHz * time * (1 + pitchSlope * time)) % 1) - 0.5;
      const source = sawtooth + random(-0.4, 0.4);
      const envelope = Math.sin((Math.PI * time) / duration);
      return loudness * envelope * (first(source) + 0.6 * second(source));
    });
    const isPhraseEnd = random(0, 1) < 0.12;
    elapsed += duration + (isPhraseEnd ? random(0.3, 1.2) : 0);
  }
}

function synthesizeCafe(random: Random): Float64Array {
  const voices = new Float64Array(SAMPLE_COUNT);
  for (let count = 0; count < VOICE_COUNT; count++) {
    addVoice(voices, random);
  }
  const clinks = new Float64Array(SAMPLE_COUNT);
  for (let count = 0; count < CLINK_COUNT; count++) {
    const start = random(0, LOOP_SECONDS);
    const baseHz = random(1800, 3200);
    // A cup's partials are not harmonic.
    for (const ratio of [1, 1.59, 2.41]) {
      addDampedTone(clinks, start, {
        frequencyHz: baseHz * ratio,
        decaySeconds: random(0.02, 0.06),
        amplitude: random(0.3, 1) / ratio,
      });
    }
  }
  const createRoom = () => ROOM_DELAYS_SECONDS.map(createDiffuser);
  return mixLayers([
    {
      samples: applyFilters(voices, [
        createHighPass(150),
        createLowPass(2000),
        ...createRoom(),
      ]),
      rms: 0.08,
    },
    { samples: applyFilters(clinks, createRoom()), rms: 0.005 },
    { samples: createBrownNoise(random), rms: 0.025 },
  ]);
}

export const SYNTHESIZERS: Record<NoiseLoop, (random: Random) => Float64Array> =
  { rain: synthesizeRain, brown: synthesizeBrown, cafe: synthesizeCafe };
