import { groupBy } from '../collections/groupBy';
import type { QueueItem } from './queueItemSchema';

export type ProjectFields = Pick<QueueItem, 'project' | 'repoPath' | 'branch'>;

export type QueueGroup = ProjectFields & { key: string; items: QueueItem[] };

function getGroupKey({ project, repoPath, branch }: ProjectFields): string {
  return JSON.stringify([project, repoPath, branch]);
}

/** Groups `items` by project, repo path and branch. Groups without a project come last. */
export function groupQueueItems(items: readonly QueueItem[]): QueueGroup[] {
  const groups = groupBy(items, getGroupKey).map(([key, groupedItems]) => {
    const { project, repoPath, branch } = groupedItems[0];
    return { key, project, repoPath, branch, items: groupedItems };
  });
  return [
    ...groups.filter(group => group.project !== null),
    ...groups.filter(group => group.project === null),
  ];
}
