import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppDispatch } from '../../hooks/useStore';
import { sheetClosed } from '../../store/ui/uiSlice';
import type { Colors } from '../../theme/colors';
import { GUTTER, MIN_TOUCH_SIZE } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SpringPressable } from '../SpringPressable';
import { SheetPresentationContext } from './SheetPresentationContext';

const HEADER_HEIGHT = MIN_TOUCH_SIZE + 4;

type SheetProps = PropsWithChildren<{
  title: string;
  /** Shown before the close button. */
  headerAccessory?: ReactNode;
  /** Stays in view above the keyboard. It holds the primary button. */
  footer?: ReactNode;
}>;

/** A sheet with a title, scrolling content and a pinned footer, as tall as its content. */
export function Sheet({
  title,
  headerAccessory,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { isOpen, isList } = useRequiredContext(
    SheetPresentationContext,
    'SheetPresentationContext',
  );
  const { bottomInset } = useResponsiveLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const closeSheet = () => dispatch(sheetClosed());
  // The sheet takes its height from the scroll view's content, so the header
  // and the footer lie over that content, and spacers make room for them.
  const content = (
    <>
      <View style={styles.headerSpacer} />
      <View style={isList ? styles.sheet : styles.content}>{children}</View>
      <View style={{ height: footerHeight }} />
    </>
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={closeSheet}
      style={[styles.sheet, !isOpen && styles.inert]}
    >
      <View style={[styles.bar, styles.header]}>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {headerAccessory}
        <SpringPressable
          aria-label={t('common.close')}
          onPress={closeSheet}
          style={styles.closeButton}
        >
          <Icon name="close" size={22} color="textMuted" />
        </SpringPressable>
      </View>
      {isList ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {content}
        </BottomSheetScrollView>
      )}
      <View
        style={[styles.bar, styles.footer, { paddingBottom: bottomInset }]}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    sheet: { flex: 1 },
    inert: { pointerEvents: 'none' },
    bar: {
      position: 'absolute',
      left: 0,
      right: 0,
      zIndex: 1,
      backgroundColor: colors.background,
    },
    header: {
      top: 0,
      height: HEADER_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      paddingLeft: GUTTER + 4,
      paddingRight: 8,
      paddingBottom: 4,
    },
    title: { flexGrow: 1 },
    closeButton: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    headerSpacer: { height: HEADER_HEIGHT },
    content: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 4 },
    footer: { bottom: 0, gap: 8, paddingHorizontal: GUTTER, paddingTop: 12 },
  });
}
