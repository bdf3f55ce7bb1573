import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useServices } from '../../hooks/useServices';

export function AboutSection() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Section
      title={t('settings.about.title')}
      footnote={t('settings.about.independence')}
    >
      <Card>
        <ListRow
          icon="shield-checkmark-outline"
          label={t('settings.about.privacy')}
          description={t('settings.about.privacyDescription')}
        />
        <ListRow
          icon="information-circle-outline"
          label={t('settings.about.version')}
          value={appVersion}
        />
      </Card>
    </Section>
  );
}
