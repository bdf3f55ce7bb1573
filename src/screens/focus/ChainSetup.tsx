import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { planFocusChain } from '../../domain/focus/focusPlan';
import { POSE_BY_WINDOW_STATE } from '../../domain/usageWindow/windowState';
import { useAppDispatch } from '../../hooks/useStore';
import { useNow, useTimedSelector } from '../../hooks/useTimedSelector';
import { selectChainOptions } from '../../store/focus/focusSelectors';
import { startFocusChain } from '../../store/focus/focusThunks';
import { selectWindowState } from '../../store/usageWindow/windowSelectors';
import { CalendarNotice } from './CalendarNotice';
import { ChainTimeline } from './ChainTimeline';
import { describePlan } from './describePlan';
import { FocusFrame } from './FocusFrame';
import { FocusHeadline } from './FocusHeadline';
import { LengthsRow } from './LengthsRow';
import { LinkedItemRow } from './LinkedItemRow';
import { NoisePicker } from './NoisePicker';

/** The plan of a chain that would start now, with its options. */
export function ChainSetup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // A change of the window's state renders again, so `now` is never behind a reset.
  const windowState = useTimedSelector(selectWindowState);
  const now = useNow();
  const options = useTimedSelector(state => selectChainOptions(state, now));
  const plan = planFocusChain(options, now);
  return (
    <FocusFrame
      footer={
        <Button
          label={t('focus.start')}
          icon="play"
          onPress={() => dispatch(startFocusChain())}
        />
      }
    >
      <CalendarNotice />
      <FocusHeadline
        pose={POSE_BY_WINDOW_STATE[windowState]}
        {...describePlan(plan, options.isEndAtReset, t)}
      />
      <Card>
        <ChainTimeline
          chain={options}
          phases={plan.phases}
          busyBlocks={plan.busyBlocks}
        />
        <LengthsRow />
        <LinkedItemRow />
      </Card>
      <NoisePicker />
    </FocusFrame>
  );
}
