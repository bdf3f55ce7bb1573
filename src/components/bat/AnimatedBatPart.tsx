import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { BatFace } from './batFace';
import type { BatPartProps } from './BatFigure';
import {
  BAT_HEIGHT,
  BAT_WIDTH,
  IDENTITY_TRANSFORM,
  JOINT_PIVOTS,
} from './batJoints';
import { getJointTransform } from './getJointTransform';
import type { BatAnimation } from './useBatAnimation';

type BatScene = Pick<BatAnimation, 'motion' | 'pokeProgress'> &
  Pick<BatFace, 'getPokeTransform'> & {
    /** Points per unit of the drawing. */
    scale: number;
  };

export const BatSceneContext = createContext<BatScene | null>(null);

/** A part as a view of its own, so that motion changes view transforms and never redraws a path. */
export function AnimatedBatPart({
  joint,
  shapes,
  bounds,
  children,
}: BatPartProps) {
  const { motion, pokeProgress, getPokeTransform, scale } = useRequiredContext(
    BatSceneContext,
    'BatSceneContext',
  );
  // A view turns about its center, so the transform moves the pivot there and back.
  const pivotX = (JOINT_PIVOTS[joint][0] - BAT_WIDTH / 2) * scale;
  const pivotY = (JOINT_PIVOTS[joint][1] - BAT_HEIGHT / 2) * scale;
  const jointStyle = useAnimatedStyle(() => {
    const pose = {
      ...IDENTITY_TRANSFORM,
      ...getJointTransform(joint, motion.get()),
    };
    const poke = {
      ...IDENTITY_TRANSFORM,
      ...getPokeTransform(joint, pokeProgress.get()),
    };
    return {
      opacity: pose.opacity * poke.opacity,
      transform: [
        { translateX: pivotX + (pose.translateX + poke.translateX) * scale },
        { translateY: pivotY + (pose.translateY + poke.translateY) * scale },
        { rotate: `${(pose.rotation + poke.rotation).toFixed(2)}deg` },
        { scaleX: pose.scaleX * poke.scaleX },
        { scaleY: pose.scaleY * poke.scaleY },
        { translateX: -pivotX },
        { translateY: -pivotY },
      ],
    };
  });

  return (
    <Animated.View
      testID={`bat-${joint}`}
      style={[StyleSheet.absoluteFill, jointStyle]}
    >
      {bounds && (
        <View
          style={[
            styles.layer,
            { left: bounds[0] * scale, top: bounds[1] * scale },
          ]}
        >
          <Svg
            width={bounds[2] * scale}
            height={bounds[3] * scale}
            viewBox={bounds.join(' ')}
          >
            {shapes}
          </Svg>
        </View>
      )}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
