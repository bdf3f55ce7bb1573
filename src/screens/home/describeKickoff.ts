import type { TFunction } from 'i18next';
import {
  selectKickoffItems,
  selectQueuedItems,
} from '../../store/queue/queueSelectors';
import type { RootState } from '../../store/storeTypes';

/** Returns a line such as "3 ideas queued for Shop, Docs", or null if the queue is empty. */
export function describeKickoff(state: RootState, t: TFunction): string | null {
  const items = selectKickoffItems(state);
  const count = items.length;
  if (count === 0) {
    return null;
  }
  const total = selectQueuedItems(state).length;
  const summary =
    count < total
      ? t('queue.card.ticked', { count, total })
      : t('queue.card.all', { count });
  const projects = [...new Set(items.flatMap(item => item.project ?? []))];
  return projects.length === 0
    ? summary
    : t('home.kickoffSummary', { summary, projects: projects.join(', ') });
}
