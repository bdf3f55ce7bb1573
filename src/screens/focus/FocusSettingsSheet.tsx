import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FieldGrid } from '../../components/FieldGrid';
import { InlineMessage } from '../../components/InlineMessage';
import { Sheet } from '../../components/sheet/Sheet';
import { TextField } from '../../components/TextField';
import {
  focusLengthsSchema,
  getLengthRange,
  LENGTH_NAMES,
  LENGTH_PRESETS,
  parseLength,
  type FocusLengthName,
  type FocusLengths,
} from '../../domain/focus/focusLengths';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectFocusLengths,
  selectRunningChain,
} from '../../store/focus/focusSelectors';
import { requirePro } from '../../store/pro/requirePro';
import { changeSettings } from '../../store/settings/settingsThunks';
import { sheetClosed } from '../../store/ui/uiSlice';
import { CalendarNotice } from './CalendarNotice';
import { CalendarSwitchRow } from './CalendarSwitchRow';

function mapLengths<Value>(
  getValue: (name: FocusLengthName) => Value,
): Record<FocusLengthName, Value> {
  const entries = LENGTH_NAMES.map(name => [name, getValue(name)]);
  return Object.fromEntries(entries);
}

function formatLengths(lengths: FocusLengths): Record<FocusLengthName, string> {
  return mapLengths(name => String(lengths[name]));
}

export function FocusSettingsSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const savedLengths = useAppSelector(selectFocusLengths);
  const runningChain = useAppSelector(selectRunningChain);
  const [texts, setTexts] = useState(() => formatLengths(savedLengths));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const values = mapLengths(name => parseLength(name, texts[name]));

  function handleSave(): void {
    const result = focusLengthsSchema.safeParse(values);
    setIsSubmitted(true);
    if (result.success) {
      dispatch(sheetClosed());
      dispatch(requirePro(changeSettings(result.data)));
    }
  }

  function getError(name: FocusLengthName): string | null {
    // An empty field is a normal step of retyping it.
    const isVisible = isSubmitted || texts[name] !== '';
    return values[name] === null && isVisible
      ? t('focus.lengths.invalid', getLengthRange(name))
      : null;
  }

  return (
    <Sheet
      title={t('focus.lengths.title')}
      hasUnsavedChanges={LENGTH_NAMES.some(
        name => values[name] !== savedLengths[name],
      )}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <View
        role="radiogroup"
        aria-label={t('focus.lengths.presets')}
        style={styles.presets}
      >
        {LENGTH_PRESETS.map(preset => (
          <Chip
            key={preset.focusMin}
            role="radio"
            label={t('focus.lengths.value', preset)}
            isSelected={LENGTH_NAMES.every(
              name => values[name] === preset[name],
            )}
            onPress={() => setTexts(formatLengths(preset))}
          />
        ))}
      </View>
      <FieldGrid>
        {LENGTH_NAMES.map(name => (
          <TextField
            key={name}
            label={t(`focus.lengths.${name}`)}
            value={texts[name]}
            error={getError(name)}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={text => setTexts({ ...texts, [name]: text })}
          />
        ))}
      </FieldGrid>
      {runningChain && (
        <InlineMessage tone="info" message={t('focus.lengths.nextChain')} />
      )}
      <Card>
        <CalendarSwitchRow />
      </Card>
      <CalendarNotice />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
