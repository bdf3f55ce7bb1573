import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useAppSelector } from '../hooks/useStore';
import { selectTimeFormat } from '../store/environment/environmentSlice';

export type TimePickerProps = {
  label: string;
  /** The instant shown, in epoch milliseconds. */
  value: number;
  /** `wheel` and `compact` pick a time of day; `dateTime` also picks the date. */
  mode: 'wheel' | 'compact' | 'dateTime';
  onChange: (value: number) => void;
};

export type TimePickerComponent = ComponentType<
  TimePickerProps & { timeZone: string }
>;

export const TimePickerContext = createContext<TimePickerComponent | null>(
  null,
);

/** The picker that the entry point supplied, in the device's time zone. */
export function TimePicker(props: TimePickerProps) {
  const Picker = useRequiredContext(TimePickerContext, 'TimePickerContext');
  const { timeZone } = useAppSelector(selectTimeFormat);
  return <Picker {...props} timeZone={timeZone} />;
}
