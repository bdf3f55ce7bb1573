import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Bat } from '../../components/bat/Bat';
import { BAT_HEIGHT, BAT_WIDTH } from '../../components/bat/batJoints';
import type { BatPose } from '../../domain/usageWindow/windowState';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectFaceId } from '../../store/pro/proSelectors';
import { COLORS } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';

const MIN_HEIGHT = 92;
/** The light theme's warning color is a brown, which makes no glow. */
const STIRRING_GLOW_COLOR = COLORS.dark.warning;

type BatStageProps = {
  pose: BatPose;
  /** Fades the bat and removes its glow. */
  isDimmed: boolean;
};

/** The bat and its glow. It takes the height that the rest of Home leaves, so it shrinks first. */
export function BatStage({ pose, isDimmed }: BatStageProps) {
  const colors = useColors();
  const { isWide } = useResponsiveLayout();
  const faceId = useAppSelector(selectFaceId);
  const [batWidth, setBatWidth] = useState(
    (MIN_HEIGHT * BAT_WIDTH) / BAT_HEIGHT,
  );
  const glowColor = pose === 'stirring' ? STIRRING_GLOW_COLOR : colors.accent;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab measures 0.
    if (layout.height > 0) {
      setBatWidth(
        Math.floor(
          Math.min(layout.width, (layout.height * BAT_WIDTH) / BAT_HEIGHT),
        ),
      );
    }
  }

  return (
    <View
      style={[styles.stage, isWide && styles.wideStage]}
      onLayout={handleLayout}
    >
      {!isDimmed && (
        <View style={styles.layer}>
          <Svg width={batWidth} height="100%">
            <Defs>
              <RadialGradient id="batGlow">
                <Stop offset={0} stopColor={glowColor} stopOpacity={0.2} />
                <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#batGlow)" />
          </Svg>
        </View>
      )}
      <View style={[styles.layer, isDimmed && styles.dimmed]}>
        <Bat faceId={faceId} pose={pose} width={batWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: MIN_HEIGHT, maxHeight: 300 },
  wideStage: { maxHeight: 400 },
  dimmed: { opacity: 0.45 },
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
