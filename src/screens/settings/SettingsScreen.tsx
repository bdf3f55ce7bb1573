import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AboutSection } from './AboutSection';
import { AlertsSection } from './AlertsSection';
import { AnalyticsSection } from './AnalyticsSection';
import { CompanionSection } from './CompanionSection';
import { FocusSection } from './FocusSection';
import { GlanceSection } from './GlanceSection';
import { ProSection } from './ProSection';
import { SyncSection } from './SyncSection';
import { ThemeSection } from './ThemeSection';
import { WeekSection } from './WeekSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <ProSection />
      <AlertsSection />
      <WeekSection />
      <GlanceSection />
      <FocusSection />
      <AnalyticsSection />
      <SyncSection />
      <CompanionSection />
      <ThemeSection />
      <AboutSection />
    </Screen>
  );
}
