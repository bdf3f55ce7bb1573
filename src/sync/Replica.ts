import type { Clock } from '../services/Clock';
import type { TableName, Tables } from '../domain/tables/tables';
import type { SyncStore } from '../services/SyncStore';

/** One device's copy of the data. */
export interface Replica {
  getTables(): Tables;
  /** Takes effect at once. Store the tables with `createTableWriter`, which writes the cursor last. */
  setTables(tables: Tables): void;
  /** While it returns false, nothing is sent or pulled. */
  isEnabled(): boolean;
  /** The tables to keep from a pull. */
  pulledTableNames: readonly TableName[];
  /** Runs on the merged tables before `setTables`, so nothing sees them in conflict. */
  resolveConflicts(tables: Tables, now: number): Tables;
}

export type SyncContext = {
  replica: Replica;
  syncStore: SyncStore;
  clock: Pick<Clock, 'getNow' | 'startTimer'>;
  appVersion: string;
};
