import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectDeviceSettings } from '../../store/settings/settingsSelectors';
import {
  changeDeviceSettings,
  openSystemSettings,
} from '../../store/settings/settingsThunks';

export function GlanceSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(
    state => selectDeviceSettings(state).liveActivitiesOn,
  );
  const isEnabled = useAppSelector(state => state.glance.areActivitiesEnabled);
  return (
    <Section title={t('glance.settings.title')}>
      <Card>
        {isEnabled ? (
          <SwitchRow
            icon="pulse-outline"
            label={t('glance.settings.liveActivities')}
            description={t('glance.settings.liveActivitiesDescription')}
            isOn={isOn}
            onChange={liveActivitiesOn =>
              dispatch(changeDeviceSettings({ liveActivitiesOn }))
            }
          />
        ) : (
          <ListRow
            icon="pulse-outline"
            label={t('glance.settings.liveActivities')}
            description={t('glance.settings.liveActivitiesDenied')}
            hasDisclosure
            onPress={() => dispatch(openSystemSettings())}
          />
        )}
        <ListRow
          icon="grid-outline"
          label={t('glance.settings.widgets')}
          description={t('glance.settings.widgetsDescription')}
        />
        <ListRow
          icon="mic-outline"
          label={t('glance.settings.shortcuts')}
          description={t('glance.settings.shortcutsDescription')}
        />
      </Card>
    </Section>
  );
}
