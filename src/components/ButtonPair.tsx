import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';

/** Two buttons side by side, or stacked when text is large. */
export function ButtonPair({
  secondary,
  primary,
}: {
  secondary: ReactNode;
  primary: ReactNode;
}) {
  const { isLargeText } = useResponsiveLayout();
  return (
    <View style={[styles.pair, !isLargeText && styles.row]}>
      <View style={styles.button}>{secondary}</View>
      <View style={styles.button}>{primary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 8 },
  row: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1 },
});
