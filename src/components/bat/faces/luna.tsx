import { Path } from 'react-native-svg';
import type { BatFace, EyeProps } from '../batFace';
import {
  BAT_WIDTH,
  type BatJointName,
  type JointTransform,
} from '../batJoints';
import { ROUND_LINE, RoundEye } from '../batShapes';

const MOON_COLOR = '#f0ad2e';
const WING_STAR_COLOR = '#ffe7a8';

type Star = [x: number, y: number, radius: number];

function Stars({ stars, color }: { stars: Star[]; color: string }) {
  const path = stars
    .map(
      ([x, y, radius]) =>
        `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}` +
        `Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`,
    )
    .join('');
  return <Path d={path} fill={color} />;
}

function LashedEye(props: EyeProps) {
  const outward = Math.sign(props.centerX - BAT_WIDTH / 2);
  return (
    <>
      <RoundEye {...props} />
      <Path
        d={`M${props.centerX + 10 * outward} 109l${6 * outward} -4`}
        {...ROUND_LINE}
        stroke={props.palette.eye}
        strokeWidth={2.6}
      />
    </>
  );
}

/** A shiver, while two rings of stars spread, fall and fade. */
function getStarShowerTransform(
  joint: BatJointName,
  progress: number,
): Partial<JointTransform> {
  'worklet';
  const spread = 1 - (1 - progress) ** 3;
  const opacity = Math.min(1, 8 * progress, 3 * (1 - progress));
  const fall = progress ** 2;
  switch (joint) {
    case 'figure':
      return {
        rotation: 4 * Math.sin(8 * Math.PI * progress) * (1 - progress),
      };
    case 'innerParticles':
      return {
        opacity,
        translateY: 46 * fall,
        rotation: -14 * spread,
        scaleX: 0.6 + 0.6 * spread,
        scaleY: 0.6 + 0.6 * spread,
      };
    case 'outerParticles':
      return {
        opacity,
        translateY: 26 * fall,
        rotation: 10 * spread,
        scaleX: 0.6 + 0.9 * spread,
        scaleY: 0.6 + 0.9 * spread,
      };
    default:
      return {};
  }
}

export const luna: BatFace = {
  palette: {
    fur: '#e2dff7',
    outline: '#8f8ad6',
    body: '#b5b0e6',
    muzzle: '#fbfaff',
    innerEar: '#ffd275',
    cheek: '#f7a3be',
    eye: '#312e6b',
    nose: '#e8a33d',
    wing: '#6f6cc9',
    wingBone: '#4d4a9c',
    feet: '#5d5ab3',
  },
  headAccessory: (
    <Path d="M164 78a12 12 0 1 0 7 19a10 10 0 0 1-7-19z" fill={MOON_COLOR} />
  ),
  OpenEye: LashedEye,
  wingPattern: (
    <Stars
      stars={[
        [32, 162, 5],
        [57, 170, 3.6],
        [94, 180, 5.5],
      ]}
      color={WING_STAR_COLOR}
    />
  ),
  foldedWingPattern: (
    <Stars stars={[[134, 212, 4.5]]} color={WING_STAR_COLOR} />
  ),
  particles: [
    {
      joint: 'innerParticles',
      shapes: (
        <Stars
          stars={[
            [96, 128, 8],
            [228, 140, 10],
            [112, 204, 9],
            [204, 208, 7],
          ]}
          color={MOON_COLOR}
        />
      ),
    },
    {
      joint: 'outerParticles',
      shapes: (
        <Stars
          stars={[
            [84, 92, 9],
            [232, 88, 7],
            [72, 168, 6],
            [246, 184, 8],
          ]}
          color={MOON_COLOR}
        />
      ),
    },
  ],
  getPokeTransform: getStarShowerTransform,
};
