import { rowSchema } from '../tables/rowSchema';

export const desktopReportSchema = rowSchema;
