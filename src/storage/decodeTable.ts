import { z } from 'zod';
import { parseJson, parseRow } from '../domain/tables/parseRow';
import type { RowOf, TableName } from '../domain/tables/tables';

export const TABLE_VERSION = 1;

const envelopeSchema = z.object({
  version: z.int().min(1),
  rows: z.unknown().optional(),
});

export type DecodedTable<Name extends TableName> =
  | { status: 'valid' | 'corrupt'; rows: RowOf<Name>[] }
  | { status: 'newer_version' };

/** Validates the stored `text` of the table `name`. A corrupt table keeps its valid rows. */
export function decodeTable<Name extends TableName>(
  name: Name,
  text: string,
): DecodedTable<Name> {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (envelope !== undefined && envelope.version > TABLE_VERSION) {
    return { status: 'newer_version' };
  }
  if (!Array.isArray(envelope?.rows)) {
    return { status: 'corrupt', rows: [] };
  }
  const rows = envelope.rows
    .map(row => parseRow(name, row))
    .filter(row => row !== undefined);
  return {
    status: rows.length === envelope.rows.length ? 'valid' : 'corrupt',
    rows,
  };
}
