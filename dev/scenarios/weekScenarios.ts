import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  WEEK_MS,
} from '../../src/domain/time/durations';
import type { Scenario } from './applyScenario';
import { ACCOUNT_ID, buildPastedWindow, buildRow } from './rowBuilders';
import {
  buildModelPercent,
  buildWeeklyLimit,
  getNextMonday,
} from './weekRowBuilders';

export const WEEK_SCENARIOS: Record<string, Scenario> = {
  'week-models': (now, services) => {
    const readAt = now - 25 * MINUTE_MS;
    return {
      usageWindows: [buildPastedWindow(now + 3 * HOUR_MS, 35, readAt)],
      weeklyLimits: [
        buildWeeklyLimit({
          pct: 83,
          resetsAt: getNextMonday(services),
          readAt,
        }),
      ],
      modelUsage: [
        buildModelPercent('Opus', 100, readAt),
        buildModelPercent('Sonnet', 31, readAt),
      ],
    };
  },
  'week-only': (now, services) => ({
    weeklyLimits: [
      buildWeeklyLimit({
        pct: 46,
        resetsAt: getNextMonday(services),
        readAt: now - 2 * HOUR_MS,
        isWeeklyOnly: true,
      }),
    ],
  }),
  'week-exhausted': (now, services) => {
    const readAt = now - 5 * MINUTE_MS;
    return {
      usageWindows: [buildPastedWindow(now + HOUR_MS, 64, readAt)],
      weeklyLimits: [
        buildWeeklyLimit({
          pct: 100,
          resetsAt: getNextMonday(services),
          readAt,
        }),
      ],
    };
  },
  'week-rolled-over': (_now, services) => {
    const resetsAt = getNextMonday(services) - WEEK_MS;
    return {
      weeklyLimits: [
        buildWeeklyLimit({ pct: 72, resetsAt, readAt: resetsAt - DAY_MS }),
      ],
      modelUsage: [buildModelPercent('Opus', 55, resetsAt - DAY_MS)],
    };
  },
  'window-exhausted': now => ({
    usageWindows: [buildPastedWindow(now + 2 * HOUR_MS, 100, now - MINUTE_MS)],
  }),
  'window-old-paste': now => ({
    usageWindows: [buildPastedWindow(now + 22 * HOUR_MS, 88, now - MINUTE_MS)],
  }),
  'reset-planned': () => ({
    resetPlans: [
      {
        ...buildRow(ACCOUNT_ID),
        accountId: ACCOUNT_ID,
        hour: 11,
        minute: 0,
        weekdays: [1, 2, 3, 4, 5],
        onceAt: null,
      },
    ],
  }),
};
