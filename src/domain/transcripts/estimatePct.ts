import type { DetectedWindow } from './detectLimits';
import type { ResponseRow } from './transcriptTypes';
import type { UsageTimeline } from './usageTimeline';

/** Only the assistant can say that a limit is reached. */
const MAX_ESTIMATED_PCT = 99;

export type WindowUsage = {
  /** Null if no percent was reported for the window: tokens alone give none. */
  pct: number | null;
  /** True if `pct` is scaled by cost. It is shown with "~". */
  isPctEstimated: boolean;
  /** The time of the report or, for an estimate, of the newest response. */
  pctReadAt: number | null;
  /** USD at API prices, of the models that have one. Null if no response has a price. */
  cost: number | null;
  responseCount: number;
  lastResponseAt: number | null;
};

type GetResponseCost = (response: ResponseRow) => number | null;

function sumCost(
  responses: ResponseRow[],
  getResponseCost: GetResponseCost,
): number | null {
  const costs = responses.map(getResponseCost).filter(cost => cost !== null);
  return costs.length === 0 ? null : costs.reduce((sum, cost) => sum + cost);
}

/** Returns the window's cost, and its last reported percent scaled by the cost since that report. */
export function getWindowUsage(
  { start, reported }: DetectedWindow,
  timeline: UsageTimeline,
  now: number,
  getResponseCost: GetResponseCost,
): WindowUsage {
  const responses = timeline
    .getResponses(start, now)
    .sort((a, b) => a.time - b.time);
  const cost = sumCost(responses, getResponseCost);
  const usage: WindowUsage = {
    pct: reported?.pct ?? null,
    isPctEstimated: false,
    pctReadAt: reported?.readAt ?? null,
    cost,
    responseCount: responses.length,
    lastResponseAt: responses.at(-1)?.time ?? null,
  };
  if (reported === null || cost === null) {
    return usage;
  }
  const costAtReport = sumCost(
    responses.filter(({ time }) => time <= reported.readAt),
    getResponseCost,
  );
  if (!costAtReport || cost === costAtReport) {
    return usage;
  }
  const pct = Math.min(
    MAX_ESTIMATED_PCT,
    Math.round((reported.pct * cost) / costAtReport),
  );
  return pct > reported.pct
    ? { ...usage, pct, isPctEstimated: true, pctReadAt: usage.lastResponseAt }
    : usage;
}
