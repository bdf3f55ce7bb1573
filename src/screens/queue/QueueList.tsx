import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { QueueGroup } from '../../domain/queue/queueGroups';
import { useAppSelector } from '../../hooks/useStore';
import { selectQueueGroups } from '../../store/queue/queueSelectors';
import { GUTTER } from '../../theme/layout';
import { buildListEntries, getEntryKey, type ListEntry } from './listEntries';
import { QueueGroupHeader } from './QueueGroupHeader';
import { QueueRow } from './QueueRow';
import { useGroupDrag } from './useGroupDrag';

export function QueueList() {
  const groups = useAppSelector(selectQueueGroups);
  const entries = useMemo(
    () => buildListEntries(groups, getEntryKey),
    [groups],
  );
  const dragProps = useGroupDrag(entries);
  return (
    <DraggableFlatList
      {...dragProps}
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={renderEntry}
      initialNumToRender={14}
      windowSize={5}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function renderEntry({
  item: entry,
  drag,
  isActive,
}: RenderItemParams<ListEntry<QueueGroup>>): ReactElement {
  return entry.kind === 'header' ? (
    <QueueGroupHeader group={entry.section} />
  ) : (
    <QueueRow
      item={entry.item}
      isFirst={entry.index === 0}
      isLast={entry.index === entry.itemCount - 1}
      isDragged={isActive}
      onDragStart={drag}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: 2 * GUTTER },
});
