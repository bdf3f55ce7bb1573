import { deleteRow, upsertRow, type Edit } from '../tables/edits';
import { getLiveRow, getLiveRows, type Tables } from '../tables/tables';
import { DEFAULT_PRICES } from './defaultPrices';
import { parseModelId } from './modelId';
import type { TokenPrices } from './modelPriceSchema';
import { getPrices, getTokenCost, TOKEN_KINDS } from './tokenCost';

export type PriceEntry = {
  priceId: string;
  /** `missing` is a model that was used and has no price. */
  status: 'default' | 'edited' | 'added' | 'missing';
  prices: TokenPrices | null;
};

type PriceTables = Pick<Tables, 'modelPrices' | 'modelUsage'>;

/** Returns the recently used models without a price, then the user's own models, then the shipped ones. */
export function getPriceEntries({
  modelPrices,
  modelUsage,
}: PriceTables): PriceEntry[] {
  const missingIds = getLiveRows(modelUsage)
    .filter(
      ({ model, tokens }) =>
        tokens !== null && getTokenCost(model, tokens, modelPrices) === null,
    )
    .map(({ model }) => parseModelId(model).baseId);
  const addedIds = getLiveRows(modelPrices)
    .map(row => row.id)
    .filter(id => !DEFAULT_PRICES.has(id));

  function getStatus(priceId: string): PriceEntry['status'] {
    const hasUserPrice = getLiveRow(modelPrices, priceId) !== null;
    if (DEFAULT_PRICES.has(priceId)) {
      return hasUserPrice ? 'edited' : 'default';
    }
    return hasUserPrice ? 'added' : 'missing';
  }

  return [
    ...new Set(missingIds.sort()),
    ...addedIds.sort(),
    ...DEFAULT_PRICES.keys(),
  ].map(priceId => ({
    priceId,
    status: getStatus(priceId),
    prices: getPrices(priceId, modelPrices),
  }));
}

/** Stores the user's `prices`. Prices equal to the shipped ones are not stored, so they follow updates. */
export function setModelPrices(
  tables: Tables,
  priceId: string,
  prices: TokenPrices,
): Edit[] {
  const defaultPrices = DEFAULT_PRICES.get(priceId);
  return TOKEN_KINDS.every(kind => prices[kind] === defaultPrices?.[kind])
    ? [deleteRow('modelPrices', priceId)]
    : upsertRow(tables, 'modelPrices', priceId, { prices });
}

export function deleteUserPrices(tables: Tables): Edit[] {
  return getLiveRows(tables.modelPrices).map(row =>
    deleteRow('modelPrices', row.id),
  );
}
