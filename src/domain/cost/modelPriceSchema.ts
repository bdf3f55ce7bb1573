import { z } from 'zod';
import { rowSchema } from '../tables/rowSchema';

export const MAX_PRICE = 10_000;

export const priceSchema = z.number().min(0).max(MAX_PRICE);

/** USD per million tokens of each kind. */
export const tokenPricesSchema = z.object({
  input: priceSchema,
  output: priceSchema,
  cacheRead: priceSchema,
  cacheWrite5m: priceSchema,
  cacheWrite1h: priceSchema,
});

export type TokenPrices = z.infer<typeof tokenPricesSchema>;

/** A price that the user edited or added. Its `id` is the model's price id. */
export const modelPriceSchema = rowSchema.extend({ prices: tokenPricesSchema });

export type ModelPrice = z.infer<typeof modelPriceSchema>;
