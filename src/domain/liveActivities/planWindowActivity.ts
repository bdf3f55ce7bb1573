import { buildHomeLink } from '../links/links';
import { getWindowState, isStaleWindow } from '../usageWindow/windowState';
import { buildWidgetEntry } from '../widgets/buildWidgetEntry';
import { buildPlainLabel } from '../widgets/displayParts';
import type { AccountLimits, GlanceState } from '../widgets/glanceState';
import type { ActivityFrame, PlannedActivity } from './liveActivitySchema';
import { truncateText } from './truncateText';

const WINDOW_RELEVANCE_SCORE = 50;

function buildWindowFrame(
  state: GlanceState,
  limits: AccountLimits,
  instant: number,
): ActivityFrame {
  const { accounts, t } = state;
  const { bat, countdown, headline, caption, weekMeter, startAction } =
    buildWidgetEntry(state, limits, instant);
  const captionWithAccount = t('alerts.titleWithAccount', {
    account: truncateText(limits.account.name),
    title: caption.text,
  });
  return {
    bat,
    symbolName: null,
    countdown,
    headline,
    shortHeadline:
      startAction === null ? t('glance.short.limit') : t('glance.short.reset'),
    detail: buildPlainLabel(weekMeter.summary),
    caption:
      accounts.length > 1 ? { ...caption, text: captionWithAccount } : caption,
    action: startAction,
  };
}

/** Returns the Live Activity of an account's window at `now`, or null if it should have none. */
export function planWindowActivity(
  state: GlanceState,
  limits: AccountLimits,
  now: number,
): PlannedActivity | null {
  const { account, usageWindow, resetAcknowledgedAt } = limits;
  if (
    usageWindow === null ||
    isStaleWindow(usageWindow, now) ||
    getWindowState(usageWindow, now, resetAcknowledgedAt) === 'idle'
  ) {
    return null;
  }
  const isRunning = now < usageWindow.end;
  return {
    canStart: isRunning,
    activity: {
      attributes: {
        key: `window:${usageWindow.id}`,
        link: buildHomeLink(account.id),
      },
      frames: {
        frame: buildWindowFrame(state, limits, now),
        staleFrame: buildWindowFrame(state, limits, usageWindow.end),
      },
      staleAt: isRunning ? usageWindow.end : null,
      relevanceScore: WINDOW_RELEVANCE_SCORE,
    },
  };
}
