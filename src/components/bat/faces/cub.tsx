import { Path } from 'react-native-svg';
import type { BatFace, EyeProps } from '../batFace';
import type { BatJointName, JointTransform } from '../batJoints';
import { ROUND_LINE, RoundEye } from '../batShapes';
import { getSmoothStep } from '../getJointTransform';

const FUR_COLOR = '#cf9560';

function LargeEye(props: EyeProps) {
  return <RoundEye {...props} scale={1.17} />;
}

/** One somersault, tucked in at its middle. */
function getTumbleTransform(
  joint: BatJointName,
  progress: number,
): Partial<JointTransform> {
  'worklet';
  if (joint !== 'figure') {
    return {};
  }
  const scale = 1 - 0.22 * Math.sin(Math.PI * progress);
  return {
    rotation: (360 * getSmoothStep(progress, 0, 1)) % 360,
    scaleX: scale,
    scaleY: scale,
  };
}

export const cub: BatFace = {
  palette: {
    fur: FUR_COLOR,
    body: '#b57a47',
    muzzle: '#f6dbb8',
    innerEar: '#ffd0b5',
    cheek: '#ff9478',
    eye: '#341d10',
    nose: '#55301c',
    wing: '#a06a41',
    wingBone: '#7d4f30',
    feet: '#7d4f30',
  },
  headAccessory: (
    <Path
      d="M156 70c-8-10-2-22 9-20c8 2 7 12 0 12"
      {...ROUND_LINE}
      stroke={FUR_COLOR}
      strokeWidth={6}
    />
  ),
  ear: {
    outer: 'M112 104C78 92 66 52 82 36C102 26 142 46 148 76Z',
    inner: 'M114 92C92 82 84 60 91 47C106 44 131 58 136 78Z',
  },
  fangsPath: 'M164 140.5l3 6.5l3-6.5z',
  OpenEye: LargeEye,
  getPokeTransform: getTumbleTransform,
};
