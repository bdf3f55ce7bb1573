import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/durations';
import { getTableKey } from '../../src/storage/createRepo';
import type { Scenario } from './applyScenario';
import { buildPastedWindow, buildUsageWindow } from './rowBuilders';
import { buildWeeklyLimit, getNextMonday } from './weekRowBuilders';

export const WINDOW_SCENARIOS: Record<string, Scenario> = {
  fresh: () => ({ accounts: [] }),
  started: now => ({
    usageWindows: [buildUsageWindow({ end: now + 4 * HOUR_MS })],
  }),
  active: (now, services) => ({
    weeklyLimits: [
      buildWeeklyLimit({
        pct: 18,
        resetsAt: getNextMonday(services),
        readAt: now - 12 * MINUTE_MS,
      }),
    ],
    usageWindows: [
      buildPastedWindow(
        now + 154 * MINUTE_MS + 8 * SECOND_MS,
        42,
        now - 12 * MINUTE_MS,
      ),
    ],
  }),
  'before-heads-up': now => ({
    usageWindows: [
      buildUsageWindow({ end: now + 15 * MINUTE_MS + 10 * SECOND_MS }),
    ],
  }),
  nearing: (now, services) => ({
    weeklyLimits: [
      buildWeeklyLimit({
        pct: 27,
        resetsAt: getNextMonday(services),
        readAt: now - 4 * MINUTE_MS,
      }),
    ],
    usageWindows: [
      buildPastedWindow(
        now + 11 * MINUTE_MS + 2 * SECOND_MS,
        91,
        now - 4 * MINUTE_MS,
      ),
    ],
  }),
  'notifications-denied': (now, { notifier }) => {
    notifier.state.update({ permission: 'denied' });
    return { usageWindows: [buildUsageWindow({ end: now + 3 * HOUR_MS })] };
  },
  'storage-write-failing': (_now, { keyValueStore }) => {
    keyValueStore.faults.isWriteFailing = true;
    return { accounts: [] };
  },
  'storage-unreadable': (_now, { keyValueStore }) => {
    keyValueStore.faults.isReadFailing = true;
    return { accounts: [] };
  },
  'storage-corrupt': async (_now, { keyValueStore }) => {
    await keyValueStore.setItem(
      getTableKey('usageWindows'),
      '{"version":1,"ro',
    );
    return {};
  },
  'storage-newer-version': async (_now, { keyValueStore }) => {
    await keyValueStore.setItem(
      getTableKey('usageWindows'),
      '{"version":999,"rows":[]}',
    );
    return { accounts: [] };
  },
};
