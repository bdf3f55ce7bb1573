import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { TimePicker } from '../../components/TimePicker';
import { DAY_MS, HOUR_MS } from '../../domain/time/durations';
import {
  findNearestOccurrence,
  getTimeOfDay,
} from '../../domain/time/timeOfDay';
import {
  resolveStartTime,
  validateEndTime,
} from '../../domain/usageWindow/windowEdits';
import { WINDOW_DURATION_MS } from '../../domain/usageWindow/windowState';
import { validateWeekReset } from '../../domain/weeklyLimit/weekEdits';
import { useAppSelector } from '../../hooks/useStore';
import { useNow } from '../../hooks/useTimedSelector';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { FieldRow } from './FieldRow';

type ResetFieldProps = {
  /** The stored reset, shown until the user picks one. */
  storedValue: number | null;
  pickedValue: number | undefined;
  onChange: (value: number) => void;
};

type FieldProps = ResetFieldProps & {
  /** The picker's spoken label. */
  label: string;
  /** The label of the button that stands in for the picker while there is no value. */
  addLabel: string;
  mode: 'compact' | 'dateTime';
  /** That button picks the last whole hour within this time from now. */
  defaultLeadMs: number;
  error: string | null;
};

function ResetField({
  label,
  addLabel,
  mode,
  defaultLeadMs,
  error,
  storedValue,
  pickedValue,
  onChange,
}: FieldProps) {
  const { t } = useTranslation();
  const now = useNow();
  const value = pickedValue ?? storedValue;
  const defaultValue = Math.floor((now + defaultLeadMs) / HOUR_MS) * HOUR_MS;
  return (
    <FieldRow label={t('usageWindow.edit.resets')} error={error}>
      {value === null ? (
        <Chip label={addLabel} onPress={() => onChange(defaultValue)} />
      ) : (
        <TimePicker
          mode={mode}
          label={label}
          value={value}
          onChange={onChange}
        />
      )}
    </FieldRow>
  );
}

export function WindowResetField({ onChange, ...values }: ResetFieldProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { timeZone } = useAppSelector(selectTimeFormat);
  const error =
    values.pickedValue === undefined
      ? null
      : validateEndTime(values.pickedValue, now);

  function handleChange(value: number): void {
    const time = getTimeOfDay(value, timeZone);
    onChange(
      findNearestOccurrence(time, now + WINDOW_DURATION_MS / 2, timeZone),
    );
  }

  return (
    <ResetField
      {...values}
      label={t('usageWindow.edit.resetTime')}
      addLabel={t('usageWindow.edit.setTime')}
      mode="compact"
      defaultLeadMs={WINDOW_DURATION_MS}
      error={error && t(`usageWindow.edit.${error}`)}
      onChange={handleChange}
    />
  );
}

/** The window's start, which is always 5 hours before `end`. `onChange` receives the new end. */
export function WindowStartField({
  end,
  onChange,
}: {
  end: number;
  onChange: (end: number) => void;
}) {
  const { t } = useTranslation();
  const now = useNow();
  const { timeZone } = useAppSelector(selectTimeFormat);

  function handleChange(value: number): void {
    const start = resolveStartTime(
      getTimeOfDay(value, timeZone),
      now,
      timeZone,
    );
    onChange(start + WINDOW_DURATION_MS);
  }

  return (
    <FieldRow label={t('usageWindow.edit.started')} error={null}>
      <TimePicker
        mode="compact"
        label={t('usageWindow.edit.startTime')}
        value={end - WINDOW_DURATION_MS}
        onChange={handleChange}
      />
    </FieldRow>
  );
}

export function WeekResetField(props: ResetFieldProps) {
  const { t } = useTranslation();
  const now = useNow();
  const error =
    props.pickedValue === undefined
      ? null
      : validateWeekReset(props.pickedValue, now);
  return (
    <ResetField
      {...props}
      label={t('week.edit.resetTime')}
      addLabel={t('week.edit.setDay')}
      mode="dateTime"
      defaultLeadMs={DAY_MS}
      error={error && t(`week.edit.${error}`)}
    />
  );
}
