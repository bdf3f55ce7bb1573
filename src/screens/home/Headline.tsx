import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';

const NO_BREAK_SPACE = '\u00a0';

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
      <AppText isBold>{time.replace(/ /g, NO_BREAK_SPACE)}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', paddingBottom: 2 },
  message: { gap: 8, paddingHorizontal: 24, paddingTop: 8, paddingBottom: 18 },
});
