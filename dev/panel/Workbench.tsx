import {
  useEffect,
  useReducer,
  useRef,
  useState,
  type ComponentType,
} from 'react';
import { SCENARIOS } from '../scenarios/scenarios';
import { AlertsPanel } from './AlertsPanel';
import { BillingPanel } from './BillingPanel';
import { ClipboardPanel } from './ClipboardPanel';
import { ClockPanel } from './ClockPanel';
import { CompanionPanel } from './CompanionPanel';
import { PanelSection, Select, type PanelProps } from './controls';
import { DevicePanel } from './DevicePanel';
import { FocusPanel } from './FocusPanel';
import { GlancePanel } from './GlancePanel';
import { SyncPanel } from './SyncPanel';
import './panel.css';

const PANELS: ComponentType<PanelProps>[] = [
  ClockPanel,
  ClipboardPanel,
  DevicePanel,
  AlertsPanel,
  BillingPanel,
  FocusPanel,
  SyncPanel,
  CompanionPanel,
  GlancePanel,
];
const SCENARIO_PROMPT = 'Choose…';
const REFRESH_INTERVAL_MS = 250;

/** Returns the address of the app alone, and removes `scenario` from this page's so a reload keeps the data. */
function consumeFrameUrl(): string {
  const parameters = new URLSearchParams(location.search);
  const frameUrl = `?${parameters}&panel=off`;
  parameters.delete('scenario');
  history.replaceState(null, '', `?${parameters}`);
  return frameUrl;
}

function openScenario(name: string): void {
  const parameters = new URLSearchParams(location.search);
  parameters.set('scenario', name);
  location.search = parameters.toString();
}

/** The app in a phone frame, beside the controls of its fakes. */
export function Workbench() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [frameUrl] = useState(consumeFrameUrl);
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  const preview = frameRef.current?.contentWindow?.preview;

  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <main className="workbench">
      <div className="phone">
        <iframe ref={frameRef} title="Batnap" src={frameUrl} />
      </div>
      <div className="panel" onChange={refresh}>
        <header>
          <h1>Batnap preview</h1>
          <p>The app runs on a simulated phone, which these controls change.</p>
        </header>
        <div className="sections">
          <PanelSection title="Scenario">
            <Select
              label="Replace the data with"
              value={SCENARIO_PROMPT}
              options={[SCENARIO_PROMPT, ...Object.keys(SCENARIOS)]}
              onChange={openScenario}
            />
          </PanelSection>
          {preview &&
            PANELS.map((Panel, index) => (
              <Panel key={index} preview={preview} />
            ))}
        </div>{' '}
      </div>
    </main>
  );
}
