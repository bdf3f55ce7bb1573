import type { RowOf, TableName } from '../domain/tables/tables';

export type LoadTableResult<Name extends TableName> =
  | { status: 'loaded'; rows: RowOf<Name>[] }
  | { status: 'missing' }
  /** The stored text was damaged. `rows` holds what was valid or in the last good copy. */
  | { status: 'recovered'; rows: RowOf<Name>[] }
  | { status: 'unreadable'; error: unknown }
  | { status: 'newer_version' };

export interface Repo {
  loadTable<Name extends TableName>(name: Name): Promise<LoadTableResult<Name>>;
  /** Rejects if the write fails, or if `loadTable` has not read the table successfully. */
  saveTable<Name extends TableName>(
    name: Name,
    rows: readonly RowOf<Name>[],
  ): Promise<void>;
}
