import { useState } from 'react';
import { HOUR_MS } from '../../src/domain/time/durations';
import { formatClockTime } from '../../src/domain/time/formatTime';
import { PanelSection, type PanelProps } from './controls';

/** Each sample takes the time of the window's reset. */
const SAMPLES: Record<string, (time: string) => string> = {
  'Copy a usage panel': time =>
    `Current session · 42% used · Resets ${time}\nCurrent week (all models) · 18% used · Resets Mon 9:00am`,
  'Copy a used-up week': () =>
    'Current week (all models) · 100% used · Resets Mon 9:00am',
};

export function ClipboardPanel({ preview: { services } }: PanelProps) {
  const { clipboard, clock } = services;
  const [shownText, setShownText] = useState<string | null>(null);

  function copySample(buildText: (time: string) => string): void {
    const resetsAt = clock.getNow() + 2 * HOUR_MS;
    const text = buildText(formatClockTime(resetsAt, clock.getTimeFormat()));
    clipboard.writeText(text);
    setShownText(text);
  }

  return (
    <PanelSection title="Clipboard">
      {Object.entries(SAMPLES).map(([label, buildText]) => (
        <button key={label} onClick={() => copySample(buildText)}>
          {label}
        </button>
      ))}
      <button onClick={() => clipboard.readText().then(setShownText)}>
        Show contents
      </button>
      {shownText !== null && <pre>{shownText || 'Empty'}</pre>}
    </PanelSection>
  );
}
