import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import type { ColorName, Colors } from '../theme/colors';
import { BUTTON_HEIGHT, GUTTER } from '../theme/layout';
import { useColors, useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'danger',
  plain: 'textSecondary',
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Left out when text is large, where the label needs the width. */
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const { isLargeText } = useResponsiveLayout();
  const color = LABEL_COLORS[variant];
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && !isLargeText && <Icon name={icon} size={18} color={color} />
      )}
      <AppText variant="body" color={color} isBold isCentered>
        {label}
      </AppText>
    </SpringPressable>
  );
}

function createStyles(colors: Colors) {
  const outlined = {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  };
  return StyleSheet.create({
    button: {
      minHeight: BUTTON_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingHorizontal: GUTTER,
      paddingVertical: 8,
      borderRadius: BUTTON_HEIGHT / 2,
      borderCurve: 'continuous',
    },
    primary: { backgroundColor: colors.primary },
    secondary: outlined,
    destructive: outlined,
    plain: {},
  });
}
