import { useTranslation } from 'react-i18next';
import { getRemainingSeconds, SECOND_MS } from '../domain/time/durations';
import { formatCountdown, formatDuration } from '../domain/time/formatTime';
import { useTimedSelector } from '../hooks/useTimedSelector';
import { AppText, type AppTextProps } from './AppText';

type CountdownProps = Omit<AppTextProps, 'children'> & { end: number };

/** The time left until `end`. It alone renders each second; its spoken label changes once a minute. */
export function Countdown({ end, ...textProps }: CountdownProps) {
  const { t } = useTranslation();
  const remainingSeconds = useTimedSelector((_state, now) =>
    getRemainingSeconds(end, now),
  );
  return (
    <AppText
      role="timer"
      aria-label={t('common.timeLeft', {
        duration: formatDuration(remainingSeconds * SECOND_MS, t),
      })}
      variant="countdown"
      isTabular
      maxFontSizeMultiplier={1.3}
      {...textProps}
    >
      {formatCountdown(remainingSeconds)}
    </AppText>
  );
}
