import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LimitMeter, type CaptionLine } from '../../components/LimitMeter';
import { ListRow } from '../../components/ListRow';
import {
  formatClockTime,
  formatDayTime,
  formatDuration,
  formatWeekdayTime,
} from '../../domain/time/formatTime';
import {
  isSessionUnused,
  type LimitReading,
  type UsageReading,
} from '../../domain/usageText/usageReading';
import { formatPct } from '../../domain/usageWindow/percent';
import { validateWeekReset } from '../../domain/weeklyLimit/weekEdits';
import { useAppSelector } from '../../hooks/useStore';
import { useNow } from '../../hooks/useTimedSelector';
import { selectTimeFormat } from '../../store/environment/environmentSlice';

/** Keeps the preview short for text that lists an implausible number of models. */
const MAX_MODEL_ROW_COUNT = 12;

type ReadingPreviewProps = {
  reading: UsageReading;
  /** The end of the running window, or null if none runs. */
  runningEnd: number | null;
};

export function ReadingPreview({ reading, runningEnd }: ReadingPreviewProps) {
  const { t } = useTranslation();
  const now = useNow();
  const timeFormat = useAppSelector(selectTimeFormat);
  const { session, weekly, models } = reading;

  function getResetCaption(
    limit: LimitReading,
    resetsAt: number,
    time: string,
  ): CaptionLine {
    return [
      t(
        limit.resetToleranceMs
          ? 'paste.preview.resetsAround'
          : 'paste.preview.resets',
        { time },
      ),
      resetsAt > now
        ? t('paste.preview.in', { duration: formatDuration(resetsAt - now, t) })
        : t('paste.preview.passed'),
    ];
  }

  function getSessionCaption(limit: LimitReading): CaptionLine {
    const { resetsAt } = limit;
    if (resetsAt !== null) {
      return getResetCaption(
        limit,
        resetsAt,
        formatDayTime(resetsAt, now, timeFormat, t),
      );
    }
    if (runningEnd === null) {
      return [
        t(
          isSessionUnused(limit)
            ? 'paste.preview.notStarted'
            : 'paste.preview.noReset',
        ),
      ];
    }
    return limit.isIdle && isSessionUnused(limit)
      ? [t('paste.preview.endsWindow')]
      : [
          t('paste.preview.keepsReset', {
            time: formatClockTime(runningEnd, timeFormat),
          }),
        ];
  }

  function getWeeklyCaption(limit: LimitReading): CaptionLine {
    const { resetsAt } = limit;
    if (resetsAt === null) {
      return [t('paste.preview.noReset')];
    }
    const time =
      validateWeekReset(resetsAt, now) === null
        ? formatWeekdayTime(resetsAt, timeFormat)
        : formatDayTime(resetsAt, now, timeFormat, t);
    return getResetCaption(limit, resetsAt, time);
  }

  return (
    <Card>
      {session && (
        <LimitMeter
          title={t('home.thisWindow')}
          pct={session.pct}
          captions={[getSessionCaption(session)]}
        />
      )}
      {weekly && (
        <LimitMeter
          title={t('week.title')}
          pct={weekly.pct}
          captions={[getWeeklyCaption(weekly)]}
        />
      )}
      {models.slice(0, MAX_MODEL_ROW_COUNT).map(({ model, pct }) => (
        <ListRow
          key={model}
          label={t('paste.preview.model', { model })}
          accessory={
            <AppText variant="body" isBold isTabular>
              {formatPct(pct)}
            </AppText>
          }
        />
      ))}
    </Card>
  );
}
