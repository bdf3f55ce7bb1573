import { useAppSelector } from '../../hooks/useStore';
import { selectChain } from '../../store/focus/focusSelectors';
import { ChainSetup } from './ChainSetup';
import { ChainSummary } from './ChainSummary';
import { RunningChain } from './RunningChain';

export function FocusScreen() {
  const chain = useAppSelector(selectChain);
  if (chain === null) {
    return <ChainSetup />;
  }
  return chain.currentPhase === null ? (
    <ChainSummary chain={chain} />
  ) : (
    <RunningChain />
  );
}
