import { setImmediate } from 'node:timers/promises';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { applyScenario } from '../dev/scenarios/applyScenario';
import { getScenario } from '../dev/scenarios/scenarios';
import { createAppStore } from '../src/store/createAppStore';
import { createMemoryHost } from './createMemoryHost';
import { parseTime } from './time';

/** Resolves once every pending promise callback has run. */
export function flushPromises() {
  return setImmediate();
}

/** Starts the store on `host` without rendering. Calling it again on the same host is a restart. */
export async function restartStore(host, services = createFakeServices(host)) {
  const store = createAppStore(services);
  await flushPromises();
  return {
    host,
    services,
    store,
    async dispatch(action) {
      const result = await store.dispatch(action);
      await flushPromises();
      return result;
    },
    async advanceClock(durationMs) {
      services.clock.advance(durationMs);
      await flushPromises();
    },
    async setForeground(isForeground) {
      services.appLifecycle.setForeground(isForeground);
      await flushPromises();
    },
    getPendingAlerts: () => services.notifier.state.get().pending,
    getDeliveredAlerts: () => services.notifier.state.get().delivered,
  };
}

/** Starts the store in `scenario` (a name or a Scenario function) with the clock stopped at `time`. */
export async function launchStore(
  scenario = 'fresh',
  { time = '12:00', host = createMemoryHost() } = {},
) {
  const services = createFakeServices(host);
  services.clock.freezeAt(parseTime(time));
  await applyScenario(
    typeof scenario === 'string' ? getScenario(scenario) : scenario,
    services,
  );
  return restartStore(host, services);
}
