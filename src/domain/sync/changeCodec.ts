import { z } from 'zod';
import { parseJson, parseRow } from '../tables/parseRow';
import { SYNCED_TABLE_NAMES } from './syncedTables';
import { setSentFlag, type Change } from './unsentRows';

/** Raise it when an older app would misread a row. That app then skips the record. */
const RECORD_VERSION = 1;

const payloadSchema = z.object({
  version: z.int().min(1).max(RECORD_VERSION),
  table: z.enum(SYNCED_TABLE_NAMES),
  row: z.unknown(),
});

export function encodeChange({ table, row }: Change): string {
  return JSON.stringify({
    version: RECORD_VERSION,
    table,
    row: setSentFlag(table, row, false),
  });
}

/** Returns the change in `payload`, or null if it is invalid or from a newer version. */
export function decodeChange(payload: string): Change | null {
  const envelope = payloadSchema.safeParse(parseJson(payload)).data;
  const row = envelope && parseRow(envelope.table, envelope.row);
  // A table is a plain object, so an id such as "constructor" cannot be one of its keys.
  return envelope && row && !(row.id in Object.prototype)
    ? { table: envelope.table, row }
    : null;
}
