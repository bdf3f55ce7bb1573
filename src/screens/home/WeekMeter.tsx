import { useTranslation } from 'react-i18next';
import { LimitMeter, type CaptionLine } from '../../components/LimitMeter';
import {
  formatAge,
  formatDuration,
  formatWeekdayTime,
} from '../../domain/time/formatTime';
import { formatPct } from '../../domain/usageWindow/percent';
import { getWeekPace } from '../../domain/weeklyLimit/weekPace';
import { useAppSelector } from '../../hooks/useStore';
import { useNow, useTimedSelector } from '../../hooks/useTimedSelector';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { selectSettings } from '../../store/settings/settingsSelectors';
import {
  selectModelPercents,
  selectWeeklyLimit,
  selectWeekStatus,
} from '../../store/usageWindow/weekSelectors';

/** Under 1%, a whole number would read as nothing left. */
function formatDailyPct(pct: number): string {
  return formatPct(pct < 1 ? pct : Math.round(pct));
}

export function WeekMeter() {
  const { t } = useTranslation();
  const now = useNow();
  const timeFormat = useAppSelector(selectTimeFormat);
  const isPaceOnWorkdays = useAppSelector(
    state => selectSettings(state).isPaceOnWorkdays,
  );
  const weeklyLimit = useAppSelector(selectWeeklyLimit);
  const status = useTimedSelector(selectWeekStatus);
  const models = useTimedSelector(selectModelPercents);
  const pct = status?.pct ?? null;
  const resetsAt = status?.resetsAt ?? null;
  const pace =
    pct === null || pct === 100 || resetsAt === null
      ? null
      : getWeekPace({ pct, resetsAt }, now, {
          isPaceOnWorkdays,
          timeZone: timeFormat.timeZone,
        });

  function getResetCaption(): string {
    if (resetsAt === null) {
      return t('week.noReset');
    }
    const values = {
      time: formatWeekdayTime(resetsAt, timeFormat),
      duration: formatDuration(resetsAt - now, t),
    };
    if (status?.isResetEstimated) {
      return t('week.resetsEstimated', values);
    }
    return t(
      weeklyLimit?.isResetApproximate ? 'week.resetsAround' : 'week.resets',
      values,
    );
  }

  function getPaceCaption(): string | undefined {
    if (pct === null || pct === 100) {
      return undefined;
    }
    if (pace === null || pace.dailyPct === null) {
      return t('week.totalLeft', { pct: formatPct(100 - pct) });
    }
    return t(isPaceOnWorkdays ? 'week.workdayLeft' : 'week.dailyLeft', {
      pct: formatDailyPct(pace.dailyPct),
    });
  }

  const modelCaption = models
    .map(model =>
      t(model.pct === 100 ? 'week.modelExhausted' : 'week.modelPct', {
        model: model.model,
        pct: formatPct(model.pct),
      }),
    )
    .join(' · ');
  const reading = pct === null ? models[0] : weeklyLimit;
  const origin = reading
    ? t(`home.source.${reading.source}`, {
        age: formatAge(reading.readAt, now, t),
      })
    : undefined;
  const captions: CaptionLine[] = [[getResetCaption(), origin]];
  if (modelCaption !== '') {
    captions.push([modelCaption]);
  } else if (pct === null) {
    captions.push([t('week.newWeek')]);
  }

  return (
    <LimitMeter
      title={t('week.title')}
      note={getPaceCaption()}
      pct={pct}
      mark={
        pace && {
          pct: pace.elapsedPct,
          label: t('week.paceMark', {
            pct: formatPct(Math.round(pace.elapsedPct)),
          }),
        }
      }
      captions={captions}
    />
  );
}
