import { useCallback, useEffect } from 'react';
import {
  Easing,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  withSequence,
  withTiming,
  type DerivedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import { SECOND_MS } from '../../domain/time/durations';
import type { BatPose } from '../../domain/usageWindow/windowState';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useServices } from '../../hooks/useServices';
import { STILL_MOTIONS, type BatMotion } from './batJoints';
import { stepPendulum, type Pendulum } from './pendulum';

const WAKE_TIMING = { duration: 1300, easing: Easing.linear };
const STIR_TIMING = { duration: 700 };
const POKE_TIMING = { duration: 900, easing: Easing.linear };
/** Degrees per second. */
const POKE_IMPULSE = 85;

export type BatAnimation = {
  motion: DerivedValue<BatMotion>;
  /** Runs from 0 to 1 after a poke. */
  pokeProgress: DerivedValue<number>;
  /** Starts the reaction. `direction` is 1 to swing clockwise and -1 against it. */
  startPoke: (direction: number) => void;
};

/** Drives the bat on the UI thread. The frames and the sensor stop while the bat is not visible. */
export function useBatAnimation(pose: BatPose): BatAnimation {
  const { tiltSensor } = useServices();
  const isVisible = useIsVisible();
  const target = STILL_MOTIONS[pose];
  const stir = useSharedValue(target.stir);
  const wake = useSharedValue(target.wake);
  const elapsedSeconds = useSharedValue(0);
  const rollRadians = useSharedValue(0);
  const pendulum = useSharedValue<Pendulum>({ angle: 0, velocity: 0 });
  const pokeProgress = useSharedValue(0);

  const stepFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const stepSeconds = (timeSincePreviousFrame ?? 0) / SECOND_MS;
      elapsedSeconds.set(elapsedSeconds.get() + stepSeconds);
      pendulum.set(
        stepPendulum(pendulum.get(), rollRadians.get(), stepSeconds),
      );
    },
    [elapsedSeconds, pendulum, rollRadians],
  );
  const frameCallback = useFrameCallback(stepFrame, false);

  useEffect(() => {
    frameCallback.setActive(isVisible);
    return isVisible
      ? tiltSensor.subscribe(roll => rollRadians.set(roll))
      : undefined;
  }, [frameCallback, isVisible, rollRadians, tiltSensor]);

  useEffect(() => {
    // A pose that changed out of sight plays its transition when the user returns.
    if (isVisible) {
      stir.set(withTiming(target.stir, STIR_TIMING));
      wake.set(withTiming(target.wake, WAKE_TIMING));
    }
  }, [isVisible, stir, target, wake]);

  const motion = useDerivedValue(() => ({
    stir: Math.max(stir.get(), Math.min(1, 4 * wake.get())),
    wake: wake.get(),
    elapsedSeconds: elapsedSeconds.get(),
    swing: pendulum.get().angle,
  }));

  function startPoke(direction: number): void {
    pendulum.modify(value => {
      'worklet';
      value.velocity += direction * POKE_IMPULSE;
      return value;
    });
    pokeProgress.set(
      withSequence(withTiming(0, { duration: 0 }), withTiming(1, POKE_TIMING)),
    );
  }

  return { motion, pokeProgress, startPoke };
}
