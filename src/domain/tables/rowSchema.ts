import { z } from 'zod';
import { clockSchema } from '../sync/hybridClock';

/** A UTC instant in epoch milliseconds. */
export const instantSchema = z.number();

export const idSchema = z.string().min(1);

const syncMetadataSchema = z.object({
  /** The last write of the row's content. */
  clock: clockSchema,
  /** The last write of `deletedAt`, if it differs from `clock`. */
  deleteClock: clockSchema.optional(),
  /** In a table that merges per field, the fields written after `clock`. */
  fieldClocks: z.record(z.string(), clockSchema).optional(),
  /** The row is a tombstone that has only the fields of `rowSchema`. */
  isErased: z.literal(true).optional(),
  /** iCloud has every change of the row. Each edit removes the flag. */
  isSent: z.literal(true).optional(),
});

export type SyncMetadata = z.infer<typeof syncMetadataSchema>;

/**
 * The fields that every stored row has. A deleted row stays as a tombstone, whose
 * other fields are erased after 7 days, so read them from live rows only.
 */
export const rowSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
  /** Written by `applyEdits` and by merging. A row without it is unsent. */
  sync: syncMetadataSchema.optional(),
});

export type Row = z.infer<typeof rowSchema>;

/** A row of any table. */
export type AnyRow = Row & Record<string, unknown>;

/** The fields of a row that an edit supplies. */
export type RowFields<TableRow extends Row> = Omit<TableRow, keyof Row>;

const ROW_FIELD_NAMES = new Set(Object.keys(rowSchema.shape));

/** Returns the names in `fields` that are not part of `rowSchema`. */
export function getContentFieldNames(fields: object): string[] {
  return Object.keys(fields).filter(name => !ROW_FIELD_NAMES.has(name));
}
