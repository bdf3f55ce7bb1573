import {
  getChainProgress,
  type ChainProgress,
} from '../../domain/focus/chainProgress';
import { useAppSelector } from '../../hooks/useStore';
import { useNow } from '../../hooks/useTimedSelector';

/** Returns the running chain's progress. It renders again at each transition and each minute. */
export function useChainProgress(): {
  progress: ChainProgress | null;
  now: number;
} {
  const tables = useAppSelector(state => state.tables);
  const now = useNow();
  return { progress: getChainProgress(tables, now), now };
}
