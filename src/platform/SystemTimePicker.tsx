import DateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { TimePickerComponent } from '../components/TimePicker';

export function SystemTimePicker({
  label,
  value,
  mode,
  timeZone,
  onChange,
}: ComponentProps<TimePickerComponent>) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      value={new Date(value)}
      mode={mode === 'dateTime' ? 'datetime' : 'time'}
      display={mode === 'wheel' ? 'spinner' : 'compact'}
      timeZoneName={timeZone}
      onValueChange={(_event, date) => onChange(date.getTime())}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
