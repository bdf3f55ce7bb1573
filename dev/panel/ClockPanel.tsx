import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../src/domain/time/durations';
import { moment } from '../../src/domain/time/moment';
import { Checkbox, PanelSection, Select, type PanelProps } from './controls';

const STEPS_MS = {
  '10 s': 10 * SECOND_MS,
  '1 min': MINUTE_MS,
  '15 min': 15 * MINUTE_MS,
  '1 h': HOUR_MS,
  '1 day': DAY_MS,
};
const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Asia/Tokyo',
];

export function ClockPanel({
  preview: {
    services: { clock },
  },
}: PanelProps) {
  const { timeZone, is24Hour } = clock.getTimeFormat();
  return (
    <PanelSection title="Clock">
      <p>
        {moment
          .tz(clock.getNow(), timeZone)
          .format('dddd D MMMM YYYY, HH:mm:ss z')}
      </p>
      {Object.entries(STEPS_MS).map(([label, durationMs]) => (
        <button key={label} onClick={() => clock.advance(durationMs)}>
          +{label}
        </button>
      ))}
      <Select
        label="Time zone"
        value={timeZone}
        options={[...new Set([timeZone, ...TIME_ZONES])]}
        onChange={value => clock.setTimeFormat({ timeZone: value })}
      />
      <Checkbox
        label="24-hour time"
        isChecked={is24Hour}
        onChange={value => clock.setTimeFormat({ is24Hour: value })}
      />
    </PanelSection>
  );
}
