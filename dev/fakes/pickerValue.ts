import type { ComponentProps } from 'react';
import type { TimePickerComponent } from '../../src/components/TimePicker';
import { moment } from '../../src/domain/time/moment';

type PickerProps = ComponentProps<TimePickerComponent>;

/** Returns the picker's value as "14:00", or as "2027-01-13T14:00" in `dateTime` mode. */
export function formatPickerValue({
  value,
  mode,
  timeZone,
}: PickerProps): string {
  return moment
    .tz(value, timeZone)
    .format(mode === 'dateTime' ? 'YYYY-MM-DDTHH:mm' : 'HH:mm');
}

/** Like the system picker, a time of day keeps the date of the current value. */
export function parsePickerValue(
  text: string,
  { value, mode, timeZone }: PickerProps,
): number {
  const date = moment.tz(value, timeZone).format('YYYY-MM-DD');
  return moment
    .tz(mode === 'dateTime' ? text : `${date}T${text}`, timeZone)
    .valueOf();
}
