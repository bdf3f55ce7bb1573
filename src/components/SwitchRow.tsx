import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../hooks/useServices';
import type { Colors } from '../theme/colors';
import { FLOATING_SHADOW, PILL_RADIUS } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

type SwitchRowProps = Pick<ListRowProps, 'label' | 'description' | 'icon'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A row that toggles as a whole, so its touch target is the row and not only the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.play('selection');
    onChange(!isOn);
  }

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.label}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      onPress={handlePress}
    >
      <ListRow {...rowProps} accessory={<SwitchIndicator isOn={isOn} />} />
    </Pressable>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles(createStyles);
  const targetOffset = isOn ? THUMB_TRAVEL : 0;
  const offset = useSharedValue(targetOffset);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  useEffect(
    () => offset.set(withTiming(targetOffset, { duration: 160 })),
    [offset, targetOffset],
  );
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
      />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 4,
      padding: 2,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.border,
    },
    trackOn: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.textMuted,
      boxShadow: FLOATING_SHADOW,
    },
    thumbOn: { backgroundColor: colors.onPrimary },
  });
}
