import { DAY_MS, HOUR_MS } from '../../src/domain/time/durations';
import type { Scenario, ScenarioRows } from './applyScenario';
import { buildDeviceSettings, buildPastedWindow } from './rowBuilders';
import { buildWeeklyLimit } from './weekRowBuilders';

function buildAlarmRows(now: number): ScenarioRows {
  const usageWindow = buildPastedWindow(now + 2 * HOUR_MS, 42, now);
  return {
    usageWindows: [usageWindow],
    deviceSettings: [buildDeviceSettings({ alarmWindowIds: [usageWindow.id] })],
  };
}

export const GLANCE_SCENARIOS: Record<string, Scenario> = {
  'alarm-set': buildAlarmRows,
  'alarm-denied': (now, { alarmScheduler }) => {
    alarmScheduler.state.update({ permission: 'denied' });
    return buildAlarmRows(now);
  },
  'alarm-blocked': now => ({
    ...buildAlarmRows(now),
    weeklyLimits: [
      buildWeeklyLimit({ pct: 100, resetsAt: now + 2 * DAY_MS, readAt: now }),
    ],
  }),
};
