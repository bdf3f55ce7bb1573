import { createContext, useContext } from 'react';
import { selectIsForeground } from '../store/environment/environmentSlice';
import { useAppSelector } from './useStore';

/** False inside a tab that is mounted but not shown. */
export const TabFocusContext = createContext(true);

/** Returns true while the app is in the foreground and the calling component's tab is shown. */
export function useIsVisible(): boolean {
  const isTabFocused = useContext(TabFocusContext);
  return useAppSelector(selectIsForeground) && isTabFocused;
}
