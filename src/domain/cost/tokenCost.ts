import { getLiveRow, type Table } from '../tables/tables';
import { DEFAULT_PRICES } from './defaultPrices';
import { LONG_SUFFIX, parseModelId } from './modelId';
import type { ModelPrice, TokenPrices } from './modelPriceSchema';
import type { TokenCounts } from './modelUsageSchema';

export const TOKEN_KINDS = [
  'input',
  'output',
  'cacheRead',
  'cacheWrite5m',
  'cacheWrite1h',
] as const satisfies readonly (keyof TokenCounts)[];

export type TokenKind = (typeof TOKEN_KINDS)[number];

const TOKENS_PER_PRICE_UNIT = 1_000_000;
const FAST_MODE_MULTIPLIER = 2;

/** Returns the user's prices for `priceId`, else the shipped ones, else null. */
export function getPrices(
  priceId: string,
  userPrices: Table<ModelPrice>,
): TokenPrices | null {
  return (
    getLiveRow(userPrices, priceId)?.prices ??
    DEFAULT_PRICES.get(priceId) ??
    null
  );
}

/** Returns the cost of `tokens` in USD, or null if `model` has no price. */
export function getTokenCost(
  model: string,
  tokens: TokenCounts,
  userPrices: Table<ModelPrice>,
): number | null {
  const { baseId, isFast, isLong } = parseModelId(model);
  const longPrices = isLong
    ? getPrices(baseId + LONG_SUFFIX, userPrices)
    : null;
  const prices = longPrices ?? getPrices(baseId, userPrices);
  if (prices === null) {
    return null;
  }
  const cost =
    TOKEN_KINDS.reduce((sum, kind) => sum + tokens[kind] * prices[kind], 0) /
    TOKENS_PER_PRICE_UNIT;
  return isFast ? cost * FAST_MODE_MULTIPLIER : cost;
}
