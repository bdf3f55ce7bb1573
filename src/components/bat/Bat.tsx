import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useServices } from '../../hooks/useServices';
import { AnimatedBatPart, BatSceneContext } from './AnimatedBatPart';
import { BatFigure, type Bounds } from './BatFigure';
import { BAT_HEIGHT, BAT_WIDTH } from './batJoints';
import { BAT_FACES } from './faces';
import { StillBat, type BatProps } from './StillBat';
import { useBatAnimation } from './useBatAnimation';

const POSES = ['asleep', 'stirring', 'awake'] as const;
const CROSS_FADE_TIMING = { duration: 400, reduceMotion: ReduceMotion.Never };
const PARTICLE_BOUNDS: Bounds = [60, 70, 200, 160];
const POKE_ACTIONS = [{ name: 'activate' }];

/** The live mascot. With Reduce Motion it cross-fades between still poses. */
export const Bat = memo(function BatView(props: BatProps) {
  return useReduceMotion() ? (
    <PokeTarget {...props}>
      {POSES.map(pose => (
        <FadingPose
          key={pose}
          {...props}
          pose={pose}
          isShown={pose === props.pose}
        />
      ))}
    </PokeTarget>
  ) : (
    <AnimatedBat {...props} />
  );
});

function AnimatedBat(props: BatProps) {
  const face = BAT_FACES[props.faceId];
  const { motion, pokeProgress, startPoke } = useBatAnimation(props.pose);
  return (
    <PokeTarget {...props} onPoke={startPoke}>
      <BatSceneContext
        value={{
          motion,
          pokeProgress,
          getPokeTransform: face.getPokeTransform,
          scale: props.width / BAT_WIDTH,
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
    </PokeTarget>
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

type PokeTargetProps = PropsWithChildren<
  BatProps & { onPoke?: (direction: number) => void }
>;

function PokeTarget({ pose, width, onPoke, children }: PokeTargetProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function handlePoke(touchX: number): void {
    haptics.play('impact');
    onPoke?.(touchX < width / 2 ? -1 : 1);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(event => handlePoke(event.x));

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={t('home.bat.label', { pose: t(`home.pose.${pose}`) })}
        accessibilityHint={t('home.bat.hint')}
        accessibilityActions={POKE_ACTIONS}
        onAccessibilityAction={() => handlePoke(0)}
        style={{ width, height: (width * BAT_HEIGHT) / BAT_WIDTH }}
      >
        <View style={styles.artwork}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, pointerEvents: 'none' },
});
