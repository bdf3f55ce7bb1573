import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT, WIDE_LAYOUT_MIN_WIDTH } from '../theme/layout';

const LARGE_TEXT_MIN_SCALE = 1.3;
const MIN_EDGE_INSET = 12;

type ResponsiveLayout = {
  isWide: boolean;
  /** True when text is so large that side-by-side content must stack. */
  isLargeText: boolean;
  topInset: number;
  bottomInset: number;
  /** The distance from the bottom of the window to the top of the tab bar. */
  tabBarTop: number;
};

export function useResponsiveLayout(): ResponsiveLayout {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The floating tab bar may reach a little into the home indicator's inset.
  const bottomInset = Math.max(insets.bottom - 8, MIN_EDGE_INSET);
  return {
    isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
    isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
    topInset: Math.max(insets.top, MIN_EDGE_INSET),
    bottomInset,
    tabBarTop: bottomInset + TAB_BAR_HEIGHT,
  };
}
