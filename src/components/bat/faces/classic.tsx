import { Path } from 'react-native-svg';
import type { BatFace } from '../batFace';
import type { BatJointName, JointTransform } from '../batJoints';

const FUR_COLOR = '#5b5f97';

/** Three quick flaps, of the spread or the folded wings. */
function getFlapTransform(
  joint: BatJointName,
  progress: number,
): Partial<JointTransform> {
  'worklet';
  const flap = Math.abs(Math.sin(progress * 3 * Math.PI)) * (1 - progress / 2);
  switch (joint) {
    case 'leftWing':
      return { rotation: 30 * flap };
    case 'rightWing':
      return { rotation: -30 * flap };
    case 'leftFoldedWing':
      return { rotation: 38 * flap };
    case 'rightFoldedWing':
      return { rotation: -38 * flap };
    default:
      return {};
  }
}

export const classic: BatFace = {
  palette: {
    fur: FUR_COLOR,
    body: '#454978',
    muzzle: '#8589c0',
    innerEar: '#f2a7b8',
    cheek: '#f58fa8',
    eye: '#1b1c33',
    nose: '#26284a',
    wing: '#4a4e85',
    wingBone: '#34375f',
    feet: '#454978',
  },
  headAccessory: (
    <Path
      d="M148 72q2-14 11-17q-1 7 3 10q3-7 11-8q-3 7 0 15z"
      fill={FUR_COLOR}
    />
  ),
  getPokeTransform: getFlapTransform,
};
