import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { QueueGroup } from '../../domain/queue/queueGroups';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUncheckedCount } from '../../store/queue/queueSelectors';
import { toggleSelection } from '../../store/queue/queueThunks';
import { GUTTER, MIN_TOUCH_SIZE } from '../../theme/layout';

/** A group's title and unchecked count. It is the checkbox of the whole group. */
export function QueueGroupHeader({ group }: { group: QueueGroup }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useResponsiveLayout();
  const uncheckedCount = useAppSelector(state =>
    selectUncheckedCount(state, group.items),
  );
  const title = group.project ?? t('queue.general');
  const location = [group.repoPath, group.branch].filter(Boolean).join(' · ');
  const status =
    uncheckedCount === 0
      ? t('queue.allChecked')
      : t('queue.unchecked', { count: uncheckedCount });
  const isMixed = uncheckedCount > 0 && uncheckedCount < group.items.length;

  return (
    <Pressable
      role="checkbox"
      aria-checked={isMixed ? 'mixed' : uncheckedCount === 0}
      aria-label={[title, location, status].filter(Boolean).join(', ')}
      onPress={() => dispatch(toggleSelection(group.items))}
      style={({ pressed }) => [
        styles.header,
        !isLargeText && styles.row,
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.titles}>
        <AppText variant="section" color="textSecondary" numberOfLines={2}>
          {title}
        </AppText>
        {location !== '' && (
          <View style={styles.inline}>
            <Icon name="git-branch-outline" size={13} color="textMuted" />
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={isLargeText ? 2 : 1}
              ellipsizeMode="head"
              style={styles.location}
            >
              {location}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.inline}>
        <AppText variant="caption" color="textMuted" isTabular>
          {status}
        </AppText>
        <Icon
          name="checkmark-done-outline"
          size={16}
          color={uncheckedCount === 0 ? 'text' : 'textMuted'}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    columnGap: 12,
    paddingHorizontal: GUTTER + 4,
    paddingTop: 14,
    paddingBottom: 8,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  pressed: { opacity: 0.5 },
  titles: { flexShrink: 1, gap: 2 },
  location: { minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
