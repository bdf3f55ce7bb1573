import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { changeSettings } from '../../store/settings/settingsThunks';
import { PlanResetRow } from '../planReset/PlanResetRow';
import { PricesRow } from './PricesRow';

export function UsageSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <Section
      title={t('settings.usage.title')}
      footnote={t('week.settings.footnote')}
    >
      <Card>
        <PlanResetRow />
        <PricesRow />
        <SwitchRow
          icon="briefcase-outline"
          label={t('week.settings.workdays')}
          description={t('week.settings.workdaysDescription')}
          isOn={settings.isPaceOnWorkdays}
          onChange={isPaceOnWorkdays =>
            dispatch(changeSettings({ isPaceOnWorkdays }))
          }
        />
      </Card>
    </Section>
  );
}
