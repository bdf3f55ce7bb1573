import {
  createTable,
  TABLE_NAMES,
  type TableName,
  type Tables,
} from '../domain/tables/tables';
import type { Repo } from '../services/Repo';

export type LoadTablesResult =
  | { status: 'loaded'; tables: Tables; recoveredTableNames: TableName[] }
  | { status: 'unreadable'; error: unknown }
  | { status: 'newer_version' };

/** Loads every table. One table that cannot be used fails the whole load. */
export async function loadTables(repo: Repo): Promise<LoadTablesResult> {
  const results = await Promise.all(
    TABLE_NAMES.map(name => repo.loadTable(name)),
  );
  const failure = results.find(
    result =>
      result.status === 'unreadable' || result.status === 'newer_version',
  );
  if (failure !== undefined) {
    return failure;
  }
  const entries = results.map((result, index) => [
    TABLE_NAMES[index],
    createTable('rows' in result ? result.rows : []),
  ]);
  return {
    status: 'loaded',
    tables: Object.fromEntries(entries),
    recoveredTableNames: TABLE_NAMES.filter(
      (_, index) => results[index].status === 'recovered',
    ),
  };
}
