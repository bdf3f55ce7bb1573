import { Circle, Path, Rect } from 'react-native-svg';
import type { BatFace, BatPalette, EyeProps } from '../batFace';
import type { BatJointName, JointTransform } from '../batJoints';
import { POINTED_EAR, ROUND_LINE } from '../batShapes';

const PALETTE: BatPalette = {
  fur: '#f0a5bd',
  body: '#dd89a6',
  muzzle: '#fff0d6',
  innerEar: '#fff0d6',
  cheek: '#ec6f95',
  eye: '#4a2c3b',
  nose: '#96405f',
  wing: '#86d1c4',
  wingBone: '#4fa89c',
  feet: '#4fa89c',
};

function Seam({ path, color }: { path: string; color: string }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeOpacity={0.7}
      strokeWidth={1.5}
      strokeDasharray="4 4"
    />
  );
}

function ButtonEye({ palette, centerX }: EyeProps) {
  return (
    <>
      <Circle cx={centerX} cy={116} r={12} fill={palette.eye} />
      <Circle
        cx={centerX}
        cy={116}
        r={8.6}
        fill="none"
        stroke={palette.muzzle}
        strokeOpacity={0.25}
        strokeWidth={1.3}
      />
      <Path
        d={`M${centerX - 3.5} 112.5l7 7m0-7l-7 7`}
        {...ROUND_LINE}
        stroke={palette.muzzle}
        strokeWidth={2}
      />
    </>
  );
}

/** A squash that springs back in fading bounces. */
function getSquashTransform(
  joint: BatJointName,
  progress: number,
): Partial<JointTransform> {
  'worklet';
  const squash = Math.sin(4 * Math.PI * progress) * (1 - progress) ** 2;
  switch (joint) {
    case 'pendulum':
      return { scaleX: 1 + 0.28 * squash, scaleY: 1 - 0.3 * squash };
    case 'leftEar':
      return { rotation: -26 * squash };
    case 'rightEar':
      return { rotation: 26 * squash };
    default:
      return {};
  }
}

export const plush: BatFace = {
  palette: PALETTE,
  headAccessory: (
    <>
      <Seam path="M160 69v46" color={PALETTE.nose} />
      <Rect
        x={177}
        y={78}
        width={21}
        height={18}
        rx={4}
        transform="rotate(18 187 87)"
        fill={PALETTE.wing}
        stroke={PALETTE.wingBone}
        strokeWidth={1.4}
        strokeDasharray="3 3"
      />
    </>
  ),
  OpenEye: ButtonEye,
  earPattern: <Seam path={POINTED_EAR.inner} color={PALETTE.nose} />,
  wingPattern: (
    <Seam path="M12 174q20-8 30 12q22-14 39 11q22-12 44 4" color="#ffffff" />
  ),
  getPokeTransform: getSquashTransform,
};
