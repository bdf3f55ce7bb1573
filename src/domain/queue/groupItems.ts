import type { QueueItem } from './queueItemSchema';

/** Returns `items` split by key. The groups are in their first item's order, and none is empty. */
export function groupItems<Key>(
  items: readonly QueueItem[],
  getKey: (item: QueueItem) => Key,
): [Key, QueueItem[]][] {
  const itemsByKey = new Map<Key, QueueItem[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group === undefined) {
      itemsByKey.set(key, [item]);
    } else {
      group.push(item);
    }
  }
  return [...itemsByKey];
}
