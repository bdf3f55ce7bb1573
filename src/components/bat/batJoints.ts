import type { BatPose } from '../../domain/usageWindow/windowState';

export const BAT_WIDTH = 320;
export const BAT_HEIGHT = 280;

export const BAT_POSES: readonly BatPose[] = ['asleep', 'stirring', 'awake'];

/** The point about which each joint turns and scales. Inside `figure`, the bat is upright. */
export const JOINT_PIVOTS = {
  perch: [160, 12],
  smallZ: [240, 146],
  mediumZ: [255, 124],
  largeZ: [274, 99],
  pendulum: [160, 12],
  figure: [160, 140],
  leftWing: [134, 176],
  rightWing: [186, 176],
  leftCape: [150, 172],
  rightCape: [170, 172],
  neckwear: [160, 170],
  uprightBody: [160, 160],
  hangingBody: [160, 250],
  leftFoldedWing: [114, 150],
  rightFoldedWing: [206, 150],
  head: [160, 160],
  leftEar: [128, 88],
  rightEar: [192, 88],
  face: [160, 116],
  leftOpenEye: [134, 118],
  rightOpenEye: [186, 118],
  leftClosedEye: [134, 118],
  rightClosedEye: [186, 118],
  closedMouth: [160, 140],
  yawningMouth: [160, 140],
  smilingMouth: [160, 140],
  accessory: [160, 72],
  innerParticles: [160, 150],
  outerParticles: [160, 150],
} as const;

export type BatJointName = keyof typeof JOINT_PIVOTS;

export type JointTransform = {
  opacity: number;
  translateX: number;
  translateY: number;
  /** Degrees, clockwise. */
  rotation: number;
  scaleX: number;
  scaleY: number;
};

export const IDENTITY_TRANSFORM: JointTransform = {
  opacity: 1,
  translateX: 0,
  translateY: 0,
  rotation: 0,
  scaleX: 1,
  scaleY: 1,
};

/** The values from which every joint's transform follows. */
export type BatMotion = {
  /** 0 is asleep and 1 is stirring. */
  stir: number;
  /** 0 is hanging and 1 is upright. */
  wake: number;
  /** The clock of the idle motion. 0 gives the still pose. */
  elapsedSeconds: number;
  /** The pendulum's angle in degrees, clockwise. */
  swing: number;
};

export const STILL_MOTIONS: Record<BatPose, BatMotion> = {
  asleep: { stir: 0, wake: 0, elapsedSeconds: 0, swing: 0 },
  stirring: { stir: 1, wake: 0, elapsedSeconds: 0, swing: 0 },
  awake: { stir: 1, wake: 1, elapsedSeconds: 0, swing: 0 },
};
