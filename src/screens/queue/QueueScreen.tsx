import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CircleButton } from '../../components/CircleButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { composeKickoff } from '../../store/queue/kickoffThunks';
import {
  selectQueuedItems,
  selectSelectedItems,
} from '../../store/queue/queueSelectors';
import { toggleSelection } from '../../store/queue/queueThunks';
import { sheetOpened } from '../../store/ui/uiSlice';
import { BUTTON_HEIGHT } from '../../theme/layout';
import { QueueList } from './QueueList';

export function QueueScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEmpty = useAppSelector(
    state => selectQueuedItems(state).length === 0,
  );
  const openForm = () => dispatch(sheetOpened({ name: 'queueItem' }));

  return (
    <Screen
      title={t('common.tabs.Queue')}
      isScrollable={isEmpty}
      leftButton={!isEmpty && <SelectAllButton />}
      rightButton={
        <CircleButton
          icon="archive-outline"
          label={t('queue.sent.title')}
          onPress={() => dispatch(sheetOpened({ name: 'sentItems' }))}
        />
      }
      footer={
        !isEmpty && (
          <View style={styles.toolbar}>
            <View style={styles.compose}>
              <ComposeButton />
            </View>
            <CircleButton
              icon="add"
              label={t('queue.add')}
              size={BUTTON_HEIGHT}
              onPress={openForm}
            />
          </View>
        )
      }
    >
      {isEmpty ? (
        <View style={styles.empty}>
          <EmptyState
            icon="bulb-outline"
            title={t('queue.empty.title')}
            description={t('queue.empty.description')}
          >
            <Button label={t('queue.add')} icon="add" onPress={openForm} />
          </EmptyState>
        </View>
      ) : (
        <QueueList />
      )}
    </Screen>
  );
}

function SelectAllButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectQueuedItems);
  const isAllSelected = useAppSelector(
    state => selectSelectedItems(state).length === items.length,
  );
  return (
    <CircleButton
      icon="checkmark-done-outline"
      label={t(isAllSelected ? 'queue.deselectAll' : 'queue.selectAll')}
      isPrimary={isAllSelected}
      onPress={() => dispatch(toggleSelection(items))}
    />
  );
}

function ComposeButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => selectSelectedItems(state).length);
  return (
    <Button
      label={
        count === 0 ? t('queue.composeNone') : t('queue.compose', { count })
      }
      icon="copy-outline"
      isDisabled={count === 0}
      onPress={() => dispatch(composeKickoff())}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, maxWidth: 330, alignSelf: 'center' },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  compose: { flex: 1 },
});
