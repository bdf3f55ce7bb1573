import { getDeviceSettings } from '../settings/settings';
import { stampRow, type RowChange } from '../sync/stampRow';
import { eraseRow } from '../sync/tombstones';
import { createTablesDraft } from './createTablesDraft';
import type { Edit } from './edits';
import { getContentFieldNames, type AnyRow } from './rowSchema';
import type { Tables } from './tables';

/** Returns `tables` with `edits` applied and stamped with `now`. */
export function applyEdits(
  tables: Tables,
  edits: readonly Edit[],
  now: number,
): Tables {
  const { deviceId } = getDeviceSettings(tables);
  const draft = createTablesDraft(tables);
  for (const edit of edits) {
    const row = draft.getRow(edit.table, edit.id);
    draft.setRow(edit.table, edit.id, applyEdit(row, edit, now, deviceId));
  }
  return draft.getTables();
}

function applyEdit(
  row: AnyRow | undefined,
  edit: Edit,
  now: number,
  deviceId: string,
): AnyRow | undefined {
  function writeRow(change: RowChange): AnyRow {
    return stampRow(edit.table, edit.id, row, change, now, deviceId);
  }

  if (edit.kind === 'insert') {
    return writeRow({ kind: 'create', fields: getChangedFields({}, edit) });
  }
  if (edit.kind === 'purge') {
    return undefined;
  }
  if (row === undefined || row.sync?.isErased) {
    return row;
  }
  switch (edit.kind) {
    case 'update': {
      const fields = getChangedFields(row, edit);
      return Object.keys(fields).length === 0
        ? row
        : writeRow({ kind: 'content', fields });
    }
    case 'delete':
      return row.deletedAt === null
        ? writeRow({ kind: 'deletion', fields: { deletedAt: now } })
        : row;
    case 'restore':
      return row.deletedAt === null
        ? row
        : writeRow({ kind: 'deletion', fields: { deletedAt: null } });
    case 'erase':
      return row.deletedAt === null ? row : eraseRow(edit.table, row);
  }
}

function getChangedFields(
  previousFields: Record<string, unknown>,
  { fields }: { fields: Record<string, unknown> },
): Record<string, unknown> {
  const changedFields: Record<string, unknown> = {};
  for (const name of getContentFieldNames(fields)) {
    if (fields[name] !== previousFields[name]) {
      changedFields[name] = fields[name];
    }
  }
  return changedFields;
}
