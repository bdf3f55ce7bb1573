import { getDeviceSettings, updateDeviceSettings } from '../settings/settings';
import type { Edit } from '../tables/edits';
import { getLiveRow, type Tables } from '../tables/tables';
import { SECOND_MS } from '../time/durations';
import type { UsageWindow } from '../usageWindow/usageWindowSchema';
import { getRunningWindow } from '../usageWindow/windowState';
import { isWeekExhausted } from '../weeklyLimit/weekStatus';
import type { GlanceState } from '../widgets/glanceState';

export type WakeAlarm = { fireAt: number; title: string };

/** While the weekly limit outlasts the window, a chosen alarm is `blocked` and any other `unavailable`. */
export type WakeAlarmState = 'off' | 'on' | 'blocked' | 'unavailable';

export function getWakeAlarmState(
  tables: Tables,
  { id, accountId, end }: UsageWindow,
): WakeAlarmState {
  const isChosen = getDeviceSettings(tables).alarmWindowIds.includes(id);
  const weeklyLimit = getLiveRow(tables.weeklyLimits, accountId);
  if (isWeekExhausted(weeklyLimit, end)) {
    return isChosen ? 'blocked' : 'unavailable';
  }
  return isChosen ? 'on' : 'off';
}

/** Turns the alarm of the window `windowId` on or off, and forgets the windows that have ended. */
export function setWakeAlarm(
  tables: Tables,
  windowId: string,
  isOn: boolean,
  now: number,
): Edit {
  const otherIds = getDeviceSettings(tables).alarmWindowIds.filter(
    id => id !== windowId && (tables.usageWindows[id]?.end ?? 0) > now,
  );
  return updateDeviceSettings({
    alarmWindowIds: isOn ? [...otherIds, windowId] : otherIds,
  });
}

/** Moves the alarm of each window that the change from `previousTables` replaced to its replacement. */
export function transferWakeAlarms(
  tables: Tables,
  previousTables: Tables,
  now: number,
): Edit[] {
  const { alarmWindowIds } = getDeviceSettings(tables);
  const replacementIds = alarmWindowIds.flatMap(id => {
    const previous = getLiveRow(previousTables.usageWindows, id);
    const isReplaced =
      previous !== null &&
      previous.end > now &&
      getLiveRow(tables.usageWindows, id) === null;
    const replacement = isReplaced
      ? getRunningWindow(tables.usageWindows, previous.accountId, now)
      : null;
    return replacement === null || alarmWindowIds.includes(replacement.id)
      ? []
      : [replacement.id];
  });
  return replacementIds.length === 0
    ? []
    : [
        updateDeviceSettings({
          alarmWindowIds: [...alarmWindowIds, ...replacementIds],
        }),
      ];
}

/** Returns every alarm that should be scheduled at `now`. */
export function buildWakeAlarms(
  { tables, accounts, t }: GlanceState,
  now: number,
): WakeAlarm[] {
  return accounts.flatMap(account => {
    const usageWindow = getRunningWindow(tables.usageWindows, account.id, now);
    if (!usageWindow || getWakeAlarmState(tables, usageWindow) !== 'on') {
      return [];
    }
    return {
      // Alarms are matched by `fireAt`, and a whole second survives the system's storage exactly.
      fireAt: Math.ceil(usageWindow.end / SECOND_MS) * SECOND_MS,
      title:
        accounts.length > 1
          ? t('glance.alarm.titleWithAccount', { account: account.name })
          : t('glance.alarm.title'),
    };
  });
}
