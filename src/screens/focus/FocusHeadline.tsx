import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BAT_HEIGHT, BAT_WIDTH } from '../../components/bat/batJoints';
import { StillBat } from '../../components/bat/StillBat';
import type { BatPose } from '../../domain/usageWindow/windowState';
import { useAppSelector } from '../../hooks/useStore';
import { selectFaceId } from '../../store/pro/proSelectors';

const MIN_BAT_HEIGHT = 72;
const MAX_BAT_HEIGHT = 220;

type FocusHeadlineProps = { pose: BatPose; title: string; description: string };

/** The bat takes only spare height, so it never pushes the primary button out of view. */
export function FocusHeadline({
  pose,
  title,
  description,
}: FocusHeadlineProps) {
  const faceId = useAppSelector(selectFaceId);
  const [batHeight, setBatHeight] = useState(0);
  return (
    <View style={styles.headline}>
      <View
        aria-hidden
        onLayout={event => setBatHeight(event.nativeEvent.layout.height)}
        style={styles.batArea}
      >
        {batHeight >= MIN_BAT_HEIGHT && (
          <View style={[StyleSheet.absoluteFill, styles.bat]}>
            <StillBat
              faceId={faceId}
              pose={pose}
              width={(batHeight * BAT_WIDTH) / BAT_HEIGHT}
            />
          </View>
        )}
      </View>
      <AppText
        variant="display"
        role="heading"
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="note" color="textMuted" isCentered>
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, justifyContent: 'center', gap: 4, paddingBottom: 8 },
  batArea: { flexGrow: 1, maxHeight: MAX_BAT_HEIGHT },
  bat: { alignItems: 'center' },
  title: { fontSize: 24 },
});
