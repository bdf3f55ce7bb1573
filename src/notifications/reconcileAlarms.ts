import type { WakeAlarm } from '../domain/alarms/wakeAlarms';
import { SECOND_MS } from '../domain/time/durations';
import type { AlarmScheduler } from '../services/AlarmScheduler';

/** Makes the scheduled alarms equal `expectedAlarms`, matching them by `fireAt`. Calls must not overlap. */
export async function reconcileAlarms(
  scheduler: AlarmScheduler,
  expectedAlarms: readonly WakeAlarm[],
  now: number,
): Promise<void> {
  const systemAlarms = await scheduler.getAlarms();
  for (const { id, fireAt } of systemAlarms) {
    // An alarm is up to a second later than its window's end. From then on only the user stops it.
    const isDue = fireAt - now < SECOND_MS;
    if (!isDue && !expectedAlarms.some(alarm => alarm.fireAt === fireAt)) {
      await scheduler.cancel(id);
    }
  }
  const scheduledInstants = new Set(systemAlarms.map(alarm => alarm.fireAt));
  for (const alarm of expectedAlarms) {
    if (!scheduledInstants.has(alarm.fireAt)) {
      await scheduler.schedule(alarm);
      scheduledInstants.add(alarm.fireAt);
    }
  }
}
