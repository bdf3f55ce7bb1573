import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { InlineMessage } from '../../components/InlineMessage';
import { Sheet } from '../../components/sheet/Sheet';
import { TimePicker } from '../../components/TimePicker';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';
import { formatClockTime, formatDuration } from '../../domain/time/formatTime';
import { getTimeOfDay } from '../../domain/time/timeOfDay';
import {
  resolveStartTime,
  validateStartTime,
} from '../../domain/usageWindow/windowEdits';
import { WINDOW_DURATION_MS } from '../../domain/usageWindow/windowState';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useNow } from '../../hooks/useTimedSelector';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { startCurrentWindow } from '../../store/usageWindow/windowThunks';

const PRESET_OFFSETS_MS = [15 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS];

export function StartSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const now = useNow();
  const timeFormat = useAppSelector(selectTimeFormat);
  // Null means the instant of confirmation.
  const [pickedStart, setPickedStart] = useState<number | null>(null);
  const start = pickedStart ?? now;
  const error = validateStartTime(start, now);

  function handlePickerChange(value: number): void {
    const { timeZone } = timeFormat;
    setPickedStart(
      resolveStartTime(getTimeOfDay(value, timeZone), clock.getNow(), timeZone),
    );
  }

  return (
    <Sheet
      title={t('usageWindow.start.title')}
      footer={
        <Button
          label={t('usageWindow.start.confirm')}
          icon="play"
          isDisabled={error !== null}
          onPress={() => dispatch(startCurrentWindow(pickedStart))}
        />
      }
    >
      <AppText color="textMuted" style={styles.prompt}>
        {t('usageWindow.start.prompt')}
      </AppText>
      <Card>
        <TimePicker
          mode="wheel"
          label={t('usageWindow.start.pickerLabel')}
          value={start}
          onChange={handlePickerChange}
        />
      </Card>
      <View
        role="radiogroup"
        aria-label={t('usageWindow.start.presets')}
        style={styles.presets}
      >
        <Chip
          role="radio"
          label={t('usageWindow.start.now')}
          isSelected={pickedStart === null}
          onPress={() => setPickedStart(null)}
        />
        {PRESET_OFFSETS_MS.map(offsetMs => (
          <Chip
            key={offsetMs}
            role="radio"
            label={t('usageWindow.start.ago', {
              duration: formatDuration(offsetMs, t),
            })}
            isSelected={
              Math.floor((now - start) / MINUTE_MS) * MINUTE_MS === offsetMs
            }
            onPress={() => setPickedStart(now - offsetMs)}
          />
        ))}
      </View>
      {error === null ? (
        <AppText isBold isCentered>
          {t('usageWindow.start.resetsAt', {
            time: formatClockTime(start + WINDOW_DURATION_MS, timeFormat),
          })}
        </AppText>
      ) : (
        <InlineMessage tone="error" message={t(`usageWindow.start.${error}`)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: 4 },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
  },
});
