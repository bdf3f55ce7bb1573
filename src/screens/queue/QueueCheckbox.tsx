import { StyleSheet, type AccessibilityProps } from 'react-native';
import { SelectionIcon } from '../../components/SelectionIcon';
import { SpringPressable } from '../../components/SpringPressable';
import type { QueueItem } from '../../domain/queue/queueItemSchema';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsItemSelected } from '../../store/queue/queueSelectors';
import { toggleSelection } from '../../store/queue/queueThunks';

type QueueCheckboxProps = AccessibilityProps & { item: QueueItem };

export function QueueCheckbox({
  item,
  ...accessibilityProps
}: QueueCheckboxProps) {
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(state =>
    selectIsItemSelected(state, item.id),
  );
  return (
    <SpringPressable
      {...accessibilityProps}
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => dispatch(toggleSelection([item]))}
      style={styles.checkbox}
    >
      <SelectionIcon isSelected={isSelected} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  checkbox: { paddingLeft: 14, paddingRight: 12, justifyContent: 'center' },
});
