import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';

/** Short text fields in two columns, or in one when text is large. */
export function FieldGrid({ children }: PropsWithChildren) {
  const { isLargeText } = useResponsiveLayout();
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(field => (
          <View key={field.key} style={isLargeText ? styles.full : styles.half}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  half: { flexBasis: '40%', flexGrow: 1 },
  full: { width: '100%' },
});
