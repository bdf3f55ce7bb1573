import type { TFunction } from 'i18next';
import { groupQueueItems, type QueueGroup } from './queueGroups';
import type { QueueItem } from './queueItemSchema';

/** Matches each line break that a non-empty line follows. */
const LINE_START_PATTERN = /[\r\n](?=[^\r\n])/g;

/** Returns the paste-ready text for `items`. The user's text never passes through `t`. */
export function composeKickoffText(
  items: readonly QueueItem[],
  t: TFunction,
): string {
  const labels = t('queue.kickoffText', { returnObjects: true });

  function formatHeading({ project, repoPath, branch }: QueueGroup): string {
    const title = `${labels.project}: ${project ?? labels.general}`;
    const details = [
      repoPath && `${labels.repoPath}: ${repoPath}`,
      branch && `${labels.branch}: ${branch}`,
    ].filter(Boolean);
    return details.length === 0 ? title : `${title} (${details.join(', ')})`;
  }

  const sections = groupQueueItems(items).map(group =>
    [formatHeading(group), ...group.items.map(formatItem)].join('\n'),
  );
  return [labels.header, ...sections].join('\n\n');
}

function formatItem({ text }: QueueItem, index: number): string {
  const prefix = `${index + 1}. `;
  const indent = ' '.repeat(prefix.length);
  return prefix + text.replace(LINE_START_PATTERN, `$&${indent}`);
}
