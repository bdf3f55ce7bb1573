import { buildAccount } from '../dev/scenarios/rowBuilders';
import { createTable, EMPTY_TABLES } from '../src/domain/tables/tables';

/** Returns tables with the given rows, and one default account unless `accounts` is given. */
export function buildTables(rowsByTable = {}) {
  const entries = Object.entries({
    accounts: [buildAccount()],
    ...rowsByTable,
  });
  return {
    ...EMPTY_TABLES,
    ...Object.fromEntries(
      entries.map(([name, rows]) => [name, createTable(rows)]),
    ),
  };
}

export function createIdSequence(prefix = 'id') {
  let count = 0;
  return () => `${prefix}-${++count}`;
}

export function buildEditContext(now) {
  return { now, createId: createIdSequence() };
}
