import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';

/** The text under the bat when there is nothing to count down to. */
export function MessageHeadline({
  title,
  description,
  descriptionLineCount,
}: {
  title: string;
  description?: string;
  /** Truncates a description that holds the user's own text. */
  descriptionLineCount?: number;
}) {
  return (
    <View style={[styles.headline, styles.message]}>
      <AppText
        variant="display"
        role="heading"
        isCentered
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </AppText>
      {description !== undefined && (
        <AppText
          color="textMuted"
          isCentered
          numberOfLines={descriptionLineCount}
        >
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
  headline: { alignItems: 'center', paddingBottom: 2 },
  message: { gap: 6, paddingHorizontal: 16, paddingTop: 6, paddingBottom: 8 },
});
