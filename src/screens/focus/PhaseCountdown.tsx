import { useTranslation } from 'react-i18next';
import { AppText, type AppTextProps } from '../../components/AppText';
import { getChainProgress } from '../../domain/focus/chainProgress';
import { getRemainingSeconds, SECOND_MS } from '../../domain/time/durations';
import { formatCountdown, formatDuration } from '../../domain/time/formatTime';
import { useTimedSelector } from '../../hooks/useTimedSelector';

/** The time left in the current phase, as "15:30" or "1:29:00". It stands still during a pause. */
export function PhaseCountdown(textProps: Omit<AppTextProps, 'children'>) {
  const { t } = useTranslation();
  const remainingSeconds = useTimedSelector((state, now) =>
    getRemainingSeconds(
      getChainProgress(state.tables, now)?.phase.end ?? now,
      now,
    ),
  );
  return (
    <AppText
      role="timer"
      aria-label={t('common.timeLeft', {
        duration: formatDuration(remainingSeconds * SECOND_MS, t),
      })}
      isTabular
      {...textProps}
    >
      {formatCountdown(remainingSeconds).replace(/^0:/, '')}
    </AppText>
  );
}
