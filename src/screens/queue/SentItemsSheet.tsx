import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/sheet/Sheet';
import { composeKickoffText } from '../../domain/queue/composeKickoffText';
import type { SentBatch } from '../../domain/queue/sentBatches';
import { formatAge } from '../../domain/time/formatTime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTimedSelector } from '../../hooks/useTimedSelector';
import { copyKickoffAgain } from '../../store/queue/kickoffThunks';
import { selectSentBatches } from '../../store/queue/queueSelectors';
import { deleteItem, requeueItems } from '../../store/queue/queueThunks';
import { GUTTER, MIN_TOUCH_SIZE } from '../../theme/layout';
import { CardSegment } from '../../components/CardSegment';
import {
  buildListEntries,
  getEntryKey,
  type ItemEntry,
  type ListEntry,
} from './listEntries';
import { TextButton } from './TextButton';

export function SentItemsSheet() {
  const { t } = useTranslation();
  const batches = useAppSelector(selectSentBatches);
  const entries = useMemo(
    () => buildListEntries(batches, batch => String(batch.sentAt)),
    [batches],
  );
  return (
    <Sheet title={t('queue.sent.title')}>
      <BottomSheetFlatList
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon="archive-outline"
            title={t('queue.sent.emptyTitle')}
            description={t('queue.sent.emptyDescription')}
          />
        }
      />
    </Sheet>
  );
}

function renderEntry({
  item: entry,
}: ListRenderItemInfo<ListEntry<SentBatch>>): ReactElement {
  return entry.kind === 'header' ? (
    <SentBatchHeader batch={entry.section} />
  ) : (
    <SentRow entry={entry} />
  );
}

function SentBatchHeader({ batch: { sentAt, items } }: { batch: SentBatch }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const age = useTimedSelector((_state, now) => formatAge(sentAt, now, t));
  return (
    <View style={[styles.actions, styles.header]}>
      <AppText
        variant="section"
        color="textSecondary"
        role="heading"
        style={styles.title}
      >
        {t('queue.sent.age', { age })}
      </AppText>
      {items.length > 1 && (
        <View style={styles.actions}>
          <TextButton
            label={t('queue.actions.copyAll')}
            onPress={() =>
              dispatch(copyKickoffAgain(composeKickoffText(items, t)))
            }
          />
          <TextButton
            label={t('queue.actions.requeueAll')}
            onPress={() => dispatch(requeueItems(items))}
          />
        </View>
      )}
    </View>
  );
}

function SentRow({ entry: { item, index, itemCount } }: { entry: ItemEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <CardSegment isFirst={index === 0} isLast={index === itemCount - 1}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <AppText numberOfLines={5}>{item.text}</AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {[item.project ?? t('queue.general'), item.branch]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        <View style={styles.actions}>
          <TextButton
            label={t('queue.actions.copyAgain')}
            icon="copy-outline"
            onPress={() =>
              dispatch(copyKickoffAgain(composeKickoffText([item], t)))
            }
          />
          <TextButton
            label={t('queue.actions.requeue')}
            icon="arrow-undo-outline"
            onPress={() => dispatch(requeueItems([item]))}
          />
          <TextButton
            label={t('queue.actions.delete')}
            icon="trash-outline"
            onPress={() => dispatch(deleteItem(item.id))}
          />
        </View>
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: GUTTER },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    marginTop: 6,
    paddingHorizontal: GUTTER + 4,
  },
  title: { flexGrow: 1 },
  row: { paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 2 },
  texts: { gap: 3 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 20,
  },
});
