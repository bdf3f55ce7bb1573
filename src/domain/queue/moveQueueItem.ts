import { updateRow, type Edit } from '../tables/edits';
import { ORDER_STEP } from './queueEdits';
import { groupQueueItems } from './queueGroups';
import type { QueueItem } from './queueItemSchema';

/**
 * Moves the item `itemId` by `offset` positions, at most to an end of its group.
 * `queuedItems` must be in queue order. The groups keep their sequence.
 */
export function moveQueueItem(
  queuedItems: readonly QueueItem[],
  itemId: string,
  offset: number,
): Edit[] {
  const item = queuedItems.find(({ id }) => id === itemId);
  const groups = groupQueueItems(queuedItems);
  const group = groups.find(({ items }) => item && items.includes(item));
  if (item === undefined || group === undefined) {
    return [];
  }
  const index = group.items.indexOf(item);
  const lastIndex = group.items.length - 1;
  const target = group.items[Math.max(0, Math.min(index + offset, lastIndex))];
  if (target === item) {
    return [];
  }

  const reordered = moveToTarget(queuedItems, item, target);
  const order = findFreeOrder(reordered, reordered.indexOf(item));
  const isSequenceKept = groupQueueItems(reordered).every(
    ({ key }, groupIndex) => key === groups[groupIndex].key,
  );
  if (order !== null && isSequenceKept) {
    return [setOrder(itemId, order)];
  }
  // A group is sorted by its first item. If that item moves down and the group
  // would fall behind another, the second item takes over its `order`.
  const isOrderUnique = queuedItems.every(
    other => other === item || other.order !== item.order,
  );
  if (order !== null && isOrderUnique) {
    return [setOrder(itemId, order), setOrder(group.items[1].id, item.order)];
  }
  // No free `order` gives the move's result, so the whole queue is renumbered.
  const groupedItems = groups.flatMap(({ items }) => items);
  return moveToTarget(groupedItems, item, target).map(({ id }, position) =>
    setOrder(id, (position + 1) * ORDER_STEP),
  );
}

function setOrder(itemId: string, order: number): Edit {
  return updateRow('queueItems', itemId, { order });
}

/** Returns `items` with `item` at the index that `target` has. */
function moveToTarget(
  items: readonly QueueItem[],
  item: QueueItem,
  target: QueueItem,
): QueueItem[] {
  const reordered = items.filter(other => other !== item);
  reordered.splice(items.indexOf(target), 0, item);
  return reordered;
}

/** Returns an integer strictly between the orders of the neighbors of `index`, or null if none exists. */
function findFreeOrder(
  items: readonly QueueItem[],
  index: number,
): number | null {
  if (index === 0) {
    return items[1].order - ORDER_STEP;
  }
  const previousOrder = items[index - 1].order;
  if (index === items.length - 1) {
    return previousOrder + ORDER_STEP;
  }
  const order = Math.floor((previousOrder + items[index + 1].order) / 2);
  return order > previousOrder ? order : null;
}
