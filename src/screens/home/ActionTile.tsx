import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import type { Colors } from '../../theme/colors';
import { CARD_RADIUS, CARD_SHADOW, GUTTER } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';

type ActionTileProps = { icon: IconName; label: string; onPress: () => void };

/** A button with its icon above its label. With large text it is a full-width row. */
export function ActionTile({ icon, label, onPress }: ActionTileProps) {
  const styles = useStyles(createStyles);
  const { isLargeText } = useResponsiveLayout();
  const isShortScreen = useIsShortScreen();
  return (
    <SpringPressable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isLargeText ? styles.row : styles.column,
        isShortScreen && styles.compact,
      ]}
    >
      <Icon name={icon} size={21} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    tile: {
      minHeight: 60,
      alignItems: 'center',
      paddingVertical: 8,
      borderRadius: CARD_RADIUS,
      borderCurve: 'continuous',
      backgroundColor: colors.surface,
      boxShadow: CARD_SHADOW,
    },
    compact: { minHeight: 52, paddingVertical: 4 },
    column: { flex: 1, justifyContent: 'center', gap: 4 },
    row: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER },
    label: { fontWeight: '500', letterSpacing: -0.2 },
  });
}
