import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { SECOND_MS } from '../domain/time/durations';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsVisible } from '../hooks/useIsVisible';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { useScreenReader } from '../hooks/useScreenReader';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { undoToastEdits } from '../store/tables/tableThunks';
import { toastDismissed, type Toast } from '../store/ui/uiSlice';
import type { Colors } from '../theme/colors';
import { FLOATING_SHADOW, GUTTER, HEADER_BUTTON_SIZE } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

const TOAST_DURATION_MS = 3 * SECOND_MS;
const UNDO_TOAST_DURATION_MS = 7 * SECOND_MS;
const READING_MS_PER_CHARACTER = 90;
/** VoiceOver users must hear the message and then navigate to Undo. */
const SCREEN_READER_DURATION_FACTOR = 4;

function getDurationMs(
  { message, undoEdits }: Toast,
  hasScreenReader: boolean,
): number {
  const durationMs = Math.max(
    undoEdits ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS,
    message.length * READING_MS_PER_CHARACTER,
  );
  return hasScreenReader
    ? SCREEN_READER_DURATION_FACTOR * durationMs
    : durationMs;
}

/** Shows the toast over the title, between the header's buttons. Large text takes the full width. A tap dismisses it. */
export function ToastHost() {
  const toast = useAppSelector(state => state.ui.toast);
  return toast && <ToastView key={toast.key} toast={toast} />;
}

function ToastView({ toast }: { toast: Toast }) {
  const { message, undoEdits } = toast;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { topInset, isLargeText } = useResponsiveLayout();
  const isVisible = useIsVisible();
  const durationMs = getDurationMs(toast, useScreenReader());
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: 16 * (progress.get() - 1) }],
  }));

  useAnnouncement(message);
  useEffect(() => progress.set(withSpring(1)), [progress]);

  useEffect(() => {
    return isVisible
      ? clock.startTimer(durationMs, () => dispatch(toastDismissed()))
      : undefined;
  }, [clock, dispatch, durationMs, isVisible]);

  return (
    <View
      style={[
        styles.container,
        isLargeText && styles.fullWidth,
        { top: topInset },
      ]}
    >
      <Animated.View role="status" style={[styles.toast, entryStyle]}>
        <Pressable
          role="button"
          accessibilityHint={t('common.dismiss')}
          onPress={() => dispatch(toastDismissed())}
          style={styles.message}
        >
          <AppText variant="section" color="onPrimary">
            {message}
          </AppText>
        </Pressable>
        {undoEdits && (
          <SpringPressable
            aria-label={t('common.undo')}
            onPress={() => dispatch(undoToastEdits())}
            style={styles.undo}
          >
            <AppText
              variant="section"
              color="onPrimary"
              style={styles.undoLabel}
            >
              {t('common.undo')}
            </AppText>
          </SpringPressable>
        )}
      </Animated.View>
    </View>
  );
}

function createStyles(colors: Colors) {
  const sideInset = GUTTER + HEADER_BUTTON_SIZE + 4;
  return StyleSheet.create({
    container: {
      position: 'absolute',
      left: sideInset,
      right: sideInset,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    fullWidth: { left: GUTTER, right: GUTTER },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      borderRadius: HEADER_BUTTON_SIZE / 2,
      backgroundColor: colors.primary,
      boxShadow: FLOATING_SHADOW,
    },
    message: {
      flexShrink: 1,
      minHeight: HEADER_BUTTON_SIZE,
      justifyContent: 'center',
      paddingHorizontal: GUTTER,
      paddingVertical: 6,
    },
    undo: {
      justifyContent: 'center',
      paddingRight: GUTTER,
    },
    undoLabel: { textDecorationLine: 'underline' },
  });
}
