import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  View,
  type AccessibilityProps,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { QueueItem } from '../../domain/queue/queueItemSchema';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteItem, moveItem } from '../../store/queue/queueThunks';
import { sheetOpened } from '../../store/ui/uiSlice';
import { BUTTON_HEIGHT } from '../../theme/layout';
import { CardSegment } from '../../components/CardSegment';
import { QueueCheckbox } from './QueueCheckbox';
import { SwipeToDelete } from './SwipeToDelete';

const HANDLE_WIDTH = 48;
const MAX_LINE_COUNT = 5;

type RowAction = 'moveUp' | 'moveDown' | 'delete';

type QueueRowProps = {
  item: QueueItem;
  isFirst: boolean;
  isLast: boolean;
  isDragged: boolean;
  onDragStart: () => void;
};

export const QueueRow = memo(function QueueRowContent({
  item,
  isFirst,
  isLast,
  isDragged,
  onDragStart,
}: QueueRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const handleDelete = useCallback(
    () => dispatch(deleteItem(item.id)),
    [dispatch, item.id],
  );
  const isMovable = !(isFirst && isLast);

  const actionHandlers: Record<RowAction, () => void> = {
    moveUp: () => dispatch(moveItem(item.id, -1)),
    moveDown: () => dispatch(moveItem(item.id, 1)),
    delete: handleDelete,
  };
  const actionNames: RowAction[] = [
    ...(isFirst ? [] : ['moveUp' as const]),
    ...(isLast ? [] : ['moveDown' as const]),
    'delete',
  ];
  const accessibilityProps: AccessibilityProps = {
    'aria-label': item.text,
    accessibilityActions: actionNames.map(name => ({
      name,
      label: t(`queue.actions.${name}`),
    })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actionHandlers[nativeEvent.actionName as RowAction](),
  };

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} isLifted={isDragged}>
      <SwipeToDelete
        excludedWidth={isMovable ? HANDLE_WIDTH : 0}
        onDelete={handleDelete}
        renderContent={isSwiping => (
          <View style={styles.row}>
            <QueueCheckbox {...accessibilityProps} item={item} />
            <Pressable
              {...accessibilityProps}
              role="button"
              accessibilityHint={t('queue.editHint')}
              disabled={isSwiping}
              onPress={() =>
                dispatch(sheetOpened({ name: 'queueItem', itemId: item.id }))
              }
              style={({ pressed }) => [
                styles.text,
                !isMovable && styles.textWithoutHandle,
                pressed && styles.pressed,
              ]}
            >
              <AppText numberOfLines={MAX_LINE_COUNT}>{item.text}</AppText>
            </Pressable>
            {isMovable && (
              <View
                aria-hidden
                testID={`drag-handle-${item.id}`}
                onStartShouldSetResponder={() => true}
                onResponderGrant={onDragStart}
                style={styles.handle}
              >
                <Icon name="reorder-two-outline" color="textMuted" />
              </View>
            )}
          </View>
        )}
      />
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: BUTTON_HEIGHT, flexDirection: 'row' },
  text: { flex: 1, justifyContent: 'center', paddingVertical: 15 },
  textWithoutHandle: { paddingRight: 16 },
  pressed: { opacity: 0.5 },
  handle: {
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
