import { ORDER_STEP } from '../../src/domain/queue/queueEdits';
import type { QueueItem } from '../../src/domain/queue/queueItemSchema';
import { buildRow } from './rowBuilders';

/** Returns queued items with the ids `item-1`, `item-2`, ... in the order of `fieldsList`. */
export function buildQueueItems(
  fieldsList: readonly Partial<QueueItem>[],
): QueueItem[] {
  return fieldsList.map((fields, index) => ({
    ...buildRow(`item-${index + 1}`),
    text: `Idea ${index + 1}`,
    project: null,
    repoPath: null,
    branch: null,
    order: (index + 1) * ORDER_STEP,
    status: 'queued',
    createdAt: index,
    sentAt: null,
    ...fields,
  }));
}

/** Returns `itemCount` items that alternate between projects, 20 items to a project. */
export function buildLargeQueue(itemCount: number): QueueItem[] {
  const projectCount = Math.ceil(itemCount / 20);
  return buildQueueItems(
    Array.from({ length: itemCount }, (_, index) => ({
      project: `Project ${(index % projectCount) + 1}`,
      repoPath: `~/code/project-${(index % projectCount) + 1}`,
      branch: 'main',
    })),
  );
}
