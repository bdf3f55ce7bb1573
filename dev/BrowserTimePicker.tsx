import type { ComponentProps } from 'react';
import type { TimePickerComponent } from '../src/components/TimePicker';
import { useColors } from '../src/theme/ThemeContext';
import { formatPickerValue, parsePickerValue } from './fakes/pickerValue';

/** The browser's own time input, in place of the system picker. */
export function BrowserTimePicker(props: ComponentProps<TimePickerComponent>) {
  const colors = useColors();
  return (
    <input
      aria-label={props.label}
      type={props.mode === 'dateTime' ? 'datetime-local' : 'time'}
      className={`time-picker ${props.mode}`}
      style={{ color: colors.text, background: colors.surfaceMuted }}
      value={formatPickerValue(props)}
      onChange={({ target }) =>
        target.value !== '' &&
        props.onChange(parsePickerValue(target.value, props))
      }
    />
  );
}
