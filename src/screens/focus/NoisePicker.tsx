import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { NOISES } from '../../domain/settings/settingsSchema';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { chooseNoise } from '../../store/focus/focusThunks';
import { selectSettings } from '../../store/settings/settingsSelectors';

export function NoisePicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedNoise = useAppSelector(state => selectSettings(state).noise);
  return (
    <View
      role="radiogroup"
      aria-label={t('focus.noise.title')}
      style={styles.picker}
    >
      <Icon name="headset-outline" color="textMuted" />
      {NOISES.map(noise => (
        <Chip
          key={noise}
          role="radio"
          label={t(`focus.noise.${noise}`)}
          isSelected={noise === selectedNoise}
          onPress={() => dispatch(chooseNoise(noise))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
  },
});
