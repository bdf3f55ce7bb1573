import { useEffect, useRef, type RefObject } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';
import type { QueueGroup } from '../../domain/queue/queueGroups';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { moveItem } from '../../store/queue/queueThunks';
import {
  startAutoscroll,
  type DragValues,
  type GroupRange,
} from './dragAutoscroll';
import type { ListEntry } from './listEntries';

type ListProps = Required<DraggableFlatListProps<ListEntry<QueueGroup>>>;
type DragProps = Pick<
  ListProps,
  | 'activationDistance'
  | 'animationConfig'
  | 'autoscrollThreshold'
  | 'onAnimValInit'
  | 'onDragBegin'
  | 'onDragEnd'
  | 'onPlaceholderIndexChange'
  | 'onRelease'
  | 'onViewableItemsChanged'
> & { ref: RefObject<FlatList<ListEntry<QueueGroup>> | null> };

/** More than the scroll view needs, so that a touch outside a drag handle scrolls. */
const ACTIVATION_DISTANCE = 14;

// The list holds each cell's last nonzero offset after a drop. A skipped
// spring would leave that offset large, so the short spring always runs.
const ANIMATION_CONFIG = { reduceMotion: ReduceMotion.Never };

/** Returns the DraggableFlatList props that reorder `entries` and keep a drag inside its group. */
export function useGroupDrag(
  entries: readonly ListEntry<QueueGroup>[],
): DragProps {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const dragValues = useRef<DragValues | null>(null);
  const groupRange = useRef<GroupRange>({ firstIndex: 0, lastIndex: 0 });
  const listRef: DragProps['ref'] = useRef(null);
  const stopAutoscroll = useRef<(() => void) | null>(null);

  // A change of `entries` can cancel a drag without a release.
  useEffect(() => () => stopAutoscroll.current?.(), [entries]);

  // The list displaces only the cells in its viewable range, and drops only among them.
  function limitRangeToGroup(): void {
    dragValues.current?.viewableIndexMin.set(groupRange.current.firstIndex);
    dragValues.current?.viewableIndexMax.set(groupRange.current.lastIndex);
  }

  return {
    ref: listRef,
    activationDistance: ACTIVATION_DISTANCE,
    animationConfig: ANIMATION_CONFIG,
    // No row comes this near to an edge, so only `startAutoscroll` scrolls.
    autoscrollThreshold: -1,
    onAnimValInit: values => {
      dragValues.current = values;
    },
    onDragBegin: entryIndex => {
      const entry = entries[entryIndex];
      const values = dragValues.current;
      if (entry.kind === 'item' && values !== null) {
        const firstIndex = entryIndex - entry.index;
        groupRange.current = {
          firstIndex,
          lastIndex: firstIndex + entry.itemCount - 1,
        };
        limitRangeToGroup();
        // The list keeps the translation of an earlier pan that moved no item.
        values.touchTranslate.set(0);
        stopAutoscroll.current?.();
        stopAutoscroll.current = startAutoscroll(
          values,
          groupRange.current,
          offset =>
            listRef.current?.scrollToOffset({ offset, animated: false }),
        );
        haptics.play('impact');
      }
    },
    onViewableItemsChanged: limitRangeToGroup,
    onPlaceholderIndexChange: () => haptics.play('selection'),
    onRelease: () => stopAutoscroll.current?.(),
    onDragEnd: ({ from, to }) => {
      if (from === to) {
        // The list ends a drag by itself only when its data changes.
        dragValues.current?.activeIndexAnim.set(-1);
      } else {
        dispatch(moveItem(entries[from].key, to - from));
      }
    },
  };
}
