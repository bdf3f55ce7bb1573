import type { TFunction } from 'i18next';
import { getRunOutLabel } from '../../domain/burn/formatRunOut';
import {
  formatClockTime,
  formatDuration,
  type TimeFormat,
} from '../../domain/time/formatTime';
import { formatPct } from '../../domain/usageWindow/percent';
import type { WindowBurn } from '../../store/analytics/analyticsSelectors';
import type { ColorName } from '../../theme/colors';

export type BurnDescription = {
  /** Percent per hour, or null if unknown. */
  rate: number | null;
  verdictLabel: string;
  verdict: string;
  color: ColorName;
  caption: string;
};

type TextContext = { now: number; timeFormat: TimeFormat; t: TFunction };

/** Returns the texts of the burn card, or null if there is not enough data. */
export function describeBurn(
  { forecast, series, usageWindow }: WindowBurn,
  { now, timeFormat, t }: TextContext,
): BurnDescription | null {
  const addBasis = (text: string, count: number): string =>
    `${text} · ${t('analytics.burn.basis', { count })}`;
  const resetLabel = t('analytics.burn.resetsAt', {
    time: formatClockTime(usageWindow.end, timeFormat),
  });
  switch (forecast.kind) {
    case 'not_enough_data':
      return null;
    case 'not_burning':
      return {
        rate: 0,
        verdictLabel: resetLabel,
        verdict: t('analytics.burn.notBurning'),
        color: 'text',
        caption: t('analytics.burn.unchanged', {
          pct: formatPct(series[series.length - 1].pct),
        }),
      };
    case 'limit_reached':
      return {
        rate: forecast.finalRate,
        verdictLabel: resetLabel,
        verdict: t('analytics.burn.limitReached'),
        color: 'danger',
        caption: t('analytics.burn.waitForReset', {
          duration: formatDuration(usageWindow.end - now, t),
        }),
      };
    case 'lasts':
      return {
        rate: forecast.liveRate,
        verdictLabel: t('analytics.burn.atThisPace'),
        verdict: t('analytics.burn.lasts'),
        color: 'success',
        caption: addBasis(
          t('analytics.burn.pctAtReset', {
            pct: formatPct(Math.floor(forecast.projectionEnd.pct)),
          }),
          forecast.pastWindowCount,
        ),
      };
    case 'runs_out':
      return {
        rate: forecast.liveRate,
        verdictLabel: getRunOutLabel(forecast.exhaustsAt, now, t),
        verdict: formatClockTime(forecast.exhaustsAt, timeFormat),
        color: 'warning',
        caption: addBasis(
          t('analytics.burn.beforeReset', {
            duration: formatDuration(usageWindow.end - forecast.exhaustsAt, t),
          }),
          forecast.pastWindowCount,
        ),
      };
  }
}
