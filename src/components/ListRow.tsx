import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import type { ColorName, Colors } from '../theme/colors';
import { BUTTON_HEIGHT, GUTTER } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type ListRowProps = {
  label: string;
  /** Truncates a label that is the user's own text. */
  labelLineCount?: number;
  description?: string;
  icon?: IconName;
  color?: ColorName;
  iconColor?: ColorName;
  value?: string;
  accessory?: ReactNode;
  /** Shows a chevron, for a row that opens a sheet. */
  hasDisclosure?: boolean;
  onPress?: () => void;
};

/** A row of a Card. With `onPress` it is a button. */
export function ListRow({
  label,
  labelLineCount,
  description,
  icon,
  color,
  iconColor = color,
  value,
  accessory,
  hasDisclosure,
  onPress,
}: ListRowProps) {
  const styles = useStyles(createStyles);
  const { isLargeText } = useResponsiveLayout();
  const valueText = value !== undefined && (
    <AppText color="textMuted" isTabular style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.labels}>
        <AppText color={color} numberOfLines={labelLineCount}>
          {label}
        </AppText>
        {isLargeText && valueText}
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {!isLargeText && valueText}
      {accessory}
      {hasDisclosure && (
        <Icon name="chevron-forward" size={16} color="textMuted" />
      )}
    </>
  );
  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: {
      minHeight: BUTTON_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: GUTTER,
      paddingVertical: 10,
    },
    pressed: { backgroundColor: colors.surfaceMuted },
    labels: { flex: 1, gap: 2 },
    value: { maxWidth: '45%', textAlign: 'right' },
  });
}
