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
  const rowTop = values.hoverOffset.get() - values.scrollOffset.get();
  const rowBottom = rowTop + values.activeCellSize.get();
  const translation = values.touchTranslate.get();
  const dropIndex = values.spacerIndexAnim.get();
  if (translation < 0 && rowTop < EDGE_DISTANCE) {
    return dropIndex > range.firstIndex ? -1 : 0;
  }
  if (
    translation > 0 &&
    rowBottom > values.containerSize.get() - EDGE_DISTANCE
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
        values.scrollOffset.get() + direction * DISTANCE_PER_FRAME,
      );
    }
    // The list resets `activeIndexAnim` when a change of its data cancels the drag.
    if (values.activeIndexAnim.get() >= 0) {
      frameId = requestAnimationFrame(handleFrame);
    }
  }

  return () => cancelAnimationFrame(frameId);
}
