import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { openSystemSettings } from '../store/settings/settingsThunks';
import { Banner } from './Banner';

export function NotificationsDeniedBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDenied = useAppSelector(
    state => state.alerts.permission === 'denied',
  );
  if (!isDenied) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t('alerts.denied.message')}
      action={{
        label: t('alerts.denied.action'),
        onPress: () => dispatch(openSystemSettings()),
      }}
    />
  );
}
