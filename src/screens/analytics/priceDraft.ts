import { formatPrice } from '../../domain/cost/formatCost';
import type { PriceTexts } from '../../domain/cost/priceForm';
import type { PriceEntry } from '../../domain/cost/priceList';
import { TOKEN_KINDS } from '../../domain/cost/tokenCost';

/** The state of the price form. */
export type PriceDraft = {
  /** Null for a new model, whose id is typed in `idText`. */
  entry: PriceEntry | null;
  idText: string;
  priceTexts: PriceTexts;
  /** Errors show from the first attempt to save. */
  isSubmitted: boolean;
};

export function createPriceDraft(entry: PriceEntry | null): PriceDraft {
  const priceTexts = Object.fromEntries(
    TOKEN_KINDS.map(kind => [
      kind,
      entry?.prices ? formatPrice(entry.prices[kind]) : '',
    ]),
  ) as PriceTexts;
  return { entry, idText: '', priceTexts, isSubmitted: false };
}

export function isDraftChanged({
  entry,
  idText,
  priceTexts,
}: PriceDraft): boolean {
  const initialTexts = createPriceDraft(entry).priceTexts;
  return (
    idText !== '' ||
    TOKEN_KINDS.some(kind => priceTexts[kind] !== initialTexts[kind])
  );
}
