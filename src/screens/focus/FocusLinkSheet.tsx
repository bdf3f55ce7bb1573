import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { SelectionIcon } from '../../components/SelectionIcon';
import { Sheet } from '../../components/sheet/Sheet';
import { getQueuedItems } from '../../domain/queue/queuedItems';
import type { QueueItem } from '../../domain/queue/queueItemSchema';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectLinkedItem } from '../../store/focus/focusSelectors';
import { linkQueueItem } from '../../store/focus/focusThunks';
import { openTab } from '../../store/ui/openTab';
import { sheetClosed } from '../../store/ui/uiSlice';
import type { Colors } from '../../theme/colors';
import { BUTTON_HEIGHT, GUTTER } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';

export function FocusLinkSheet() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const queueItems = useAppSelector(state => state.tables.queueItems);
  const items = useMemo(() => getQueuedItems(queueItems), [queueItems]);
  // An item that was sent while linked can still be unlinked.
  const [wasLinked] = useState(useAppSelector(selectLinkedItem) !== null);

  function handleOpenQueue(): void {
    dispatch(sheetClosed());
    dispatch(openTab('Queue'));
  }

  if (items.length === 0 && !wasLinked) {
    return (
      <Sheet
        title={t('focus.link.title')}
        footer={
          <Button label={t('focus.link.openQueue')} onPress={handleOpenQueue} />
        }
      >
        <EmptyState
          icon="link-outline"
          title={t('focus.link.emptyTitle')}
          description={t('focus.link.emptyDescription')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('focus.link.title')}>
      <BottomSheetFlatList
        data={[null, ...items]}
        keyExtractor={(item: QueueItem | null) => item?.id ?? 'none'}
        renderItem={({ item, index }: ListRenderItemInfo<QueueItem | null>) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length}>
            <LinkOption item={item} />
          </CardSegment>
        )}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

/** A null `item` is the option that removes the link. */
function LinkOption({ item }: { item: QueueItem | null }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(state => selectLinkedItem(state) === item);
  const label = item?.text ?? t('focus.link.none');

  function handlePress(): void {
    dispatch(sheetClosed());
    dispatch(linkQueueItem(item?.id ?? null));
  }

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={({ pressed }) => [styles.option, pressed && styles.pressed]}
    >
      <SelectionIcon isSelected={isSelected} />
      <View style={styles.labels}>
        <AppText numberOfLines={3}>{label}</AppText>
        {item?.project ? (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {item.project}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    list: { paddingTop: 4, paddingBottom: GUTTER },
    option: {
      minHeight: BUTTON_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: GUTTER,
      paddingVertical: 12,
    },
    pressed: { backgroundColor: colors.surfaceMuted },
    labels: { flex: 1, gap: 2 },
  });
}
