import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { SECOND_MS } from '../domain/time/durations';
import { useIsVisible } from '../hooks/useIsVisible';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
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

/** Shows the toast over the title, between the header's buttons, where it covers no action. */
export function ToastHost() {
  const toast = useAppSelector(state => state.ui.toast);
  return toast && <ToastView key={toast.key} toast={toast} />;
}

function ToastView({ toast: { message, undoEdits } }: { toast: Toast }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { topInset } = useResponsiveLayout();
  const isVisible = useIsVisible();
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: 16 * (progress.get() - 1) }],
  }));

  useEffect(() => {
    progress.set(withSpring(1));
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, progress]);

  useEffect(() => {
    const durationMs = undoEdits ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS;
    return isVisible
      ? clock.startTimer(durationMs, () => dispatch(toastDismissed()))
      : undefined;
  }, [clock, dispatch, isVisible, undoEdits]);

  return (
    <View style={[styles.container, { top: topInset }]}>
      <Animated.View role="status" style={[styles.toast, entryStyle]}>
        <AppText variant="section" color="onPrimary" style={styles.message}>
          {message}
        </AppText>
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
    toast: {
      maxWidth: '100%',
      minHeight: HEADER_BUTTON_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: GUTTER,
      borderRadius: HEADER_BUTTON_SIZE / 2,
      backgroundColor: colors.primary,
      boxShadow: FLOATING_SHADOW,
    },
    message: { paddingVertical: 6, fontWeight: '500' },
    undo: {
      alignSelf: 'stretch',
      justifyContent: 'center',
      marginRight: -GUTTER,
      paddingLeft: 4,
      paddingRight: GUTTER,
    },
    undoLabel: { textDecorationLine: 'underline' },
  });
}
