import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { formatAge } from '../../domain/time/formatTime';
import { useTimedSelector } from '../../hooks/useTimedSelector';
import type { RootState } from '../../store/storeTypes';
import {
  selectSyncState,
  selectUnsentCount,
} from '../../store/sync/syncSelectors';
import type { SyncProblem } from '../../sync/createSyncEngine';
import type { ColorName } from '../../theme/colors';

type StatusContent = {
  icon: IconName;
  iconColor: ColorName;
  label: string;
  description: string;
};

const PROBLEM_ICONS: Record<SyncProblem, IconName> = {
  offline: 'cloud-offline-outline',
  signed_out: 'person-circle-outline',
  restricted: 'hand-left-outline',
  quota_exceeded: 'warning-outline',
  unavailable: 'warning-outline',
  different_user: 'people-outline',
  cloud_deleted: 'warning-outline',
};

function selectStatusContent(
  state: RootState,
  now: number,
  t: TFunction,
): StatusContent {
  const { isRunning, problem } = state.sync;
  const { lastSyncedAt, skippedCount } = selectSyncState(state);
  const count = selectUnsentCount(state);
  const progress = [
    lastSyncedAt === null
      ? t('sync.status.neverSynced')
      : t('sync.status.lastSynced', { age: formatAge(lastSyncedAt, now, t) }),
    ...(count > 0 ? [t('sync.status.unsent', { count })] : []),
  ].join(' · ');
  // The advice stays during a run, so the row keeps its height.
  const description = [
    problem !== null && t(`sync.problem.${problem}.description`),
    skippedCount > 0 && t('sync.status.skipped', { count: skippedCount }),
    progress,
  ]
    .filter(Boolean)
    .join('\n');
  if (problem !== null && !isRunning) {
    const label = t(`sync.problem.${problem}.title`);
    const icon = PROBLEM_ICONS[problem];
    return { icon, iconColor: 'warning', label, description };
  }
  if (isRunning || count > 0 || lastSyncedAt === null) {
    const label = t(isRunning ? 'sync.status.syncing' : 'sync.status.waiting');
    return { icon: 'time-outline', iconColor: 'textMuted', label, description };
  }
  if (skippedCount > 0) {
    const label = t('sync.status.partial');
    return {
      icon: 'warning-outline',
      iconColor: 'warning',
      label,
      description,
    };
  }
  const label = t('sync.status.upToDate');
  return { icon: 'checkmark-circle', iconColor: 'success', label, description };
}

export function SyncStatusRow() {
  const { t } = useTranslation();
  const { icon, iconColor, label, description } = useTimedSelector(
    (state, now) => selectStatusContent(state, now, t),
  );
  return (
    <View accessible role="status">
      <ListRow
        icon={icon}
        iconColor={iconColor}
        label={label}
        description={description}
      />
    </View>
  );
}
