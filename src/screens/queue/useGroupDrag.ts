import { useEffect, useRef, useState, type RefObject } from 'react';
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
import { useDropAtGroupEnds } from './useDropAtGroupEnds';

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

/** Returns the DraggableFlatList props that reorder `entries` and keep a drag inside its group. `rowHeights` is keyed by entry. */
export function useGroupDrag(
  entries: readonly ListEntry<QueueGroup>[],
  rowHeights: ReadonlyMap<string, number>,
): DragProps {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [values, setValues] = useState<DragValues | null>(null);
  const dragLimits = useDropAtGroupEnds(values);
  const groupRange = useRef<GroupRange>({ firstIndex: 0, lastIndex: 0 });
  const listRef: DragProps['ref'] = useRef(null);
  const stopAutoscroll = useRef<(() => void) | null>(null);

  // A change of `entries` can cancel a drag without a release.
  useEffect(() => () => stopAutoscroll.current?.(), [entries]);

  // The list displaces only the cells in its viewable range, and drops only among them.
  function limitRangeToGroup(): void {
    values?.viewableIndexMin.set(groupRange.current.firstIndex);
    values?.viewableIndexMax.set(groupRange.current.lastIndex);
  }

  /** A row that was never laid out is far from the viewport, so it counts as infinitely tall. */
  function sumRowHeights(startIndex: number, endIndex: number): number {
    return entries
      .slice(startIndex, endIndex)
      .reduce((sum, { key }) => sum + (rowHeights.get(key) ?? Infinity), 0);
  }

  return {
    ref: listRef,
    activationDistance: ACTIVATION_DISTANCE,
    animationConfig: ANIMATION_CONFIG,
    // No row comes this near to an edge, so only `startAutoscroll` scrolls.
    autoscrollThreshold: -1,
    onAnimValInit: setValues,
    onDragBegin: entryIndex => {
      const entry = entries[entryIndex];
      if (entry.kind === 'item' && values !== null) {
        const firstIndex = entryIndex - entry.index;
        const lastIndex = firstIndex + entry.itemCount - 1;
        groupRange.current = { firstIndex, lastIndex };
        limitRangeToGroup();
        // The list keeps the translation of an earlier pan that moved no item.
        values.touchTranslate.set(0);
        dragLimits.set({
          firstIndex,
          lastIndex,
          distanceAbove: sumRowHeights(firstIndex, entryIndex),
          distanceBelow: sumRowHeights(entryIndex + 1, lastIndex + 1),
        });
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
        values?.activeIndexAnim.set(-1);
      } else {
        dispatch(moveItem(entries[from].key, to - from));
      }
    },
  };
}
