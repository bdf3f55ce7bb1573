import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { sheetCloseRequested } from '../../store/ui/uiSlice';
import type { Colors } from '../../theme/colors';
import { SHEET_RADIUS } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import {
  SheetPresentationContext,
  type SheetPresentation,
} from './SheetPresentationContext';

const MAX_SHEET_WIDTH = 600;
const TOP_MARGIN = 8;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

type SheetModalProps = PropsWithChildren<
  SheetPresentation & {
    /** Called once the sheet has left the screen, also after a drag. */
    onDismissed: () => void;
  }
>;

/**
 * The bottom sheet around a Sheet. Its children pass through a portal one commit late,
 * so the state of a text input must live inside `children`, or typed characters are lost.
 */
export function SheetModal({
  isOpen,
  isList,
  onDismissed,
  children,
}: SheetModalProps) {
  const styles = useStyles(createStyles);
  const { topInset } = useResponsiveLayout();
  const { width, height } = useWindowDimensions();
  const hasUnsavedChanges = useAppSelector(state => state.ui.hasUnsavedChanges);
  const isAskingToDiscard = useAppSelector(
    state => state.ui.pendingExit !== null,
  );
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    if (isOpen) {
      modalRef.current?.present();
    } else {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (isAskingToDiscard) {
      Keyboard.dismiss();
    }
  }, [isAskingToDiscard]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      enableDynamicSizing={!isList}
      snapPoints={isList ? FULL_HEIGHT_SNAP_POINTS : undefined}
      // Only the handle drags, so picker wheels and text areas keep their own gestures.
      enableContentPanningGesture={false}
      enablePanDownToClose={!hasUnsavedChanges}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      topInset={topInset + TOP_MARGIN}
      // After a rotation or a resize the library ignores a move to position 0, so the sheet stops 1 point short.
      maxDynamicContentSize={height - topInset - TOP_MARGIN - 1}
      backdropComponent={SheetBackdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleComponent={SheetHandle}
      onDismiss={onDismissed}
    >
      <SheetPresentationContext value={{ isOpen, isList }}>
        {children}
      </SheetPresentationContext>
    </BottomSheetModal>
  );
}

/** The library's own background is announced as an adjustable control. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
}

/** The library's own handle is announced as an adjustable control too. */
function SheetHandle() {
  const styles = useStyles(createStyles);
  return (
    <View testID="sheet-handle" style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const dispatch = useAppDispatch();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      pressBehavior="none"
    >
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={() => dispatch(sheetCloseRequested())}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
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
    handle: { alignItems: 'center', paddingVertical: 10 },
    handleIndicator: {
      width: 36,
      height: 4,
      borderRadius: 2,
      backgroundColor: colors.textMuted,
      opacity: 0.4,
    },
  });
}
