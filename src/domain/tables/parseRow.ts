import { instantSchema, rowSchema, type Row } from './rowSchema';
import { TABLE_SCHEMAS, type RowOf, type TableName } from './tables';

const erasedRowSchema = rowSchema.extend({ deletedAt: instantSchema });

/** Returns `value` as a row of the table `name`, or undefined if it is invalid. */
export function parseRow<Name extends TableName>(
  name: Name,
  value: unknown,
): RowOf<Name> | undefined {
  const isErased = (value as Partial<Row> | null)?.sync?.isErased === true;
  const schema = isErased ? erasedRowSchema : TABLE_SCHEMAS[name];
  return schema.safeParse(value).data as RowOf<Name> | undefined;
}

/** Returns the value of the JSON `text`, or undefined if it is malformed. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
