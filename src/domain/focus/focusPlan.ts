import type { Table } from '../tables/tables';
import { MINUTE_MS } from '../time/durations';
import type { UsageWindow } from '../usageWindow/usageWindowSchema';
import {
  getLatestWindow,
  isStaleWindow,
  WINDOW_DURATION_MS,
} from '../usageWindow/windowState';
import type { BusyBlock, FinishedPhase, FocusChain } from './focusChainSchema';
import type { FocusLengths } from './focusLengths';
import {
  countDoneFocuses,
  createCyclePhase,
  projectPhases,
  type ChainRules,
} from './phases';

export type ChainEnd = Pick<FocusChain, 'end' | 'isEndAtReset'>;

export type FocusPlan = {
  /** A phase that the chain's end cuts short is `skipped`. */
  phases: FinishedPhase[];
  /** The result of `getFitCount`, which ignores long breaks and the calendar. */
  fitCount: number;
  /** The focuses that the chain completes. */
  wholeCount: number;
  /** The busy blocks that intersect the plan. */
  busyBlocks: BusyBlock[];
};

/** Returns the reset of the account's window, or 5 hours after `start` if there is no window. */
export function getChainEnd(
  usageWindows: Table<UsageWindow>,
  { accountId, start }: Pick<FocusChain, 'accountId' | 'start'>,
  now: number,
): ChainEnd {
  const usageWindow = getLatestWindow(usageWindows, accountId);
  return usageWindow !== null &&
    usageWindow.end > start &&
    !isStaleWindow(usageWindow, now)
    ? { end: usageWindow.end, isEndAtReset: true }
    : { end: start + WINDOW_DURATION_MS, isEndAtReset: false };
}

/** Returns how many pairs of a focus and a short break fit in `remainingMs`, rounded up to a minute. */
export function getFitCount(
  remainingMs: number,
  { focusMin, shortBreakMin }: FocusLengths,
): number {
  const remainingMinutes = Math.ceil(remainingMs / MINUTE_MS);
  return Math.floor(remainingMinutes / (focusMin + shortBreakMin));
}

/** Returns the blocks that intersect the interval from `start` to `end`, sorted by start. */
export function filterBusyBlocks(
  busyBlocks: readonly BusyBlock[],
  start: number,
  end: number,
): BusyBlock[] {
  return busyBlocks
    .filter(block => Math.max(block.start, start) < Math.min(block.end, end))
    .sort((a, b) => a.start - b.start);
}

/** Returns what a chain started at `start` would do. `rules.busyBlocks` may be in any order. */
export function planFocusChain(rules: ChainRules, start: number): FocusPlan {
  const busyBlocks = filterBusyBlocks(rules.busyBlocks, start, rules.end);
  const sortedRules = { ...rules, busyBlocks };
  const phases = projectPhases(
    sortedRules,
    createCyclePhase(sortedRules, 0, start),
  );
  return {
    phases,
    fitCount: getFitCount(rules.end - start, rules.lengths),
    wholeCount: countDoneFocuses(phases),
    busyBlocks,
  };
}
