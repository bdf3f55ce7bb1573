import type { BurnSample } from '../../src/domain/burn/burnSampleSchema';
import type {
  ModelPrice,
  TokenPrices,
} from '../../src/domain/cost/modelPriceSchema';
import {
  getModelUsageId,
  type ModelUsage,
  type TokenCounts,
} from '../../src/domain/cost/modelUsageSchema';
import { ACCOUNT_ID, buildRow } from './rowBuilders';

const ZERO_BY_TOKEN_KIND = {
  input: 0,
  output: 0,
  cacheRead: 0,
  cacheWrite5m: 0,
  cacheWrite1h: 0,
};

export function buildBurnSample(
  at: number,
  pct: number,
  windowId: string = 'window-1',
): BurnSample {
  return { ...buildRow(`${windowId}/${at}`), windowId, at, pct };
}

export function buildTokenCounts(counts: Partial<TokenCounts>): TokenCounts {
  return { ...ZERO_BY_TOKEN_KIND, ...counts };
}

export function buildModelUsage(
  fields: Partial<ModelUsage> & { weekStart: string },
): ModelUsage {
  const record = {
    accountId: ACCOUNT_ID,
    model: 'claude-opus-5-6',
    source: 'desktop' as const,
    deviceId: 'mac-1',
    pct: null,
    tokens: null,
    readAt: Date.parse(fields.weekStart),
    ...fields,
  };
  return { ...buildRow(getModelUsageId(record)), ...record };
}

export function buildModelPrice(
  priceId: string,
  prices: Partial<TokenPrices>,
): ModelPrice {
  return { ...buildRow(priceId), prices: { ...ZERO_BY_TOKEN_KIND, ...prices } };
}
