import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useRef,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { GUTTER } from '../../theme/layout';
import { SHEET_HEADER_HEIGHT } from './SheetHeader';

const CONTENT_TOP = SHEET_HEADER_HEIGHT + 4;

type FieldRef = RefObject<View | null>;

/** A text field calls this with its container when it gains focus, and with null when it loses it. */
export const FocusedFieldContext = createContext<
  (fieldRef: FieldRef | null) => void
>(() => {});

/**
 * A sheet's scrolling content. It keeps the focused field between the header and the footer:
 * the bottom sheet moves and shrinks for the keyboard, but does not scroll.
 */
export function SheetScrollView({
  footerHeight,
  children,
}: PropsWithChildren<{ footerHeight: number }>) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<FieldRef | null>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const handleScroll = useCallback(
    (event: { nativeEvent: NativeScrollEvent }) => {
      viewport.current.offset = event.nativeEvent.contentOffset.y;
    },
    [],
  );

  function revealFocusedField(): void {
    if (contentRef.current === null) {
      return;
    }
    focusedField.current?.current?.measureLayout(
      contentRef.current,
      (_left, fieldTop, _width, fieldHeight) => {
        const { offset, height } = viewport.current;
        const minOffset =
          fieldTop + fieldHeight + GUTTER + footerHeight - height;
        const maxOffset = fieldTop - CONTENT_TOP;
        // A field that is taller than the visible area shows its top.
        const y = Math.max(0, Math.min(Math.max(offset, minOffset), maxOffset));
        if (y !== offset) {
          scrollViewRef.current?.scrollTo({ y, animated: false });
        }
      },
    );
  }

  function setFocusedField(fieldRef: FieldRef | null): void {
    focusedField.current = fieldRef;
    revealFocusedField();
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollIndicatorInsets={{ top: SHEET_HEADER_HEIGHT, bottom: footerHeight }}
      onScroll={handleScroll}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: footerHeight + GUTTER }]}
      >
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: CONTENT_TOP,
  },
});
