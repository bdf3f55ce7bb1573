import type { QueueItem } from '../../domain/queue/queueItemSchema';

export type ItemEntry = {
  kind: 'item';
  key: string;
  item: QueueItem;
  /** The item's index within its section. */
  index: number;
  /** The number of items in its section. */
  itemCount: number;
};

export type ListEntry<Section> =
  { kind: 'header'; key: string; section: Section } | ItemEntry;

/** Flattens `sections` into the entries of one virtualized list: each header, then its items. */
export function buildListEntries<Section extends { items: QueueItem[] }>(
  sections: readonly Section[],
  getSectionKey: (section: Section) => string,
): ListEntry<Section>[] {
  return sections.flatMap(section => [
    { kind: 'header' as const, key: getSectionKey(section), section },
    ...section.items.map((item, index) => ({
      kind: 'item' as const,
      key: item.id,
      item,
      index,
      itemCount: section.items.length,
    })),
  ]);
}

export function getEntryKey({ key }: { key: string }): string {
  return key;
}
