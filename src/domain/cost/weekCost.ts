import { groupBy } from '../collections/groupBy';
import type { Tables } from '../tables/tables';
import { moment } from '../time/moment';
import { getModelName } from './modelId';
import type { UsageRecord } from './packUsage';
import { getTokenCost, TOKEN_KINDS } from './tokenCost';
import { getWeekUsage, type UsageTables } from './usageRecords';

export type CostTables = UsageTables & Pick<Tables, 'modelPrices'>;

export type ModelCost = {
  name: string;
  /** Null if only a percent is known. */
  tokenCount: number | null;
  /** In USD. Null without tokens or without a price. */
  cost: number | null;
  /** The newest reading of the model's own weekly limit. */
  pct: number | null;
};

export type WeekCost = {
  weekStart: string;
  /** Most expensive first. */
  models: ModelCost[];
  /** The sum of the known costs, or null if none is known. */
  totalCost: number | null;
};

export function addWeeks(weekStart: string, weekCount: number): string {
  return moment.utc(weekStart).add(weekCount, 'weeks').format('YYYY-MM-DD');
}

function sumKnownValues(values: readonly (number | null)[]): number | null {
  return values.reduce(
    (sum, value) => (value === null ? sum : (sum ?? 0) + value),
    null,
  );
}

function summarizeModel(
  name: string,
  records: readonly UsageRecord[],
  { modelPrices }: CostTables,
): ModelCost {
  const newestFirst = [...records].sort((a, b) => b.readAt - a.readAt);
  return {
    name,
    tokenCount: sumKnownValues(
      records.flatMap(({ tokens }) =>
        TOKEN_KINDS.map(kind => tokens?.[kind] ?? null),
      ),
    ),
    cost: sumKnownValues(
      records.map(
        ({ model, tokens }) =>
          tokens && getTokenCost(model, tokens, modelPrices),
      ),
    ),
    pct: newestFirst.find(record => record.pct !== null)?.pct ?? null,
  };
}

function compareModelCosts(a: ModelCost, b: ModelCost): number {
  return (
    (b.cost ?? -1) - (a.cost ?? -1) ||
    (b.tokenCount ?? -1) - (a.tokenCount ?? -1) ||
    (b.pct ?? -1) - (a.pct ?? -1)
  );
}

/** Prices the account's week. The releases, speeds, price tiers and devices of a model share one row. */
export function getWeekCost(
  tables: CostTables,
  accountId: string,
  weekStart: string,
): WeekCost {
  const models = groupBy(getWeekUsage(tables, accountId, weekStart), record =>
    getModelName(record.model),
  )
    .map(([name, records]) => summarizeModel(name, records, tables))
    .filter(model => model.tokenCount !== null || model.pct !== null)
    .sort(compareModelCosts);
  return {
    weekStart,
    models,
    totalCost: sumKnownValues(models.map(model => model.cost)),
  };
}
