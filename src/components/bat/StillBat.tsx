import { createContext, useContext } from 'react';
import Svg, { G } from 'react-native-svg';
import type { FaceId } from '../../domain/settings/faceIds';
import type { BatPose } from '../../domain/usageWindow/windowState';
import { BatFigure, type BatPartProps } from './BatFigure';
import {
  BAT_HEIGHT,
  BAT_WIDTH,
  IDENTITY_TRANSFORM,
  JOINT_PIVOTS,
  STILL_MOTIONS,
} from './batJoints';
import { BAT_FACES } from './faces';
import { getJointTransform } from './getJointTransform';

const PoseContext = createContext<BatPose>('awake');

export type BatProps = { faceId: FaceId; pose: BatPose; width: number };

/** The bat as one still SVG. The app icon and other exported images are made from it. */
export function StillBat({ faceId, pose, width }: BatProps) {
  return (
    <Svg
      width={width}
      height={(width * BAT_HEIGHT) / BAT_WIDTH}
      viewBox={`0 0 ${BAT_WIDTH} ${BAT_HEIGHT}`}
    >
      <PoseContext value={pose}>
        <BatFigure face={BAT_FACES[faceId]} Part={StillPart} />
      </PoseContext>
    </Svg>
  );
}

function StillPart({ joint, shapes, children }: BatPartProps) {
  const motion = STILL_MOTIONS[useContext(PoseContext)];
  const { opacity, translateX, translateY, rotation, scaleX, scaleY } = {
    ...IDENTITY_TRANSFORM,
    ...getJointTransform(joint, motion),
  };
  if (opacity === 0) {
    return null;
  }
  const [x, y] = JOINT_PIVOTS[joint];
  return (
    <G
      opacity={opacity}
      transform={`translate(${x + translateX} ${y + translateY}) rotate(${rotation}) scale(${scaleX} ${scaleY}) translate(${-x} ${-y})`}
    >
      {shapes}
      {children}
    </G>
  );
}
