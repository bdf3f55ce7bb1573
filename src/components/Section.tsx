import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Footnote } from './Footnote';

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
      <View style={styles.header}>
        <AppText variant="section" color="textSecondary" role="heading">
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
      {footnote !== undefined && <Footnote>{footnote}</Footnote>}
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
    paddingHorizontal: 4,
  },
});
