import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { InlineMessage } from '../../components/InlineMessage';
import { GUTTER, MIN_TOUCH_SIZE } from '../../theme/layout';

type FieldRowProps = PropsWithChildren<{ label: string; error: string | null }>;

/** A row of a Card: a label, its control and its error. A wide control wraps under the label. */
export function FieldRow({ label, error, children }: FieldRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText aria-hidden>{label}</AppText>
        {children}
      </View>
      {error !== null && <InlineMessage tone="error" message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 6 },
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
