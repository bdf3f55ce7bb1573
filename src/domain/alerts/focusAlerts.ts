import { getChainProgress } from '../focus/chainProgress';
import type { FinishedPhase } from '../focus/focusChainSchema';
import { FOCUS_LINK } from '../links/links';
import { getDeviceSettings } from '../settings/settings';
import { formatClockTime } from '../time/formatTime';
import type { AlertState, ScheduledAlert } from './alertTypes';

const FOCUS_ALERT_OPTIONS = { isTimeSensitive: true, link: FOCUS_LINK };

/** Returns an alert for each upcoming phase change of the chain, and none while it is paused. */
export function buildFocusAlerts(
  { tables, timeFormat, t }: AlertState,
  now: number,
): ScheduledAlert[] {
  const progress = getChainProgress(tables, now);
  if (progress === null || progress.pausedRemainingMs !== null) {
    return [];
  }
  const { chain, upcomingPhases } = progress;
  const idPrefix = `${chain.accountId}:focus`;

  function buildPhaseAlert(phase: FinishedPhase): ScheduledAlert {
    return {
      id: `${idPrefix}:${phase.cycleIndex}:${phase.kind}`,
      fireAt: phase.start,
      title: t(`focus.alerts.${phase.kind}.title`),
      body: t(`focus.alerts.${phase.kind}.body`, {
        time: formatClockTime(phase.end, timeFormat),
      }),
      ...FOCUS_ALERT_OPTIONS,
    };
  }

  const alerts = upcomingPhases.map(buildPhaseAlert);
  const hasResetAlert =
    chain.isEndAtReset && getDeviceSettings(tables).resetAlert;
  if (!hasResetAlert) {
    alerts.push({
      id: `${idPrefix}:end`,
      fireAt: chain.end,
      title: t('focus.alerts.end.title'),
      body: t('focus.alerts.end.body'),
      ...FOCUS_ALERT_OPTIONS,
    });
  }
  return alerts;
}
