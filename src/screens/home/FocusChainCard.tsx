import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import {
  formatNextPhase,
  formatPhaseTitle,
} from '../../domain/focus/chainProgress';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { selectRunningChain } from '../../store/focus/focusSelectors';
import { openTab } from '../../store/ui/openTab';
import { GUTTER, MIN_TOUCH_SIZE } from '../../theme/layout';
import { PhaseCountdown } from '../focus/PhaseCountdown';
import { PhaseRing } from '../focus/PhaseRing';
import { useChainProgress } from '../focus/useChainProgress';

/** The running chain in one line. It opens the Focus tab. */
export function FocusChainCard() {
  const isRunning = useAppSelector(state => selectRunningChain(state) !== null);
  return isRunning ? <RunningChainRow /> : null;
}

function RunningChainRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timeFormat = useAppSelector(selectTimeFormat);
  const { progress } = useChainProgress();
  if (progress === null) {
    return null;
  }
  const title = formatPhaseTitle(progress, t);
  const nextPhase = formatNextPhase(progress, timeFormat, t);
  const isPaused = progress.pausedRemainingMs !== null;
  return (
    <Card>
      <SpringPressable
        aria-label={`${title}, ${nextPhase}`}
        onPress={() => dispatch(openTab('Focus'))}
        style={styles.row}
      >
        <PhaseRing size={22} strokeWidth={3.5} />
        <AppText isBold style={styles.title}>
          {isPaused ? `${title} · ${nextPhase}` : title}
        </AppText>
        <PhaseCountdown color="textSecondary" style={styles.countdown} />
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </SpringPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  countdown: { flexShrink: 0 },
});
