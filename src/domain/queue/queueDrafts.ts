import { purgeRow, upsertRow, type Edit } from '../tables/edits';
import {
  getLiveRow,
  getLiveRows,
  type Table,
  type Tables,
} from '../tables/tables';
import type { DraftContent, QueueDraft } from './queueDraftSchema';

/** Returns the newest draft for `itemId` (null for a new item), or null if there is none. */
export function findDraft(
  queueDrafts: Table<QueueDraft>,
  itemId: string | null,
): QueueDraft | null {
  const drafts = getLiveRows(queueDrafts)
    .filter(draft => draft.itemId === itemId)
    .sort((a, b) => b.updatedAt - a.updatedAt);
  return drafts[0] ?? null;
}

/** Stores the draft, or removes it if it has no changes. */
export function storeDraft(
  tables: Tables,
  { id, itemId, changes }: DraftContent,
): Edit[] {
  return Object.keys(changes).length === 0
    ? [purgeRow('queueDrafts', id)]
    : upsertRow(tables, 'queueDrafts', id, { itemId, changes });
}

/** Removes the drafts that were discarded, and those whose item is deleted. */
export function purgeObsoleteDrafts(tables: Tables): Edit[] {
  return Object.values(tables.queueDrafts)
    .filter(
      ({ deletedAt, itemId }) =>
        deletedAt !== null ||
        (itemId !== null && getLiveRow(tables.queueItems, itemId) === null),
    )
    .map(draft => purgeRow('queueDrafts', draft.id));
}
