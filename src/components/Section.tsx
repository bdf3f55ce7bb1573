import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

type SectionProps = PropsWithChildren<{
  title: string;
  accessory?: ReactNode;
  footnote?: string;
}>;

/** A titled group, usually around a Card. */
export function Section({
  title,
  accessory,
  footnote,
  children,
}: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={[styles.header, styles.inset]}>
        <AppText variant="section" color="textSecondary" role="heading">
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.inset}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  inset: { paddingHorizontal: 4 },
});
