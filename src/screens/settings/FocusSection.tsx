import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { CalendarNotice } from '../focus/CalendarNotice';
import { CalendarSwitchRow } from '../focus/CalendarSwitchRow';
import { LengthsRow } from '../focus/LengthsRow';

export function FocusSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('common.tabs.Focus')}>
      <Card>
        <LengthsRow />
        <CalendarSwitchRow />
      </Card>
      <CalendarNotice />
    </Section>
  );
}
