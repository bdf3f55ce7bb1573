import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import type { Colors } from '../../theme/colors';
import { SHEET_RADIUS } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { SheetPresentationContext } from './SheetPresentationContext';

const MAX_SHEET_WIDTH = 600;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

type SheetModalProps = PropsWithChildren<{ isFullHeight: boolean }>;

/** The bottom sheet itself. It is presented while SheetHost says that it is open. */
export function SheetModal({ isFullHeight, children }: SheetModalProps) {
  const styles = useStyles(createStyles);
  const { isOpen, onDismissed } = useRequiredContext(
    SheetPresentationContext,
    'SheetPresentationContext',
  );
  const { topInset } = useResponsiveLayout();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    if (isOpen) {
      modalRef.current?.present();
    } else {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      // Only the handle drags, so picker wheels and text areas keep their own gestures.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      topInset={topInset + 8}
      backdropComponent={SheetBackdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={onDismissed}
    >
      {children}
    </BottomSheetModal>
  );
}

/** The library's own background is announced as an adjustable control. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
    />
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    background: {
      borderTopLeftRadius: SHEET_RADIUS,
      borderTopRightRadius: SHEET_RADIUS,
      borderCurve: 'continuous',
      backgroundColor: colors.background,
      boxShadow: `0 0 0 1px ${colors.border}`,
    },
    handle: { width: 36, backgroundColor: colors.textMuted, opacity: 0.4 },
  });
}
