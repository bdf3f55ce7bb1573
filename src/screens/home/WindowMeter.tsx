import { useTranslation } from 'react-i18next';
import { LimitMeter } from '../../components/LimitMeter';
import { formatAge, formatClockTime } from '../../domain/time/formatTime';
import { getUsageLevel } from '../../domain/usageWindow/percent';
import type { UsageWindow } from '../../domain/usageWindow/usageWindowSchema';
import { isStaleWindow } from '../../domain/usageWindow/windowState';
import { useAppSelector } from '../../hooks/useStore';
import { useNow, useTimedSelector } from '../../hooks/useTimedSelector';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { selectIsWeekExhausted } from '../../store/usageWindow/weekSelectors';
import { useBurnVerdict } from './useBurnVerdict';

export function WindowMeter({ usageWindow }: { usageWindow: UsageWindow }) {
  const { t } = useTranslation();
  const now = useNow();
  const timeFormat = useAppSelector(selectTimeFormat);
  const isWeekExhausted = useTimedSelector(selectIsWeekExhausted);
  const burnVerdict = useBurnVerdict();
  const { sessionPct, pctSource, pctReadAt, start, end } = usageWindow;

  function getStatus(): string {
    if (isStaleWindow(usageWindow, now)) {
      return t('home.maybeOld');
    }
    // The headline then counts down to the week's reset instead of the window's.
    if (isWeekExhausted) {
      return t('usageWindow.start.resetsAt', {
        time: formatClockTime(end, timeFormat),
      });
    }
    switch (getUsageLevel(sessionPct)) {
      case 'exhausted':
        return t('home.limitReached');
      case 'warning':
        return burnVerdict ?? t('home.almostUsedUp');
      case 'normal':
        return (
          burnVerdict ??
          t('home.startedAt', { time: formatClockTime(start, timeFormat) })
        );
    }
  }

  const origin =
    pctSource === null || pctReadAt === null
      ? t('home.noPct')
      : t(`home.source.${pctSource}`, { age: formatAge(pctReadAt, now, t) });
  return (
    <LimitMeter
      title={t('home.thisWindow')}
      pct={sessionPct}
      isEstimated={usageWindow.isPctEstimated}
      captions={[[getStatus(), origin]]}
    />
  );
}
