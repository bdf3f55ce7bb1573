import type { TokenPrices } from './modelPriceSchema';

type PriceRow = [
  priceId: string,
  input: number,
  output: number,
  cacheWrite5m: number,
  cacheWrite1h: number,
  cacheRead: number,
];

/** The date of the oldest source of `PRICE_ROWS`. */
export const DEFAULT_PRICES_DATE = '2026-12-22';

const PRICE_ROWS: PriceRow[] = [
  // Source: Anthropic's pricing page.
  ['claude-fable-5-2', 8, 40, 10, 16, 0.2],
  ['claude-fable-5-1', 10, 50, 12.5, 20, 0.25],
  ['claude-fable-5', 10, 50, 12.5, 20, 1],
  ['claude-opus-5-6', 4, 20, 5, 8, 0.2],
  ['claude-opus-5-5', 4, 20, 5, 8, 0.2],
  ['claude-opus-5', 5, 25, 6.25, 10, 0.5],
  ['claude-opus-4-8', 5, 25, 6.25, 10, 0.5],
  ['claude-opus-4-7', 5, 25, 6.25, 10, 0.5],
  ['claude-opus-4-6', 5, 25, 6.25, 10, 0.5],
  ['claude-opus-4-5', 5, 25, 6.25, 10, 0.5],
  ['claude-sonnet-5-6', 2, 10, 2.5, 4, 0.1],
  ['claude-sonnet-5-5', 2, 10, 2.5, 4, 0.1],
  ['claude-sonnet-5', 2, 10, 2.5, 4, 0.2],
  ['claude-sonnet-4-6', 3, 15, 3.75, 6, 0.3],
  ['claude-sonnet-4-5', 3, 15, 3.75, 6, 0.3],
  ['claude-haiku-5-5', 0.1, 0.5, 0.125, 0.2, 0.01],
  ['claude-haiku-5-5:long', 0.5, 2.5, 0.625, 1, 0.05],
  ['claude-haiku-4-5', 1, 5, 1.25, 2, 0.1],
  // Source: models.dev, which lists no cache write price. A write is priced as input.
  ['gpt-6.2-sol', 2, 10, 2, 2, 0.1],
  ['gpt-6.2-astra', 8, 40, 8, 8, 0.4],
  ['gpt-6.1-terra', 1, 5, 1, 1, 0.05],
  ['gpt-5.5', 5, 30, 5, 5, 0.5],
  ['gpt-5.3-codex', 1.75, 14, 1.75, 1.75, 0.175],
];

/** The prices that ship with the app, by price id, in USD per million tokens. */
export const DEFAULT_PRICES: ReadonlyMap<string, TokenPrices> = new Map(
  PRICE_ROWS.map(
    ([priceId, input, output, cacheWrite5m, cacheWrite1h, cacheRead]) => [
      priceId,
      { input, output, cacheWrite5m, cacheWrite1h, cacheRead },
    ],
  ),
);
