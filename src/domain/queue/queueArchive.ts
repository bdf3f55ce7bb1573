import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import { parseJson, parseRow } from '../tables/parseRow';
import type { Table, Tables } from '../tables/tables';
import type { QueueArchive } from './queueArchiveSchema';
import type { QueueItem } from './queueItemSchema';

export const QUEUE_ARCHIVE_ID = 'archive';

const LINE_SEPARATOR = '\n';
const FIELD_SEPARATOR = '\t';

/** A row of `queueItems` overrides the archived row with the same id. */
export type QueueTables = Pick<Tables, 'queueItems' | 'queueArchives'>;

type ArchiveIndex = {
  linesById: Map<string, string>;
  unsentIds: string[];
  /** The lines that have been read. An invalid one is undefined. */
  itemsById: Map<string, QueueItem | undefined>;
};

function createIndex(queueArchives: Table<QueueArchive>): ArchiveIndex {
  const archive: QueueArchive | undefined = queueArchives[QUEUE_ARCHIVE_ID];
  const linesById = new Map<string, string>();
  const unsentIds: string[] = [];
  for (const line of archive?.packedItems.split(LINE_SEPARATOR) ?? []) {
    const idLength = line.indexOf(FIELD_SEPARATOR);
    const id = line.slice(0, idLength);
    linesById.set(id, line);
    if (line[idLength + 1] === '0') {
      unsentIds.push(id);
    }
  }
  return { linesById, unsentIds, itemsById: new Map() };
}

const getIndex = memoizeByIdentity(createIndex);

export function isItemArchived(tables: QueueTables, id: string): boolean {
  return getIndex(tables.queueArchives).linesById.has(id);
}

/** Returns the archived row `id`, which may be a tombstone. The same archive gives the same object. */
export function getArchivedItem(
  tables: QueueTables,
  id: string,
): QueueItem | undefined {
  const { linesById, itemsById } = getIndex(tables.queueArchives);
  const line = linesById.get(id);
  if (line !== undefined && !itemsById.has(id)) {
    const [, , json] = line.split(FIELD_SEPARATOR);
    itemsById.set(id, parseRow('queueItems', parseJson(json)));
  }
  return itemsById.get(id);
}

function readItems(tables: QueueTables, ids: string[]): QueueItem[] {
  return ids
    .filter(id => tables.queueItems[id] === undefined)
    .map(id => getArchivedItem(tables, id))
    .filter(item => item !== undefined);
}

/** Returns the archived rows that `queueItems` does not override, tombstones included. */
export function getArchivedItems(tables: QueueTables): QueueItem[] {
  return readItems(tables, [
    ...getIndex(tables.queueArchives).linesById.keys(),
  ]);
}

/** Returns those of `getArchivedItems` that iCloud lacks, without reading the others. */
export function getUnsentArchivedItems(tables: QueueTables): QueueItem[] {
  return readItems(tables, getIndex(tables.queueArchives).unsentIds);
}

/** Returns the archive's `packedItems` with `items` added. An item replaces the line with its id. */
export function packItems(
  tables: QueueTables,
  items: readonly QueueItem[],
): string {
  const linesById = new Map(getIndex(tables.queueArchives).linesById);
  for (const item of items) {
    const fields = [item.id, item.sync?.isSent ? 1 : 0, JSON.stringify(item)];
    linesById.set(item.id, fields.join(FIELD_SEPARATOR));
  }
  return [...linesById.values()].join(LINE_SEPARATOR);
}
