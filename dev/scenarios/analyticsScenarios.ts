import {
  getWeekStart,
  type ModelUsage,
} from '../../src/domain/cost/modelUsageSchema';
import { addWeeks } from '../../src/domain/cost/weekCost';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import type { UsageWindow } from '../../src/domain/usageWindow/usageWindowSchema';
import { buildBurnSample, buildModelUsage } from './analyticsRowBuilders';
import type { Scenario } from './applyScenario';
import { grantPro } from './grantPro';
import { buildPastedWindow } from './rowBuilders';

const SAMPLE_INTERVAL_MS = 30 * MINUTE_MS;
const TIME_TO_RESET_MS = 105 * MINUTE_MS;
const PAST_WINDOW_PCTS = [82, 100, 47, 91, 64, 100, 73, 38, 88, 95, 56, 79];
/** Each week's usage relative to this week's, newest first. */
const WEEK_FACTORS = [
  1, 1.3, 1.8, 0.8, 1.4, 1, 1.1, 0.7, 0.9, 1.2, 0.5, 0.8, 0.6, 0.4, 0.7, 0.3,
];

/** Millions of tokens in this week, by model. */
type ModelMix = Record<string, number>;

const ONE_MODEL: ModelMix = { 'claude-sonnet-5-6': 58 };
const THREE_MODELS: ModelMix = {
  'claude-opus-5-6': 41.2,
  'claude-sonnet-5-6': 28.9,
  'claude-haiku-4-5-20251001': 6.1,
};
const EIGHT_MODELS: ModelMix = {
  ...THREE_MODELS,
  'claude-opus-5-6:fast': 240,
  'claude-fable-5-2': 96,
  'claude-haiku-5-5:long': 0.02,
  'gpt-6.2-sol': 64,
  'gpt-5.3-codex': 12,
  'qwen4-coder-480b-instruct': 3.4,
};

function buildTokenUsage(weekStart: string, mix: ModelMix): ModelUsage[] {
  return WEEK_FACTORS.flatMap((factor, weeksAgo) =>
    Object.entries(mix).map(([model, millionCount]) => {
      const getCount = (share: number) =>
        Math.round(millionCount * 1e6 * factor * share);
      return buildModelUsage({
        model,
        weekStart: addWeeks(weekStart, -weeksAgo),
        tokens: {
          input: getCount(0.03),
          output: getCount(0.035),
          cacheRead: getCount(0.85),
          cacheWrite5m: getCount(0.065),
          cacheWrite1h: getCount(0.02),
        },
      });
    }),
  );
}

function buildPastedUsage(weekStart: string): ModelUsage[] {
  return Object.entries({ Opus: 34, Sonnet: 12 }).map(([model, pct]) =>
    buildModelUsage({ model, weekStart, source: 'paste', pct }),
  );
}

function buildPastWindows(now: number): UsageWindow[] {
  return PAST_WINDOW_PCTS.map((pct, index) => {
    const end = now - (index + 1) * DAY_MS + (index % 4) * HOUR_MS;
    return {
      ...buildPastedWindow(end, pct, end),
      id: `past-window-${index}`,
      finalRate: pct / 4,
    };
  });
}

/** Returns a Pro scenario with a running window, whose samples are `pcts` at half-hour steps up to now. */
function createBurnScenario(
  pcts: number[],
  buildUsage: (weekStart: string) => ModelUsage[],
): Scenario {
  return async (now, services) => {
    await grantPro(services);
    const { timeZone } = services.clock.getTimeFormat();
    const lastIndex = pcts.length - 1;
    return {
      usageWindows: [
        ...buildPastWindows(now),
        buildPastedWindow(now + TIME_TO_RESET_MS, pcts[lastIndex], now),
      ],
      burnSamples: pcts.map((pct, index) =>
        buildBurnSample(now - (lastIndex - index) * SAMPLE_INTERVAL_MS, pct),
      ),
      modelUsage: buildUsage(getWeekStart(now, timeZone)),
    };
  };
}

export const ANALYTICS_SCENARIOS: Record<string, Scenario> = {
  'analytics-empty': async (_now, services) => {
    await grantPro(services);
    return {};
  },
  'analytics-one-sample': createBurnScenario([42], buildPastedUsage),
  'analytics-runs-out': createBurnScenario(
    [4, 12, 17, 34, 50, 60, 73],
    weekStart => buildTokenUsage(weekStart, THREE_MODELS),
  ),
  'analytics-lasts': createBurnScenario([6, 11, 19, 22, 27, 31], weekStart =>
    buildTokenUsage(weekStart, ONE_MODEL),
  ),
  'analytics-not-burning': createBurnScenario(
    [9, 24, 38, 45, 45, 45],
    weekStart => [
      ...buildTokenUsage(weekStart, ONE_MODEL),
      ...buildPastedUsage(weekStart),
    ],
  ),
  'analytics-limit-reached': createBurnScenario(
    [8, 21, 44, 58, 79, 93, 100],
    weekStart => buildTokenUsage(weekStart, EIGHT_MODELS),
  ),
};
