import type { Account } from '../accounts/accountSchema';
import { buildHomeLink } from '../links/links';
import { WEEK_MS } from '../time/durations';
import {
  HEADS_UP_LEAD_MS,
  RESET_STATE_DURATION_MS,
} from '../usageWindow/windowState';
import { getWeekStatus } from '../weeklyLimit/weekStatus';
import { buildWidgetEntry, WEEK_COUNTDOWN_LEAD_MS } from './buildWidgetEntry';
import {
  getAccountLimits,
  type AccountLimits,
  type GlanceState,
} from './glanceState';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetAccount,
  type WidgetEntry,
  type WidgetSnapshot,
} from './widgetSnapshotSchema';

/** Returns the instants after `now` at which an account's entry can change, in order. */
export function getTransitionInstants(
  { usageWindow, weeklyLimit }: AccountLimits,
  now: number,
): number[] {
  const instants: number[] = [];
  if (usageWindow !== null) {
    const { start, end } = usageWindow;
    instants.push(
      start,
      end - HEADS_UP_LEAD_MS,
      end,
      end + RESET_STATE_DURATION_MS,
    );
  }
  if (weeklyLimit !== null) {
    // A percent without a reset expires a week after its reading.
    const resetsAt =
      getWeekStatus(weeklyLimit, now).resetsAt ?? weeklyLimit.readAt + WEEK_MS;
    instants.push(resetsAt - WEEK_COUNTDOWN_LEAD_MS, resetsAt);
  }
  return instants.filter(instant => instant > now).sort((a, b) => a - b);
}

function buildTimeline(
  state: GlanceState,
  limits: AccountLimits,
  now: number,
): WidgetEntry[] {
  const entries: WidgetEntry[] = [];
  let previousJson = '';
  for (const instant of [now, ...getTransitionInstants(limits, now)]) {
    const entry = buildWidgetEntry(state, limits, instant);
    const json = JSON.stringify(entry);
    if (json !== previousJson) {
      // `now` stays out of the snapshot, so that it is equal until its content changes.
      entries.push({ startsAt: instant === now ? 0 : instant, ...entry });
    }
    previousJson = json;
  }
  return entries;
}

function buildWidgetAccount(
  state: GlanceState,
  account: Account,
  now: number,
): WidgetAccount {
  return {
    id: account.id,
    name: account.name,
    isNameShown: state.accounts.length > 1,
    link: buildHomeLink(account.id),
    entries: buildTimeline(state, getAccountLimits(state.tables, account), now),
  };
}

/** Returns each account's timeline from `now` on, for the widgets and the watch. */
export function buildWidgetSnapshot(
  state: GlanceState,
  now: number,
): WidgetSnapshot {
  return {
    version: WIDGET_SNAPSHOT_VERSION,
    accounts: [...state.accounts]
      .sort((a, b) => Number(b.isDefault) - Number(a.isDefault))
      .map(account => buildWidgetAccount(state, account, now)),
  };
}
