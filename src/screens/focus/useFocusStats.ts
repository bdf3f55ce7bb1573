import type { FocusStats } from '../../domain/focus/focusStats';
import { useAppSelector } from '../../hooks/useStore';
import { useNow } from '../../hooks/useTimedSelector';
import { selectFocusStats } from '../../store/focus/focusSelectors';

export function useFocusStats(): FocusStats {
  const now = useNow();
  return useAppSelector(state => selectFocusStats(state, now));
}
