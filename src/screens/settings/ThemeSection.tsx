import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { THEME_PREFERENCES } from '../../domain/settings/settingsSchema';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectDeviceSettings } from '../../store/settings/settingsSelectors';
import { changeDeviceSettings } from '../../store/settings/settingsThunks';

export function ThemeSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(
    state => selectDeviceSettings(state).theme,
  );
  return (
    <Section title={t('settings.theme.title')}>
      <SegmentedControl
        label={t('settings.theme.title')}
        values={THEME_PREFERENCES}
        selectedValue={selectedTheme}
        getLabel={theme => t(`settings.theme.${theme}`)}
        onChange={theme => dispatch(changeDeviceSettings({ theme }))}
      />
    </Section>
  );
}
