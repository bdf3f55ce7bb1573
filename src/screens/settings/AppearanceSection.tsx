import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { THEME_PREFERENCES } from '../../domain/settings/settingsSchema';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectFaceId } from '../../store/pro/proSelectors';
import { selectDeviceSettings } from '../../store/settings/settingsSelectors';
import { changeDeviceSettings } from '../../store/settings/settingsThunks';
import { sheetOpened } from '../../store/ui/uiSlice';

export function AppearanceSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(
    state => selectDeviceSettings(state).theme,
  );
  const faceId = useAppSelector(selectFaceId);
  return (
    <Section title={t('settings.theme.title')}>
      <SegmentedControl
        label={t('settings.theme.title')}
        values={THEME_PREFERENCES}
        selectedValue={selectedTheme}
        getLabel={theme => t(`settings.theme.${theme}`)}
        onChange={theme => dispatch(changeDeviceSettings({ theme }))}
      />
      <Card>
        <ListRow
          icon="color-palette-outline"
          label={t('faces.title')}
          value={t(`faces.names.${faceId}`)}
          hasDisclosure
          onPress={() => dispatch(sheetOpened({ name: 'faces' }))}
        />
      </Card>
    </Section>
  );
}
