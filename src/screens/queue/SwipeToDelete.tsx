import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Colors } from '../../theme/colors';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 110;
const SETTLE_TIMING = { duration: 180 };

type SwipeToDeleteProps = {
  /** The width at the right edge in which a swipe cannot begin. */
  excludedWidth: number;
  onDelete: () => void;
  renderContent: (isSwiping: boolean) => ReactNode;
};

/** Calls `onDelete` when its content is swiped left past a threshold and released. */
export function SwipeToDelete({
  excludedWidth,
  onDelete,
  renderContent,
}: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .hitSlop({ right: -excludedWidth })
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(event => offset.set(Math.min(0, event.translationX)))
        .onEnd((event, isReleased) => {
          const isDeleted = isReleased && event.translationX < -DELETE_DISTANCE;
          offset.set(
            withTiming(
              isDeleted ? -MAX_CONTENT_WIDTH : 0,
              SETTLE_TIMING,
              () => {
                if (isDeleted) {
                  scheduleOnRN(onDelete);
                } else {
                  scheduleOnRN(setIsSwiping, false);
                }
              },
            ),
          );
        }),
    [excludedWidth, offset, onDelete],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.action]}>
            <Icon name="trash-outline" color="onPrimary" />
            <AppText variant="section" color="onPrimary">
              {t('queue.actions.delete')}
            </AppText>
          </View>
        )}
        <Animated.View style={[styles.content, contentStyle]}>
          {renderContent(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    content: { backgroundColor: colors.surface },
    action: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: 6,
      paddingHorizontal: GUTTER,
      backgroundColor: colors.danger,
    },
  });
}
