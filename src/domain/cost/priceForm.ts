import type { Table } from '../tables/tables';
import { LONG_SUFFIX, parseModelId } from './modelId';
import {
  priceSchema,
  type ModelPrice,
  type TokenPrices,
} from './modelPriceSchema';
import { getPrices, TOKEN_KINDS, type TokenKind } from './tokenCost';

export const MAX_MODEL_ID_LENGTH = 100;
const MAX_PRICE_DECIMALS = 6;

/** The kinds that cost the same as input when their field is empty. */
export const OPTIONAL_TOKEN_KINDS: readonly TokenKind[] = [
  'cacheRead',
  'cacheWrite5m',
  'cacheWrite1h',
];

export type PriceError = 'empty' | 'not_a_number' | 'negative' | 'too_high';
export type PriceIdError = 'empty' | 'too_long' | 'invalid' | 'duplicate';

export type PriceTexts = Record<TokenKind, string>;
export type PriceErrors = Partial<Record<TokenKind, PriceError>>;

/** Parses a typed price such as "3", "0,25" or "$ 1.50". */
export function parsePriceInput(
  text: string,
): { ok: true; price: number } | { ok: false; error: PriceError } {
  const numberText = text.normalize('NFKC').replace('$', '').trim();
  if (numberText === '') {
    return { ok: false, error: 'empty' };
  }
  const match = /^([-−–])?\s*(\d+(?:[.,]\d*)?|[.,]\d+)$/.exec(numberText);
  if (match === null) {
    return { ok: false, error: 'not_a_number' };
  }
  const [, minusSign, digits] = match;
  if (minusSign !== undefined) {
    return { ok: false, error: 'negative' };
  }
  const price = Number(
    Number(digits.replace(',', '.')).toFixed(MAX_PRICE_DECIMALS),
  );
  return priceSchema.safeParse(price).success
    ? { ok: true, price }
    : { ok: false, error: 'too_high' };
}

export function parsePriceTexts(
  texts: PriceTexts,
): { ok: true; prices: TokenPrices } | { ok: false; errors: PriceErrors } {
  const prices: Partial<TokenPrices> = {};
  const errors: PriceErrors = {};
  for (const kind of TOKEN_KINDS) {
    const result = parsePriceInput(texts[kind]);
    if (result.ok) {
      prices[kind] = result.price;
    } else if (
      result.error === 'empty' &&
      OPTIONAL_TOKEN_KINDS.includes(kind)
    ) {
      prices[kind] = prices.input;
    } else {
      errors[kind] = result.error;
    }
  }
  return Object.keys(errors).length === 0
    ? { ok: true, prices: prices as TokenPrices }
    : { ok: false, errors };
}

/** Parses the typed id of a new model. A release date is dropped, so the price covers every release. */
export function parseNewPriceId(
  text: string,
  userPrices: Table<ModelPrice>,
): { ok: true; priceId: string } | { ok: false; error: PriceIdError } {
  const idText = text.trim();
  if (idText === '') {
    return { ok: false, error: 'empty' };
  }
  if (idText.length > MAX_MODEL_ID_LENGTH) {
    return { ok: false, error: 'too_long' };
  }
  const { baseId, isLong } = parseModelId(idText.normalize('NFKC'));
  // An id has a digit or a hyphen, which tells it from a family name such as "Opus".
  if (!/^[a-z0-9][\w.:-]*$/.test(baseId) || !/[\d-]/.test(baseId)) {
    return { ok: false, error: 'invalid' };
  }
  const priceId = isLong ? baseId + LONG_SUFFIX : baseId;
  return getPrices(priceId, userPrices) === null
    ? { ok: true, priceId }
    : { ok: false, error: 'duplicate' };
}
