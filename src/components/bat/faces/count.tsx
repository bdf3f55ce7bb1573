import { Circle, Path } from 'react-native-svg';
import type { BatFace } from '../batFace';
import type { BatJointName, JointTransform } from '../batJoints';
import { getSmoothStep } from '../getJointTransform';

const CAPE_COLOR = '#b3223f';
const HAIR_COLOR = '#3a3649';
const MONOCLE_COLOR = '#e0a92e';

/** Draws the cape in slowly, snaps it wide open, and lets it settle. */
function getCapeSnapTransform(
  joint: BatJointName,
  progress: number,
): Partial<JointTransform> {
  'worklet';
  const release = getSmoothStep(progress, 0.3, 0.4);
  const windUp = getSmoothStep(progress, 0, 0.28) * (1 - release);
  const snap = release * (1 - getSmoothStep(progress, 0.6, 1));
  const side = joint.startsWith('left') ? 1 : -1;
  switch (joint) {
    case 'leftWing':
    case 'rightWing':
      return {
        rotation: side * (20 * snap - 24 * windUp),
        scaleX: 1 - 0.55 * windUp,
      };
    case 'leftFoldedWing':
    case 'rightFoldedWing':
      return { rotation: side * (62 * snap - 8 * windUp) };
    case 'leftCape':
    case 'rightCape':
      return {
        rotation: side * 12 * snap,
        scaleX: 1 + 0.35 * snap,
        scaleY: 1 + 0.6 * snap,
      };
    case 'head':
      return { translateY: 6 * windUp - 3 * snap };
    default:
      return {};
  }
}

export const count: BatFace = {
  palette: {
    fur: '#b9bccb',
    body: '#989cb0',
    muzzle: '#e3e4ec',
    belly: '#f7f7fa',
    innerEar: '#d9647c',
    cheek: '#d98a9b',
    eye: '#5c0f20',
    nose: HAIR_COLOR,
    wing: CAPE_COLOR,
    wingBone: HAIR_COLOR,
    feet: '#989cb0',
  },
  headAccessory: (
    <>
      <Path
        d="M100.5 108C105 81 129 64.5 160 64.5s55 16.5 59.5 43.5c-9-12-21.5-19-35.5-18c-10 1-18 7-24 16c-6-9-14-15-24-16c-14-1-26.5 6-35.5 18z"
        fill={HAIR_COLOR}
      />
      <Circle
        cx={186}
        cy={116}
        r={17}
        fill="none"
        stroke={MONOCLE_COLOR}
        strokeWidth={2.6}
      />
      <Path
        d="M201 125q9 14 2 30"
        fill="none"
        stroke={MONOCLE_COLOR}
        strokeWidth={1.5}
      />
    </>
  ),
  ear: {
    outer: 'M108 104C88 82 84 36 92 10C94 5 98 5 102 8C126 34 144 54 150 74Z',
    inner: 'M113 90C101 76 97 44 101 24C118 46 131 60 137 76Z',
  },
  fangsPath: 'M149.5 140.5l3 10l3-10zM164.5 140.5l3 10l3-10z',
  cape: (
    <Path
      d="M150 172L92 134l14 40z"
      fill={CAPE_COLOR}
      stroke={HAIR_COLOR}
      strokeWidth={4}
      strokeLinejoin="round"
    />
  ),
  neckwear: (
    <Path
      d="M160 172l-13-7v15zM160 172l13-7v15z"
      fill={CAPE_COLOR}
      stroke={CAPE_COLOR}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  ),
  getPokeTransform: getCapeSnapTransform,
};
