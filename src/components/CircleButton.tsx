import { StyleSheet } from 'react-native';
import type { Colors } from '../theme/colors';
import {
  FLOATING_SHADOW,
  HEADER_BUTTON_SIZE,
  PILL_RADIUS,
} from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

type CircleButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  isPrimary?: boolean;
  isDisabled?: boolean;
};

/** A floating round button with an icon, as in the header. */
export function CircleButton({
  icon,
  label,
  onPress,
  size = HEADER_BUTTON_SIZE,
  isPrimary,
  isDisabled,
}: CircleButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isPrimary && styles.primary,
        { width: size, height: size },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.44)}
        color={isPrimary ? 'onPrimary' : 'textSecondary'}
      />
    </SpringPressable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    primary: { backgroundColor: colors.primary },
  });
}
