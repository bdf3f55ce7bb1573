import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { GUTTER } from '../../theme/layout';

type Stat = { label: string; value: string };

/** Two large figures side by side, as a row of a Card. */
export function StatPair({ stats }: { stats: [Stat, Stat] }) {
  const { isLargeText } = useResponsiveLayout();
  return (
    <View style={[styles.pair, !isLargeText && styles.horizontal]}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          style={!isLargeText && styles.column}
        >
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText variant="display" isTabular>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 12, padding: GUTTER },
  horizontal: { flexDirection: 'row' },
  column: { flex: 1 },
});
