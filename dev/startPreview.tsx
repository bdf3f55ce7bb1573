import type { ReactElement } from 'react';
import { App } from '../App';
import { createAppStore, type AppStore } from '../src/store/createAppStore';
import { applyBrowserWorkarounds } from './applyBrowserWorkarounds';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createBrowserHost } from './createBrowserHost';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import { NotificationBanner } from './NotificationBanner';
import { applyScenario } from './scenarios/applyScenario';
import { getScenario } from './scenarios/scenarios';
import { simulateFontScale } from './simulateFontScale';

/** What the control panel, the Chromium tests and the screenshot script drive. */
export type Preview = { services: FakeServices; store: AppStore };

declare global {
  interface Window {
    preview?: Preview;
  }
}

/**
 * Starts the app on fakes. URL `parameters`: `scenario` replaces the stored data,
 * `now` (ISO 8601) stops the clock at that instant, `device` names a separate device,
 * and `fontScale` enlarges text.
 */
export async function startPreview(
  parameters: URLSearchParams,
): Promise<ReactElement> {
  applyBrowserWorkarounds();

  if (parameters.has('fontScale')) {
    simulateFontScale(Number(parameters.get('fontScale')));
  }

  const scenarioName = parameters.get('scenario');
  const host = createBrowserHost(parameters.get('device') ?? 'phone', {
    isReset: scenarioName !== null,
  });
  const services = createFakeServices(host);
  if (scenarioName !== null) {
    const frozenTime = parameters.get('now');
    if (frozenTime !== null) {
      services.clock.freezeAt(Date.parse(frozenTime));
    }
    await applyScenario(getScenario(scenarioName), services);
    // A reload then keeps the data instead of applying the scenario again.
    parameters.delete('scenario');
    history.replaceState(null, '', `?${parameters}`);
  }
  document.addEventListener('visibilitychange', () =>
    services.appLifecycle.setForeground(!document.hidden),
  );

  const store = createAppStore(services);
  window.preview = { services, store };
  return (
    <>
      <App store={store} services={services} TimePicker={BrowserTimePicker} />
      <NotificationBanner services={services} />
    </>
  );
}
