import type { QueueItem } from '../../src/domain/queue/queueItemSchema';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import type { Scenario } from './applyScenario';
import { buildFocusChain, buildFocusHistory } from './focusRowBuilders';
import { grantPro } from './grantPro';
import {
  buildDeviceSettings,
  buildRow,
  buildSettings,
  buildUsageWindow,
} from './rowBuilders';

const DAILY_FOCUS_COUNTS = [
  3, 5, 4, 6, 2, 4, 5, 3, 6, 0, 0, 4, 7, 5, 0, 3, 6, 8, 4, 5, 2,
];

const QUEUE_ITEMS: QueueItem[] = [
  'Add tests for the coupon rounding',
  'Retry the payment call when the gateway times out, and log each attempt with its latency and its response code',
  'Split the cart reducer',
].map((text, index) => ({
  ...buildRow(`focus-item-${index}`),
  text,
  project: 'Storefront',
  repoPath: null,
  branch: null,
  order: index,
  status: 'queued',
  createdAt: 0,
  sentAt: null,
}));

/** A Pro user with focus history, whose chain started `elapsedMinutes` ago with 2 hours left. */
function createChainScenario(elapsedMinutes: number): Scenario {
  return async (now, services) => {
    await grantPro(services);
    const start = now - elapsedMinutes * MINUTE_MS;
    const end = start + 2 * HOUR_MS;
    const { timeZone } = services.clock.getTimeFormat();
    return {
      usageWindows: [buildUsageWindow({ end })],
      queueItems: QUEUE_ITEMS,
      settings: [buildSettings({ noise: 'rain' })],
      focusSessions: buildFocusHistory(DAILY_FOCUS_COUNTS, start, { timeZone }),
      focusChains: [
        buildFocusChain({ start, end, queueItemId: QUEUE_ITEMS[0].id }),
      ],
    };
  };
}

/** A Pro user with 2 hours left and an event from minute 40 to minute 70. */
function createCalendarScenario(permission: 'granted' | 'denied'): Scenario {
  return async (now, services) => {
    await grantPro(services);
    services.calendar.state.update({
      permission,
      busyBlocks: [{ start: now + 40 * MINUTE_MS, end: now + 70 * MINUTE_MS }],
    });
    return {
      usageWindows: [buildUsageWindow({ end: now + 2 * HOUR_MS })],
      queueItems: QUEUE_ITEMS,
      deviceSettings: [buildDeviceSettings({ calendarOn: true })],
    };
  };
}

export const FOCUS_SCENARIOS: Record<string, Scenario> = {
  'pro-two-hours-left': async (now, services) => {
    await grantPro(services);
    return { usageWindows: [buildUsageWindow({ end: now + 2 * HOUR_MS })] };
  },
  'focus-no-window': async (_now, services) => {
    await grantPro(services);
    return {};
  },
  'focus-running': createChainScenario(39.5),
  'focus-finished': createChainScenario(125),
  'focus-calendar': createCalendarScenario('granted'),
  'focus-calendar-denied': createCalendarScenario('denied'),
};
