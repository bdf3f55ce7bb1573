import type { TFunction } from 'i18next';
import { DAY_MS } from '../time/durations';
import type { UsageWindow } from '../usageWindow/usageWindowSchema';
import {
  getWindowState,
  isEndApproximate,
  isStaleWindow,
  POSE_BY_WINDOW_STATE,
  type BatPose,
} from '../usageWindow/windowState';
import {
  getWeekStatus,
  isWeekExhausted,
  isWeeklyOnlyPlan,
  type WeekStatus,
} from '../weeklyLimit/weekStatus';
import {
  buildBatArtwork,
  buildMeter,
  buildPlainLabel,
  buildStartAction,
  buildTimeLabel,
  buildWeekdayLabel,
} from './displayParts';
import type { TimedLabel } from './displaySchemas';
import type { AccountLimits, GlanceState } from './glanceState';
import type { Meter, WidgetEntry } from './widgetSnapshotSchema';

/** The system's timer text has no days field, so the weekly reset counts down on its last day only. */
export const WEEK_COUNTDOWN_LEAD_MS = DAY_MS;

const UNKNOWN_WEEK: WeekStatus = {
  pct: null,
  resetsAt: null,
  isResetEstimated: false,
};

/** The most prominent lines of an entry. */
type Summary = Pick<
  WidgetEntry,
  'status' | 'countdown' | 'headline' | 'caption' | 'startAction'
>;

function summarizeExhaustedWeek(
  resetsAt: number | null,
  instant: number,
  t: TFunction,
): Summary {
  const isLastDay =
    resetsAt !== null && resetsAt - instant <= WEEK_COUNTDOWN_LEAD_MS;
  return {
    status: t('glance.status.limitReached'),
    countdown: isLastDay
      ? { start: resetsAt - WEEK_COUNTDOWN_LEAD_MS, end: resetsAt }
      : null,
    headline: t('glance.status.limitReached'),
    caption:
      resetsAt === null
        ? buildPlainLabel(t('glance.caption.weekUsedUp'))
        : buildWeekdayLabel(t('glance.caption.back'), resetsAt),
    startAction: null,
  };
}

function summarizeRunningWindow(
  usageWindow: UsageWindow,
  pose: BatPose,
  t: TFunction,
): Summary {
  const { start, end, sessionPct } = usageWindow;
  const status =
    sessionPct === 100
      ? t('glance.status.limitReached')
      : t(`home.pose.${pose}`);
  return {
    status,
    countdown: { start, end },
    headline: status,
    caption: buildTimeLabel(
      t(
        `glance.caption.${isEndApproximate(usageWindow) ? 'resetsAround' : 'resetsAt'}`,
      ),
      end,
    ),
    startAction: null,
  };
}

function summarizeNoWindow(
  reason: 'idle' | 'reset' | 'stale',
  accountId: string,
  t: TFunction,
): Summary {
  return {
    status: t('home.pose.awake'),
    countdown: null,
    headline: t(`glance.${reason}.headline`),
    caption: buildPlainLabel(t(`glance.${reason}.caption`)),
    startAction: buildStartAction(accountId, t),
  };
}

function summarizeWeeklyOnlyPlan(
  weekMeter: Meter,
  weekCaption: TimedLabel | null,
  t: TFunction,
): Summary {
  return {
    status: t('home.pose.awake'),
    countdown: null,
    headline: t('home.pose.awake'),
    caption: weekCaption ?? buildPlainLabel(weekMeter.summary),
    startAction: null,
  };
}

function buildWeekCaption(
  { resetsAt, isResetEstimated }: WeekStatus,
  isResetApproximate: boolean,
  t: TFunction,
): TimedLabel | null {
  const text =
    isResetEstimated || isResetApproximate
      ? t('glance.caption.resetsAround')
      : t('glance.caption.weekResets');
  return resetsAt === null ? null : buildWeekdayLabel(text, resetsAt);
}

/** Returns what a widget shows for an account at `instant`. */
export function buildWidgetEntry(
  state: GlanceState,
  { account, usageWindow, weeklyLimit, resetAcknowledgedAt }: AccountLimits,
  instant: number,
): Omit<WidgetEntry, 'startsAt'> {
  const { t } = state;
  const isStale = usageWindow !== null && isStaleWindow(usageWindow, instant);
  const windowState = isStale
    ? 'idle'
    : getWindowState(usageWindow, instant, resetAcknowledgedAt);
  const pose = POSE_BY_WINDOW_STATE[windowState];
  const runningWindow = pose === 'awake' ? null : usageWindow;
  const week = weeklyLimit ? getWeekStatus(weeklyLimit, instant) : UNKNOWN_WEEK;
  const weekMeter = buildMeter(t('glance.meter.week'), week.pct, t);
  const weekCaption = buildWeekCaption(
    week,
    weeklyLimit?.isResetApproximate ?? false,
    t,
  );

  function buildSummary(): Summary {
    if (isWeekExhausted(weeklyLimit, instant)) {
      return summarizeExhaustedWeek(week.resetsAt, instant, t);
    }
    if (runningWindow !== null) {
      return summarizeRunningWindow(runningWindow, pose, t);
    }
    if (isWeeklyOnlyPlan(weeklyLimit, usageWindow)) {
      return summarizeWeeklyOnlyPlan(weekMeter, weekCaption, t);
    }
    if (isStale) {
      return summarizeNoWindow('stale', account.id, t);
    }
    const reason = windowState === 'reset' ? 'reset' : 'idle';
    return summarizeNoWindow(reason, account.id, t);
  }

  return {
    ...buildSummary(),
    bat: buildBatArtwork(state, pose),
    windowMeter:
      runningWindow &&
      buildMeter(
        t('glance.meter.window'),
        runningWindow.sessionPct,
        t,
        runningWindow.isPctEstimated,
      ),
    weekMeter,
    weekCaption,
  };
}
