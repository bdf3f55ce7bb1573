import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

/** The list's animated values, as `onAnimValInit` supplies them. */
export type DragValues = Parameters<
  Required<DraggableFlatListProps<unknown>>['onAnimValInit']
>[0];

/** The entry indexes of a group's first and last item. */
export type GroupRange = { firstIndex: number; lastIndex: number };

const EDGE_DISTANCE = 24;
const DISTANCE_PER_FRAME = 8;

/** Returns -1 or 1 while the dragged row is held at the top or bottom edge and its group continues there, otherwise 0. */
function getScrollDirection(values: DragValues, range: GroupRange): number {
  const rowTop = values.hoverOffset.value - values.scrollOffset.value;
  const rowBottom = rowTop + values.activeCellSize.value;
  const translation = values.touchTranslate.value;
  const dropIndex = values.spacerIndexAnim.value;
  if (translation < 0 && rowTop < EDGE_DISTANCE) {
    return dropIndex > range.firstIndex ? -1 : 0;
  }
  if (
    translation > 0 &&
    rowBottom > values.containerSize.value - EDGE_DISTANCE
  ) {
    return dropIndex < range.lastIndex ? 1 : 0;
  }
  return 0;
}

/**
 * Scrolls during a drag, until the returned function is called. The list's own
 * autoscroll passes the group's ends, and jumps when a drag begins after a scroll.
 */
export function startAutoscroll(
  values: DragValues,
  range: GroupRange,
  scrollToOffset: (offset: number) => void,
): () => void {
  let frameId = requestAnimationFrame(handleFrame);

  function handleFrame(): void {
    const direction = getScrollDirection(values, range);
    if (direction !== 0) {
      scrollToOffset(
        values.scrollOffset.value + direction * DISTANCE_PER_FRAME,
      );
    }
    frameId = requestAnimationFrame(handleFrame);
  }

  return () => cancelAnimationFrame(frameId);
}
