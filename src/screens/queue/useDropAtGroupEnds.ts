import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { DragValues, GroupRange } from './dragAutoscroll';

/** A dragged row's group, with the distances from the row to the group's top and bottom. */
export type DragLimits = GroupRange & {
  distanceAbove: number;
  distanceBelow: number;
};

/**
 * Moves the drop position to the group's end while the dragged row is beyond it. The list
 * moves that position only to a row under the dragged one, and a fast drag skips rows.
 * Returns the limits, which the caller sets when a drag begins.
 */
export function useDropAtGroupEnds(
  values: DragValues | null,
): SharedValue<DragLimits | null> {
  const limits = useSharedValue<DragLimits | null>(null);
  const translation = values?.hoverAnim;
  const dropIndex = values?.spacerIndexAnim;
  useAnimatedReaction(
    () => translation?.value ?? 0,
    distance => {
      const group = limits.get();
      if (group === null) {
        return;
      }
      if (distance > group.distanceBelow) {
        dropIndex?.set(group.lastIndex);
      } else if (distance < -group.distanceAbove) {
        dropIndex?.set(group.firstIndex);
      }
    },
  );
  return limits;
}
