import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 700;

/** Returns true on a phone so short that Home needs tighter spacing to fit. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_HEIGHT;
}
