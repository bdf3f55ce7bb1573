import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { groupQueueItems } from '../../domain/queue/queueGroups';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTimedSelector } from '../../hooks/useTimedSelector';
import { copyKickoffAndStart } from '../../store/queue/kickoffThunks';
import {
  selectKickoffItems,
  selectQueuedItems,
} from '../../store/queue/queueSelectors';
import { selectRunningWindow } from '../../store/usageWindow/windowSelectors';
import { GUTTER } from '../../theme/layout';

/** Offers the kickoff and the start as one tap, while ideas are queued and no window runs. */
export function KickoffCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const total = useAppSelector(state => selectQueuedItems(state).length);
  // A timed selector pauses while Home is hidden, so a tick in the Queue tab renders nothing here.
  const items = useTimedSelector((state, now) =>
    selectRunningWindow(state, now) === null ? selectKickoffItems(state) : [],
  );
  const count = items.length;
  if (count === 0) {
    return null;
  }
  const projectNames = new Set(
    groupQueueItems(items).map(group => group.project ?? t('queue.general')),
  );

  return (
    <Card>
      <View style={styles.content}>
        <View accessible style={styles.summary}>
          <AppText isBold>
            {count < total
              ? t('queue.card.ticked', { count, total })
              : t('queue.card.all', { count })}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {[...projectNames].join(' · ')}
          </AppText>
        </View>
        <Button
          label={t('queue.card.action')}
          icon="copy-outline"
          onPress={() => dispatch(copyKickoffAndStart())}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: GUTTER },
  summary: { gap: 2 },
});
