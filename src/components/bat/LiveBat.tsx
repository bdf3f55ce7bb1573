import { useImperativeHandle, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { AnimatedBatPart, BatSceneContext } from './AnimatedBatPart';
import { BatFigure, type Bounds } from './BatFigure';
import { BAT_HEIGHT, BAT_POSES, BAT_WIDTH } from './batJoints';
import { BAT_FACES } from './faces';
import { StillBat, type BatProps } from './StillBat';
import { useBatAnimation, type BatAnimation } from './useBatAnimation';

const CROSS_FADE_TIMING = { duration: 400, reduceMotion: ReduceMotion.Never };
const PARTICLE_BOUNDS: Bounds = [60, 70, 200, 160];

/** The ref stays null with Reduce Motion, which has no poke reaction. */
export type LiveBatHandle = Pick<BatAnimation, 'startPoke'>;

type LiveBatProps = BatProps & { ref: Ref<LiveBatHandle> };

/** The moving artwork, without touch handling. With Reduce Motion it cross-fades between still poses. */
export function LiveBat({ ref, ...batProps }: LiveBatProps) {
  const isMotionReduced = useReduceMotion();
  const { width } = batProps;
  return (
    <View
      style={[
        styles.artwork,
        { width, height: (width * BAT_HEIGHT) / BAT_WIDTH },
      ]}
    >
      {isMotionReduced ? (
        BAT_POSES.map(pose => (
          <FadingPose
            key={pose}
            {...batProps}
            pose={pose}
            isShown={pose === batProps.pose}
          />
        ))
      ) : (
        <AnimatedBat ref={ref} {...batProps} />
      )}
    </View>
  );
}

function AnimatedBat({ ref, faceId, pose, width }: LiveBatProps) {
  const face = BAT_FACES[faceId];
  const { motion, pokeProgress, startPoke } = useBatAnimation(pose);
  useImperativeHandle(ref, () => ({ startPoke }));
  return (
    <BatSceneContext
      value={{
        motion,
        pokeProgress,
        getPokeTransform: face.getPokeTransform,
        scale: width / BAT_WIDTH,
      }}
    >
      <BatFigure face={face} Part={AnimatedBatPart} />
      {face.particles?.map(({ joint, shapes }) => (
        <AnimatedBatPart
          key={joint}
          joint={joint}
          bounds={PARTICLE_BOUNDS}
          shapes={shapes}
        />
      ))}
    </BatSceneContext>
  );
}

function FadingPose({ isShown, ...batProps }: BatProps & { isShown: boolean }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isShown ? 1 : 0, CROSS_FADE_TIMING),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <StillBat {...batProps} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ artwork: { pointerEvents: 'none' } });
