import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getChainProgress } from '../../domain/focus/chainProgress';
import { useTimedSelector } from '../../hooks/useTimedSelector';
import type { RootState } from '../../store/storeTypes';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';

type PhaseRingProps = PropsWithChildren<{ size: number; strokeWidth: number }>;

function selectArc(
  state: RootState,
  now: number,
  circumference: number,
): { length: number; color: ColorName } {
  const progress = getChainProgress(state.tables, now);
  if (progress === null) {
    return { length: 0, color: 'border' };
  }
  const { kind, start, end } = progress.phase;
  const elapsedFraction = Math.max(0, (now - start) / (end - start));
  const isIdle = kind === 'wait' || progress.pausedRemainingMs !== null;
  const activeColor = kind === 'focus' ? 'accent' : 'success';
  return {
    // Whole points, so that the ring renders only when the arc visibly grows.
    length: Math.round(elapsedFraction * circumference),
    color: isIdle ? 'textMuted' : activeColor,
  };
}

/** The elapsed share of the current phase, as a ring around `children`. */
export function PhaseRing({ size, strokeWidth, children }: PhaseRingProps) {
  const colors = useColors();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arc = useTimedSelector((state, now) =>
    selectArc(state, now, circumference),
  );
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.border} />
        <Circle
          {...circleProps}
          stroke={colors[arc.color]}
          strokeLinecap="round"
          strokeDasharray={[arc.length, circumference + 1]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
