import { Circle, Path, Rect } from 'react-native-svg';
import type { BatFace } from '../batFace';
import type { BatJointName, JointTransform } from '../batJoints';
import { ROUND_LINE } from '../batShapes';

const GOLD_COLOR = '#f3c65a';
const ERMINE_COLOR = '#f6efdc';
const BONE_COLOR = '#1a5456';

/** The crown hops twice, the second time lower. */
function getCrownHopTransform(
  joint: BatJointName,
  progress: number,
): Partial<JointTransform> {
  'worklet';
  const bounce = Math.sin(2 * Math.PI * progress) * (1 - progress);
  const height = Math.abs(bounce);
  switch (joint) {
    case 'accessory':
      return { translateY: -46 * height, rotation: 22 * bounce };
    case 'leftEar':
      return { rotation: -14 * height };
    case 'rightEar':
      return { rotation: 14 * height };
    default:
      return {};
  }
}

export const zar: BatFace = {
  palette: {
    fur: '#2f8580',
    body: '#226864',
    muzzle: '#79bfb3',
    belly: ERMINE_COLOR,
    innerEar: GOLD_COLOR,
    cheek: '#f0a36b',
    eye: '#0c2526',
    nose: '#0f3133',
    wing: '#24706f',
    wingBone: BONE_COLOR,
    feet: '#226864',
  },
  headAccessory: (
    <>
      <Path
        d="M136 72l-5-28l17 12l12-21l12 21l17-12l-5 28z"
        fill={GOLD_COLOR}
        stroke="#d9a02b"
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Rect x={131} y={66} width={58} height={12} rx={6} fill={ERMINE_COLOR} />
      <Circle cx={160} cy={56} r={4.2} fill="#d6334f" />
    </>
  ),
  neckwear: (
    <>
      <Path
        d="M124 160q36 24 72 0"
        {...ROUND_LINE}
        stroke={ERMINE_COLOR}
        strokeWidth={15}
      />
      <Path
        d="M132 163v4M148 169v4M172 169v4M188 163v4"
        {...ROUND_LINE}
        stroke={BONE_COLOR}
        strokeWidth={2.4}
      />
      <Circle cx={160} cy={175} r={5} fill={GOLD_COLOR} />
    </>
  ),
  getPokeTransform: getCrownHopTransform,
};
