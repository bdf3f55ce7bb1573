import { StyleSheet, View } from 'react-native';
import { useServices } from '../hooks/useServices';
import type { Colors } from '../theme/colors';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
};

/** A small capsule inside a full-size touch target. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
}: ChipProps) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.play('selection');
    onPress();
  }

  return (
    <SpringPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText
          variant="section"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          numberOfLines={1}
        >
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    target: {
      minHeight: MIN_TOUCH_SIZE,
      minWidth: MIN_TOUCH_SIZE,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: 4,
    },
    chip: {
      alignItems: 'center',
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderRadius: PILL_RADIUS,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
}
