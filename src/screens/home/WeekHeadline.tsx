import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Countdown } from '../../components/Countdown';
import { DAY_MS } from '../../domain/time/durations';
import {
  formatDuration,
  formatWeekdayTime,
} from '../../domain/time/formatTime';
import type { UsageWindow } from '../../domain/usageWindow/usageWindowSchema';
import type { WindowState } from '../../domain/usageWindow/windowState';
import { formatBlockedReset } from '../../domain/weeklyLimit/formatBlockedReset';
import type { WeekStatus } from '../../domain/weeklyLimit/weekStatus';
import { useAppSelector } from '../../hooks/useStore';
import { useNow } from '../../hooks/useTimedSelector';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { CountdownHeadline, MessageHeadline, TimeCaption } from './Headline';
import { WakeAlarmChip } from './WakeAlarmChip';

/** Shows days and hours, and counts seconds on the last day. */
function WeekCountdown({ end }: { end: number }) {
  const { t } = useTranslation();
  const remainingMs = end - useNow();
  if (remainingMs < DAY_MS) {
    return <Countdown end={end} />;
  }
  const duration = formatDuration(remainingMs, t);
  return (
    <AppText
      role="timer"
      aria-label={t('common.timeLeft', { duration })}
      variant="countdown"
      isTabular
      maxFontSizeMultiplier={1.3}
    >
      {duration}
    </AppText>
  );
}

type WeekHeadlineProps = {
  week: WeekStatus;
  usageWindow: UsageWindow | null;
  windowState: WindowState;
};

/** Leads Home when the weekly limit is used up, or is the plan's only limit. */
export function WeekHeadline({
  week,
  usageWindow,
  windowState,
}: WeekHeadlineProps) {
  const { t } = useTranslation();
  const timeFormat = useAppSelector(selectTimeFormat);
  const { pct, resetsAt } = week;
  const isExhausted = pct === 100;
  const isBlockedReset = isExhausted && windowState === 'reset';

  if (resetsAt === null) {
    return isExhausted ? (
      <MessageHeadline
        title={t('week.blocked.title')}
        description={t('week.blocked.noReset')}
      />
    ) : (
      <MessageHeadline title={t('week.only.title')} />
    );
  }
  // A used-up window that outlasts the week still blocks the user.
  const end =
    usageWindow?.sessionPct === 100
      ? Math.max(resetsAt, usageWindow.end)
      : resetsAt;
  return (
    <CountdownHeadline>
      {isExhausted && !isBlockedReset && (
        <AppText variant="section" color="danger" role="heading" isCentered>
          {t('week.blocked.title')}
        </AppText>
      )}
      <WeekCountdown end={end} />
      {isBlockedReset ? (
        <AppText color="textMuted" isCentered style={styles.notice}>
          {formatBlockedReset(resetsAt, timeFormat, t)}
        </AppText>
      ) : (
        <TimeCaption
          lead={t(isExhausted ? 'week.blocked.caption' : 'week.only.caption')}
          time={formatWeekdayTime(end, timeFormat)}
        />
      )}
      <WakeAlarmChip />
    </CountdownHeadline>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: 32 } });
