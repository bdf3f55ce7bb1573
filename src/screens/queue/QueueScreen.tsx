import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CircleButton } from '../../components/CircleButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { composeKickoff } from '../../store/queue/kickoffThunks';
import {
  selectQueuedItems,
  selectSelectedItems,
} from '../../store/queue/queueSelectors';
import { toggleSelection } from '../../store/queue/queueThunks';
import { sheetOpened } from '../../store/ui/uiSlice';
import type { Colors } from '../../theme/colors';
import { BUTTON_HEIGHT, GUTTER } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { QueueList } from './QueueList';

const TOOLBAR_GAP = 12;

export function QueueScreen() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { tabBarTop } = useResponsiveLayout();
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
        <>
          <QueueList />
          <View
            style={[styles.toolbar, { paddingBottom: tabBarTop + TOOLBAR_GAP }]}
          >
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
        </>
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

function createStyles(colors: Colors) {
  return StyleSheet.create({
    empty: { flexGrow: 1, maxWidth: 330, alignSelf: 'center' },
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: TOOLBAR_GAP,
      paddingHorizontal: GUTTER,
      backgroundColor: colors.background,
      // Fades the list out above the buttons.
      boxShadow: `0 -10px 12px 2px ${colors.background}`,
    },
    compose: { flex: 1 },
  });
}
