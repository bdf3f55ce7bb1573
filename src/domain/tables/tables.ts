import type { z } from 'zod';
import { accountSchema } from '../accounts/accountSchema';
import { burnSampleSchema } from '../burn/burnSampleSchema';
import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import { costArchiveSchema } from '../cost/costArchiveSchema';
import { modelPriceSchema } from '../cost/modelPriceSchema';
import { modelUsageSchema } from '../cost/modelUsageSchema';
import { focusChainSchema } from '../focus/focusChainSchema';
import { focusSessionSchema } from '../focus/focusSessionSchema';
import { focusTotalsSchema } from '../focus/focusTotalsSchema';
import { desktopReportSchema } from '../pairing/desktopReportSchema';
import { queueArchiveSchema } from '../queue/queueArchiveSchema';
import { queueDraftSchema } from '../queue/queueDraftSchema';
import { queueItemSchema } from '../queue/queueItemSchema';
import { resetPlanSchema } from '../resetPlan/resetPlanSchema';
import {
  deviceSettingsSchema,
  settingsSchema,
} from '../settings/settingsSchema';
import { syncStateSchema } from '../sync/syncStateSchema';
import { usageWindowSchema } from '../usageWindow/usageWindowSchema';
import { weeklyLimitSchema } from '../weeklyLimit/weeklyLimitSchema';
import type { Row } from './rowSchema';

/** The row schema of each table. Tables are written in this order, parents first. */
export const TABLE_SCHEMAS = {
  accounts: accountSchema,
  usageWindows: usageWindowSchema,
  weeklyLimits: weeklyLimitSchema,
  burnSamples: burnSampleSchema,
  costArchives: costArchiveSchema,
  modelUsage: modelUsageSchema,
  modelPrices: modelPriceSchema,
  resetPlans: resetPlanSchema,
  queueArchives: queueArchiveSchema,
  queueItems: queueItemSchema,
  queueDrafts: queueDraftSchema,
  focusTotals: focusTotalsSchema,
  focusSessions: focusSessionSchema,
  focusChains: focusChainSchema,
  desktopReports: desktopReportSchema,
  settings: settingsSchema,
  deviceSettings: deviceSettingsSchema,
  syncState: syncStateSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;

export type RowOf<Name extends TableName> = z.infer<
  (typeof TABLE_SCHEMAS)[Name]
>;

/** Rows by id, tombstones included. */
export type Table<TableRow extends Row> = Readonly<Record<string, TableRow>>;

export type Tables = { [Name in TableName]: Table<RowOf<Name>> };

export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

export const EMPTY_TABLES = Object.fromEntries(
  TABLE_NAMES.map(name => [name, {}]),
) as Tables;

export function createTable<TableRow extends Row>(
  rows: readonly TableRow[],
): Table<TableRow> {
  return Object.fromEntries(rows.map(row => [row.id, row]));
}

const filterLiveRows = memoizeByIdentity((table: Table<Row>): readonly Row[] =>
  Object.values(table).filter(row => row.deletedAt === null),
);

/** Returns the rows of `table` that are not deleted. The same table gives the same array. */
export function getLiveRows<TableRow extends Row>(
  table: Table<TableRow>,
): readonly TableRow[] {
  return filterLiveRows(table) as readonly TableRow[];
}

/** Returns the row `id` of `table`, or null if it is absent or deleted. */
export function getLiveRow<TableRow extends Row>(
  table: Table<TableRow>,
  id: string,
): TableRow | null {
  const row: TableRow | undefined = table[id];
  return row?.deletedAt === null ? row : null;
}
