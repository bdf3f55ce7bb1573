import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AboutSection } from './AboutSection';
import { AlertsSection } from './AlertsSection';
import { ThemeSection } from './ThemeSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <AlertsSection />
      <ThemeSection />
      <AboutSection />
    </Screen>
  );
}
