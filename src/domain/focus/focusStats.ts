import { DAY_MS } from '../time/durations';
import type { DayTotal } from './focusTotals';

const RECENT_DAY_COUNT = 14;

export type FocusStats = {
  currentStreak: number;
  bestStreak: number;
  totalFocusCount: number;
  totalMinutes: number;
  /** The last `RECENT_DAY_COUNT` days, ending with today, empty days included. */
  recentDays: DayTotal[];
};

// A date without a time parses as UTC, where every day has the same length.
function toDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

function toDate(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

/** Computes the stats on the local date `today`. `days` must be sorted, oldest first. */
export function getFocusStats(
  days: readonly DayTotal[],
  today: string,
): FocusStats {
  const todayNumber = toDayNumber(today);
  const firstRecentNumber = todayNumber - RECENT_DAY_COUNT + 1;
  const stats: FocusStats = {
    currentStreak: 0,
    bestStreak: 0,
    totalFocusCount: 0,
    totalMinutes: 0,
    recentDays: Array.from({ length: RECENT_DAY_COUNT }, (_, index) => ({
      date: toDate(firstRecentNumber + index),
      focusCount: 0,
      minutes: 0,
    })),
  };
  let streak = 0;
  let previousNumber = -Infinity;
  for (const day of days) {
    const dayNumber = toDayNumber(day.date);
    streak = dayNumber === previousNumber + 1 ? streak + 1 : 1;
    previousNumber = dayNumber;
    stats.bestStreak = Math.max(stats.bestStreak, streak);
    stats.totalFocusCount += day.focusCount;
    stats.totalMinutes += day.minutes;
    // Tomorrow's date occurs after travel to an earlier time zone.
    if (Math.abs(dayNumber - todayNumber) <= 1) {
      stats.currentStreak = streak;
    }
    if (dayNumber >= firstRecentNumber && dayNumber <= todayNumber) {
      stats.recentDays[dayNumber - firstRecentNumber] = day;
    }
  }
  return stats;
}
