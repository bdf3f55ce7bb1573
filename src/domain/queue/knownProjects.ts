import { groupBy } from '../collections/groupBy';
import { getLiveRows, type Table } from '../tables/tables';
import {
  getChangedFields,
  getFormValues,
  type QueueFormValues,
} from './queueItemForm';
import type { QueueItem } from './queueItemSchema';

const MAX_SUGGESTION_COUNT = 6;

export type KnownProject = Omit<QueueFormValues, 'text'>;

/** Returns the newest item of each project, most recently used first. */
export function getNewestProjectItems(
  queueItems: Table<QueueItem>,
): QueueItem[] {
  const newestFirst = getLiveRows(queueItems)
    .filter(item => item.project !== null)
    .sort((a, b) => b.createdAt - a.createdAt || b.order - a.order);
  return groupBy(newestFirst, item => item.project).map(([, [item]]) => item);
}

/** Returns each project with the repo path and branch of its newest item, most recently used first. */
export function getKnownProjects(queueItems: Table<QueueItem>): KnownProject[] {
  return getNewestProjectItems(queueItems).map(item => {
    const { project, repoPath, branch } = getFormValues(item);
    return { project, repoPath, branch };
  });
}

/** Returns the projects whose name contains the typed one, except one that `values` already equals. */
export function suggestProjects(
  knownProjects: readonly KnownProject[],
  values: KnownProject,
): KnownProject[] {
  const query = values.project.trim().toLowerCase();
  return knownProjects
    .filter(
      known =>
        known.project.toLowerCase().includes(query) &&
        Object.keys(getChangedFields(values, known)).length > 0,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
