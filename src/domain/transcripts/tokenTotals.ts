import type { TokenCounts } from '../cost/modelUsageSchema';

export type TokenTotals = { responseCount: number; tokens: TokenCounts };

export type TotalsByModel = Map<string, TokenTotals>;

export type WeeklyModelTotals = TokenTotals & {
  /** The local date of the week's Monday, as YYYY-MM-DD. */
  weekStart: string;
  model: string;
};

export function countPromptTokens(tokens: TokenCounts): number {
  return (
    tokens.input + tokens.cacheRead + tokens.cacheWrite5m + tokens.cacheWrite1h
  );
}

export function countTokens(tokens: TokenCounts): number {
  return countPromptTokens(tokens) + tokens.output;
}

/** Adds `tokens` and `responseCount` to the entry of `model` in `totalsByModel`. */
export function addToTotals(
  totalsByModel: TotalsByModel,
  model: string,
  tokens: TokenCounts,
  responseCount: number,
): void {
  const totals = totalsByModel.get(model);
  if (totals === undefined) {
    totalsByModel.set(model, { responseCount, tokens: { ...tokens } });
    return;
  }
  totals.responseCount += responseCount;
  totals.tokens.input += tokens.input;
  totals.tokens.output += tokens.output;
  totals.tokens.cacheRead += tokens.cacheRead;
  totals.tokens.cacheWrite5m += tokens.cacheWrite5m;
  totals.tokens.cacheWrite1h += tokens.cacheWrite1h;
}

/** Returns one entry per week and model, sorted by week and then by model. */
export function listWeeklyTotals(
  totalsByWeek: Map<string, TotalsByModel>,
): WeeklyModelTotals[] {
  return sortEntries(totalsByWeek).flatMap(([weekStart, totalsByModel]) =>
    sortEntries(totalsByModel).map(([model, totals]) => ({
      weekStart,
      model,
      ...totals,
    })),
  );
}

function sortEntries<Value>(map: Map<string, Value>): [string, Value][] {
  return [...map].sort(([a], [b]) => (a < b ? -1 : 1));
}
