import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  discardCancelled,
  discardRequested,
  sheetClosed,
  sheetCloseRequested,
  unsavedChangesReported,
} from '../../store/ui/uiSlice';
import type { Colors } from '../../theme/colors';
import { getFadeShadow, GUTTER } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { Card } from '../Card';
import { ConfirmationPrompt } from './ConfirmationPrompt';
import { SHEET_HEADER_HEIGHT, SheetHeader } from './SheetHeader';
import { SheetPresentationContext } from './SheetPresentationContext';
import { SheetScrollView } from './SheetScrollView';

type SheetProps = PropsWithChildren<{
  title: string;
  /** Shown before the close button. */
  headerAccessory?: ReactNode;
  /** Stays in view above the keyboard. It holds the primary button. */
  footer?: ReactNode;
  /** While true, Close, Back and a tap outside ask first, and a drag does not close the sheet. */
  hasUnsavedChanges?: boolean;
  /** Shows a back button, for a second step inside the same sheet. */
  onBack?: () => void;
}>;

/** A sheet with a title, scrolling content and a pinned footer, as tall as its content. */
export function Sheet({
  title,
  headerAccessory,
  footer,
  hasUnsavedChanges = false,
  onBack,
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
  const pendingExit = useAppSelector(state => state.ui.pendingExit);
  const [footerHeight, setFooterHeight] = useState(0);
  const requestClose = () => dispatch(sheetCloseRequested());
  const requestBack = hasUnsavedChanges
    ? () => dispatch(discardRequested('back'))
    : onBack;

  useEffect(() => {
    if (isOpen && hasUnsavedChanges) {
      dispatch(unsavedChangesReported(true));
      return () => {
        dispatch(unsavedChangesReported(false));
      };
    }
  }, [dispatch, hasUnsavedChanges, isOpen]);

  // The sheet takes its height from the scroll view's content, so the header
  // and the footer lie over that content, and its padding makes room for them.
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={requestClose}
      style={[styles.sheet, !isOpen && styles.inert]}
    >
      <View style={[styles.bar, styles.header]}>
        <SheetHeader
          title={title}
          accessory={headerAccessory}
          onBack={onBack && requestBack}
          onClose={requestClose}
        />
      </View>
      {isList ? (
        <View style={[styles.list, { paddingBottom: footerHeight }]}>
          {children}
        </View>
      ) : (
        // The key starts each step at the top.
        <SheetScrollView
          key={onBack ? 'detail' : 'root'}
          footerHeight={footerHeight}
        >
          {children}
        </SheetScrollView>
      )}
      <View
        style={[styles.bar, styles.footer, { paddingBottom: bottomInset }]}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {pendingExit === null ? (
          footer
        ) : (
          <Card style={styles.prompt}>
            <ConfirmationPrompt
              title={t('common.discard.title')}
              confirmLabel={t('common.discard.confirm')}
              cancelLabel={t('common.discard.cancel')}
              onConfirm={() =>
                pendingExit === 'back' ? onBack?.() : dispatch(sheetClosed())
              }
              onCancel={() => dispatch(discardCancelled())}
            />
          </Card>
        )}
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    sheet: { flex: 1 },
    inert: { pointerEvents: 'none' },
    list: { flex: 1, paddingTop: SHEET_HEADER_HEIGHT },
    bar: {
      position: 'absolute',
      left: 0,
      right: 0,
      zIndex: 1,
      backgroundColor: colors.background,
    },
    prompt: { borderWidth: 1.5, borderColor: colors.primary },
    header: { top: 0 },
    footer: {
      bottom: 0,
      gap: 8,
      paddingHorizontal: GUTTER,
      boxShadow: getFadeShadow(colors.background),
    },
  });
}
