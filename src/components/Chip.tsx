import { StyleSheet, View } from 'react-native';
import { useServices } from '../hooks/useServices';
import type { Colors } from '../theme/colors';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
};

/** A small capsule inside a full-size touch target. */
export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isSelected = false,
}: ChipProps) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const color = isSelected ? 'onPrimary' : 'textSecondary';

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
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="section" color={color} numberOfLines={1}>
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
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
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
