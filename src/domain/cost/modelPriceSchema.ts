import { rowSchema } from '../tables/rowSchema';

export const modelPriceSchema = rowSchema;
