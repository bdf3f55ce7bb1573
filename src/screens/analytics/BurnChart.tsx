import { useTranslation } from 'react-i18next';
import { ProjectionChart } from '../../components/charts/ProjectionChart';
import { formatClockTime } from '../../domain/time/formatTime';
import { formatPct } from '../../domain/usageWindow/percent';
import { useAppSelector } from '../../hooks/useStore';
import type { WindowBurn } from '../../store/analytics/analyticsSelectors';
import { selectTimeFormat } from '../../store/environment/environmentSlice';

/** Draws the window's samples and their projection. `burn.series` is not empty. */
export function BurnChart({ burn, now }: { burn: WindowBurn; now: number }) {
  const { t } = useTranslation();
  const timeFormat = useAppSelector(selectTimeFormat);
  const { forecast, series, usageWindow } = burn;
  const formatTime = (instant: number): string =>
    formatClockTime(instant, timeFormat);
  const first = series[0];
  const last = series[series.length - 1];
  // An edited reset can move the start past the first sample.
  const start = Math.min(usageWindow.start, first.at);
  const projectionEnd =
    'projectionEnd' in forecast ? forecast.projectionEnd : null;
  const summaries = [
    t('analytics.burn.summary', {
      firstPct: formatPct(first.pct),
      firstTime: formatTime(first.at),
      lastPct: formatPct(last.pct),
      lastTime: formatTime(last.at),
    }),
    projectionEnd &&
      t('analytics.burn.projectionSummary', {
        pct: formatPct(Math.floor(projectionEnd.pct)),
        time: formatTime(projectionEnd.at),
      }),
  ];
  return (
    <ProjectionChart
      points={[{ at: start, pct: 0 }, ...series]}
      projectionEnd={projectionEnd}
      lineColor={forecast.kind === 'limit_reached' ? 'danger' : 'accent'}
      projectionColor={forecast.kind === 'runs_out' ? 'warning' : 'success'}
      start={{ at: start, label: formatTime(start) }}
      end={{ at: usageWindow.end, label: formatTime(usageWindow.end) }}
      marker={{ at: now, label: t('analytics.burn.now') }}
      summary={summaries.filter(Boolean).join(' ')}
    />
  );
}
