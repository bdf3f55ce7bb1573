import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const [rowHeights] = useState(() => new Map<string, number>());
  const dragProps = useGroupDrag(entries, rowHeights);

  const renderEntry = useCallback(
    ({
      item: entry,
      drag,
      isActive,
    }: RenderItemParams<ListEntry<QueueGroup>>) =>
      entry.kind === 'header' ? (
        <QueueGroupHeader group={entry.section} />
      ) : (
        <View
          onLayout={event =>
            rowHeights.set(entry.key, event.nativeEvent.layout.height)
          }
        >
          <QueueRow
            item={entry.item}
            isFirst={entry.index === 0}
            isLast={entry.index === entry.itemCount - 1}
            isDragged={isActive}
            onDragStart={drag}
          />
        </View>
      ),
    [rowHeights],
  );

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

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: 2 * GUTTER },
});
