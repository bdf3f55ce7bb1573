import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StillBat } from '../../components/bat/StillBat';
import type { BatPose } from '../../domain/usageWindow/windowState';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectFaceId } from '../../store/pro/proSelectors';

/** In a shorter window the bat would push the primary button out of view. */
const BAT_MIN_WINDOW_HEIGHT = 800;
const BAT_WIDTH_RATIO = 0.22;

type FocusHeadlineProps = { pose: BatPose; title: string; description: string };

export function FocusHeadline({
  pose,
  title,
  description,
}: FocusHeadlineProps) {
  const faceId = useAppSelector(selectFaceId);
  const { height } = useWindowDimensions();
  const { isLargeText } = useResponsiveLayout();
  return (
    <View style={styles.headline}>
      {height >= BAT_MIN_WINDOW_HEIGHT && !isLargeText && (
        <View aria-hidden>
          <StillBat
            faceId={faceId}
            pose={pose}
            width={height * BAT_WIDTH_RATIO}
          />
        </View>
      )}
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
  headline: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 8,
  },
  title: { fontSize: 24 },
});
