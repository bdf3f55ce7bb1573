import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';

/** The text under the bat when there is nothing to count down to. */
export function MessageHeadline({
  title,
  description,
}: {
  title: string;
  description?: string;
}) {
  return (
    <View style={[styles.headline, styles.message]}>
      <AppText variant="display" role="heading" isCentered>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText color="textMuted" isCentered>
          {description}
        </AppText>
      )}
    </View>
  );
}

export function CountdownHeadline({ children }: PropsWithChildren) {
  return <View style={styles.headline}>{children}</View>;
}

export function TimeCaption({ lead, time }: { lead: string; time: string }) {
  return (
    <AppText color="textMuted" isCentered>
      {lead}
      <AppText isBold>{time}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', paddingBottom: 6 },
  message: { gap: 8, paddingHorizontal: 24, paddingTop: 8, paddingBottom: 18 },
});
