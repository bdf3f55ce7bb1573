import type { BatJointName, BatMotion, JointTransform } from './batJoints';

/** Returns a sine wave from -1 to 1 that is 0 at `seconds` 0. */
function getWave(seconds: number, periodSeconds: number): number {
  'worklet';
  return Math.sin((2 * Math.PI * seconds) / periodSeconds);
}

/** Returns 0, except for one bump to 1 during the last `durationSeconds` of each period. */
function getPulse(
  seconds: number,
  periodSeconds: number,
  durationSeconds: number,
): number {
  'worklet';
  const pulseSeconds =
    (seconds % periodSeconds) - (periodSeconds - durationSeconds);
  return pulseSeconds <= 0
    ? 0
    : Math.sin((Math.PI * pulseSeconds) / durationSeconds);
}

/** Returns 0 while `value` is below `from`, 1 above `to`, and eases between them. */
export function getSmoothStep(value: number, from: number, to: number): number {
  'worklet';
  const progress = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return progress * progress * (3 - 2 * progress);
}

function getZTransform(
  index: number,
  { stir, elapsedSeconds }: BatMotion,
): Partial<JointTransform> {
  'worklet';
  const phase = (elapsedSeconds / 3.6 + 0.7 - 0.2 * index) % 1;
  return {
    opacity: (1 - stir) * (0.9 - 0.22 * index) * Math.sin(Math.PI * phase),
    translateX: 8 * (phase - 0.5),
    translateY: -18 * (phase - 0.5),
  };
}

/**
 * Returns how `joint` differs from the upright drawing. Waking runs in three
 * overlapping steps: the bat drops from the perch, flips, and spreads its wings.
 */
export function getJointTransform(
  joint: BatJointName,
  motion: BatMotion,
): Partial<JointTransform> {
  'worklet';
  const { stir, wake, elapsedSeconds, swing } = motion;
  const flip = getSmoothStep(wake, 0.12, 0.7);
  const spread = getSmoothStep(wake, 0.4, 0.95);
  const upright = getSmoothStep(wake, 0.3, 0.5);
  const hanging = 1 - upright;
  const breath = getWave(elapsedSeconds, 4.2) * hanging;
  const beat = getWave(elapsedSeconds, 1.3) * spread;
  const yawn = getPulse(elapsedSeconds, 6, 2.2) * stir * hanging;
  const blink = getPulse(elapsedSeconds, 3.8, 0.2);

  switch (joint) {
    case 'perch':
      return { opacity: 1 - getSmoothStep(wake, 0.2, 0.6) };
    case 'smallZ':
      return getZTransform(0, motion);
    case 'mediumZ':
      return getZTransform(1, motion);
    case 'largeZ':
      return getZTransform(2, motion);
    case 'pendulum':
      return { rotation: swing * (1 - flip) };
    case 'figure':
      return {
        rotation: 180 * (1 - flip) + 0.5 * swing * flip,
        translateY: 14 * flip + 26 * Math.sin(Math.PI * wake) + 5 * beat,
      };
    case 'leftWing': {
      const stretch = stir * (0.82 + 0.08 * yawn);
      const scale = stretch + (1 - stretch) * spread;
      return {
        opacity: stir,
        rotation: -22 * (1 - spread) + 9 * beat + 8 * yawn,
        scaleX: scale,
        scaleY: scale,
      };
    }
    case 'rightWing':
      return {
        opacity: upright,
        rotation: 40 * (1 - spread) - 9 * beat,
        scaleX: 0.3 + 0.7 * spread,
        scaleY: 0.3 + 0.7 * spread,
      };
    case 'uprightBody':
      return { opacity: upright };
    case 'hangingBody':
      return { opacity: hanging, scaleX: 1 + 0.03 * breath };
    case 'leftFoldedWing':
      return { opacity: 1 - stir };
    case 'head':
      return { translateY: -1.5 * breath, rotation: 4 * yawn };
    case 'leftEar':
      return { rotation: -2 * beat };
    case 'rightEar':
      return {
        rotation:
          2 * beat + 14 * getPulse(elapsedSeconds, 2.9, 0.25) * stir * hanging,
      };
    case 'leftOpenEye':
      return { opacity: upright, scaleY: 1 - 0.9 * blink };
    case 'rightOpenEye':
      return { opacity: stir, scaleY: 1 - 0.9 * Math.max(blink, yawn) };
    case 'leftClosedEye':
      return { opacity: hanging };
    case 'rightClosedEye':
    case 'closedMouth':
      return { opacity: 1 - stir };
    case 'yawningMouth':
      return {
        opacity: stir * hanging,
        scaleX: 1 + 0.35 * yawn,
        scaleY: 1 + 0.5 * yawn,
      };
    case 'smilingMouth':
      return { opacity: upright };
    case 'rightFoldedWing':
    case 'face':
    case 'leftCape':
    case 'rightCape':
    case 'neckwear':
    case 'accessory':
    case 'innerParticles':
    case 'outerParticles':
      return {};
  }
}
