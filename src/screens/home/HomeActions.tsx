import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectQueuedItems } from '../../store/queue/queueSelectors';
import { openTab } from '../../store/ui/openTab';
import { sheetOpened } from '../../store/ui/uiSlice';
import { openStartSheet } from '../../store/usageWindow/windowThunks';
import { ActionTile } from './ActionTile';

export function HomeActions({ hasStart }: { hasStart: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useResponsiveLayout();
  const queuedCount = useAppSelector(state => selectQueuedItems(state).length);
  return (
    <View style={[styles.tiles, !isLargeText && styles.horizontal]}>
      {hasStart && (
        <ActionTile
          icon="play-outline"
          label={t('home.start')}
          onPress={() => dispatch(openStartSheet())}
        />
      )}
      <ActionTile
        icon="clipboard-outline"
        label={t('home.pasteUsage')}
        onPress={() => dispatch(sheetOpened({ name: 'pasteUsage' }))}
      />
      <ActionTile
        icon="list-outline"
        label={
          queuedCount === 0
            ? t('common.tabs.Queue')
            : t('home.queueWithCount', { count: queuedCount })
        }
        onPress={() => dispatch(openTab('Queue'))}
      />
      <ActionTile
        icon="timer-outline"
        label={t('common.tabs.Focus')}
        onPress={() => dispatch(openTab('Focus'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 7 },
  horizontal: { flexDirection: 'row' },
});
