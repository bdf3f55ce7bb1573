import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AboutSection } from './AboutSection';
import { AlertsSection } from './AlertsSection';
import { AppearanceSection } from './AppearanceSection';
import { CompanionSection } from './CompanionSection';
import { FocusSection } from './FocusSection';
import { GlanceSection } from './GlanceSection';
import { ProSection } from './ProSection';
import { SyncSection } from './SyncSection';
import { UsageSection } from './UsageSection';

/** The settings that everyone has come first, then those that need Pro. */
export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <ProSection />
      <AlertsSection />
      <AppearanceSection />
      <GlanceSection />
      <UsageSection />
      <FocusSection />
      <SyncSection />
      <CompanionSection />
      <AboutSection />
    </Screen>
  );
}
