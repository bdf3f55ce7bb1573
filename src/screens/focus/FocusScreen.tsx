import { useTranslation } from 'react-i18next';
import { CircleButton } from '../../components/CircleButton';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectChain } from '../../store/focus/focusSelectors';
import { requirePro } from '../../store/pro/requirePro';
import { sheetOpened } from '../../store/ui/uiSlice';
import { ChainSetup } from './ChainSetup';
import { ChainSummary } from './ChainSummary';
import { RunningChain } from './RunningChain';

export function FocusScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chain = useAppSelector(selectChain);
  return (
    <Screen
      title={t('common.tabs.Focus')}
      leftButton={
        <CircleButton
          icon="options-outline"
          label={t('focus.lengths.title')}
          onPress={() =>
            dispatch(requirePro(sheetOpened({ name: 'focusSettings' })))
          }
        />
      }
      rightButton={
        <CircleButton
          icon="flame-outline"
          label={t('focus.stats.title')}
          onPress={() =>
            dispatch(requirePro(sheetOpened({ name: 'focusStats' })))
          }
        />
      }
    >
      {chain === null && <ChainSetup />}
      {chain?.currentPhase && <RunningChain />}
      {chain?.currentPhase === null && <ChainSummary chain={chain} />}
    </Screen>
  );
}
