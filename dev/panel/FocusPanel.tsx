import brown from '../../ios/Batnap/Modules/Noise/brown.wav';
import cafe from '../../ios/Batnap/Modules/Noise/cafe.wav';
import rain from '../../ios/Batnap/Modules/Noise/rain.wav';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { formatClockTime } from '../../src/domain/time/formatTime';
import { Checkbox, PanelSection, Select, type PanelProps } from './controls';

const LOOP_URLS = { brown, cafe, rain };
const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

export function FocusPanel({ preview: { services } }: PanelProps) {
  const { appLifecycle, calendar, clock, noisePlayer } = services;
  const { permission, isFailing, busyBlocks } = calendar.state.get();
  const playingLoop = noisePlayer.getPlayingLoop();

  const changeCalendar: typeof calendar.state.update = fields => {
    // On a phone the user leaves the app to change the calendar.
    appLifecycle.setForeground(false);
    calendar.state.update(fields);
    appLifecycle.setForeground(true);
  };

  function addEvent(): void {
    const start = (busyBlocks.at(-1)?.end ?? clock.getNow()) + 40 * MINUTE_MS;
    changeCalendar({
      busyBlocks: [...busyBlocks, { start, end: start + 30 * MINUTE_MS }],
    });
  }

  return (
    <>
      <PanelSection title="Calendar">
        <Select
          label="Calendar access"
          value={permission}
          options={PERMISSIONS}
          onChange={value => changeCalendar({ permission: value })}
        />
        <Checkbox
          label="Reading events fails"
          isChecked={isFailing}
          onChange={value => changeCalendar({ isFailing: value })}
        />
        <button onClick={addEvent}>Add an event</button>
        <button onClick={() => changeCalendar({ busyBlocks: [] })}>
          Remove all events
        </button>
        <ul>
          {busyBlocks.map(({ start, end }) => (
            <li key={start}>
              {formatClockTime(start, clock.getTimeFormat())} to{' '}
              {formatClockTime(end, clock.getTimeFormat())}
            </li>
          ))}
        </ul>
      </PanelSection>
      <PanelSection title="Focus noise">
        {playingLoop === null ? (
          'Silent'
        ) : (
          <audio src={LOOP_URLS[playingLoop]} autoPlay controls loop />
        )}
      </PanelSection>
    </>
  );
}
