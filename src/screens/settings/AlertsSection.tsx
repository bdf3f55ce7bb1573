import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NotificationsDeniedBanner } from '../../components/NotificationsDeniedBanner';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { sendTestAlert } from '../../store/alerts/alertThunks';
import { requirePro } from '../../store/pro/requirePro';
import { selectDeviceSettings } from '../../store/settings/settingsSelectors';
import { changeDeviceSettings } from '../../store/settings/settingsThunks';
import { ProSwitchRow } from './ProSwitchRow';

export function AlertsSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectDeviceSettings);
  return (
    <Section title={t('settings.alerts.title')}>
      <NotificationsDeniedBanner />
      <Card>
        <SwitchRow
          icon="time-outline"
          label={t('settings.alerts.headsUp')}
          isOn={settings.headsUp}
          onChange={headsUp => dispatch(changeDeviceSettings({ headsUp }))}
        />
        <SwitchRow
          icon="notifications-outline"
          label={t('settings.alerts.resetAlert')}
          description={t('settings.alerts.resetAlertDescription')}
          isOn={settings.resetAlert}
          onChange={resetAlert =>
            dispatch(changeDeviceSettings({ resetAlert }))
          }
        />
        <SwitchRow
          icon="calendar-clear-outline"
          label={t('settings.alerts.weeklyAlert')}
          isOn={settings.weeklyAlert}
          onChange={weeklyAlert =>
            dispatch(changeDeviceSettings({ weeklyAlert }))
          }
        />
        <ProSwitchRow
          icon="flame-outline"
          label={t('settings.alerts.burnAlert')}
          description={t('settings.alerts.burnAlertDescription')}
          isOn={settings.burnAlert}
          onChange={burnAlert =>
            dispatch(requirePro(changeDeviceSettings({ burnAlert })))
          }
        />
        <ListRow
          icon="paper-plane-outline"
          label={t('settings.alerts.sendTest')}
          onPress={() => dispatch(sendTestAlert())}
        />
      </Card>
    </Section>
  );
}
