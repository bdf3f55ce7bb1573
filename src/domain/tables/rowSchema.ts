import { z } from 'zod';

/** A UTC instant in epoch milliseconds. */
export const instantSchema = z.number();

export const idSchema = z.string().min(1);

/** The fields that every stored row has. A deleted row stays as a tombstone. */
export const rowSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

export type Row = z.infer<typeof rowSchema>;

/** The fields of a row that an edit supplies. */
export type RowFields<TableRow extends Row> = Omit<TableRow, keyof Row>;
