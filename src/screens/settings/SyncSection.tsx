import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../store/pro/proSlice';
import { selectDeviceSettings } from '../../store/settings/settingsSelectors';
import {
  selectIsSyncEnabled,
  selectSyncState,
} from '../../store/sync/syncSelectors';
import {
  syncRequested,
  syncRestartRequested,
} from '../../store/sync/syncSlice';
import { setSyncOn } from '../../store/sync/syncThunks';
import { isSyncPaused } from '../../sync/createSyncEngine';
import { DeleteCloudDataRow } from './DeleteCloudDataRow';
import { ProSwitchRow } from './ProSwitchRow';
import { SyncStatusRow } from './SyncStatusRow';

export function SyncSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const isOn = useAppSelector(state => selectDeviceSettings(state).syncOn);
  const isEnabled = useAppSelector(selectIsSyncEnabled);
  const problem = useAppSelector(state => state.sync.problem);
  const { userId } = useAppSelector(selectSyncState);
  const isPaused = isSyncPaused(problem);
  // Without Pro, sync that was left on can still be turned off.
  const ToggleRow = isPro || isOn ? SwitchRow : ProSwitchRow;

  return (
    <Section title={t('sync.title')} footnote={t('sync.footnote')}>
      <Card>
        <ToggleRow
          icon="cloud-outline"
          label={t('sync.toggle')}
          description={t(
            isOn && !isPro ? 'sync.pausedWithoutPro' : 'sync.toggleDescription',
          )}
          isOn={isOn}
          onChange={syncOn => dispatch(setSyncOn(syncOn))}
        />
        {isEnabled && <SyncStatusRow />}
        {isEnabled && !isPaused && (
          <ListRow
            icon="sync-outline"
            label={t('sync.syncNow')}
            onPress={() => dispatch(syncRequested())}
          />
        )}
        {isEnabled && isPaused && (
          <ListRow
            icon="cloud-upload-outline"
            label={t(`sync.restart.${problem}`)}
            onPress={() => dispatch(syncRestartRequested())}
          />
        )}
        {userId !== null && !isPaused && <DeleteCloudDataRow />}
      </Card>
    </Section>
  );
}
