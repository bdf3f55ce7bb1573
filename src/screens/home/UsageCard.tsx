import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LimitMeter } from '../../components/LimitMeter';
import { formatAge, formatClockTime } from '../../domain/time/formatTime';
import { getUsageLevel } from '../../domain/usageWindow/percent';
import type { UsageWindow } from '../../domain/usageWindow/usageWindowSchema';
import { useAppSelector } from '../../hooks/useStore';
import { useNow } from '../../hooks/useTimedSelector';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { useBurnVerdict } from './useBurnVerdict';

export function UsageCard({ usageWindow }: { usageWindow: UsageWindow }) {
  const { t } = useTranslation();
  const now = useNow();
  const timeFormat = useAppSelector(selectTimeFormat);
  const burnVerdict = useBurnVerdict();
  const { sessionPct, pctSource, pctReadAt, start } = usageWindow;
  const status = {
    normal:
      burnVerdict ??
      t('home.startedAt', { time: formatClockTime(start, timeFormat) }),
    warning: burnVerdict ?? t('home.almostUsedUp'),
    exhausted: t('home.limitReached'),
  }[getUsageLevel(sessionPct)];
  const origin =
    pctSource === null || pctReadAt === null
      ? t('home.noPct')
      : t(`home.source.${pctSource}`, { age: formatAge(pctReadAt, now, t) });
  return (
    <Card>
      <LimitMeter
        title={t('home.thisWindow')}
        pct={sessionPct}
        captions={[[status, origin]]}
      />
    </Card>
  );
}
