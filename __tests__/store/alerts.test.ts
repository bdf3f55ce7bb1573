import { ACCOUNT_ID } from '../../dev/scenarios/rowBuilders';
import { SECOND_MS } from '../../src/domain/time/durations';
import { sendTestAlert } from '../../src/store/alerts/alertThunks';
import { changeDeviceSettings } from '../../src/store/settings/settingsThunks';
import {
  discardWindow,
  editCurrentWindow,
  startCurrentWindow,
} from '../../src/store/usageWindow/windowThunks';
import { launchStore } from '../../test/launchStore';
import { parseTime } from '../../test/time';

const getFireTimes = app => app.getPendingAlerts().map(alert => alert.fireAt);
const getIds = app => app.getPendingAlerts().map(alert => alert.id);

test('a fresh install does not ask for permission', async () => {
  const app = await launchStore();

  expect(await app.services.notifier.getPermission()).toBe('undetermined');
});

test('the first window asks for permission and schedules both alerts', async () => {
  const app = await launchStore('fresh', { time: '09:00' });

  await app.dispatch(startCurrentWindow(null));

  expect(getFireTimes(app)).toEqual([parseTime('13:45'), parseTime('14:00')]);
});

test('only the reset alert is time-sensitive', async () => {
  const app = await launchStore('started');

  expect(app.getPendingAlerts().map(alert => alert.isTimeSensitive)).toEqual([
    false,
    true,
  ]);
});

test('an end edited from 14:47 to 14:00 leaves alerts at 13:45 and 14:00 only', async () => {
  const app = await launchStore('started', { time: '10:47' });

  await app.dispatch(editCurrentWindow({ end: parseTime('14:00') }));

  expect(getFireTimes(app)).toEqual([parseTime('13:45'), parseTime('14:00')]);
});

test('a heads-up in the past is not scheduled', async () => {
  expect(getIds(await launchStore('nearing'))).not.toContain(
    `${ACCOUNT_ID}:heads-up`,
  );
});

test('turning the heads-up off cancels it', async () => {
  const app = await launchStore('started');

  await app.dispatch(changeDeviceSettings({ headsUp: false }));

  expect(getIds(app)).toEqual([`${ACCOUNT_ID}:reset`]);
});

test('discarding a window cancels its alerts', async () => {
  const app = await launchStore('started');

  await app.dispatch(discardWindow('window-1'));

  expect(getIds(app)).toEqual([]);
});

test('permission granted later schedules the alerts at the next foreground', async () => {
  const app = await launchStore('notifications-denied');
  app.services.notifier.state.update({ permission: 'granted' });

  await app.setForeground(true);

  expect(getIds(app)).toHaveLength(2);
});

test('a failed schedule call is logged and retried at the next foreground', async () => {
  const app = await launchStore();
  jest
    .spyOn(app.services.notifier, 'schedule')
    .mockRejectedValueOnce(new Error('injected'));
  await app.dispatch(startCurrentWindow(null));
  expect(app.host.errors).toHaveLength(1);

  await app.setForeground(true);

  expect(getIds(app)).toHaveLength(2);
});

test('an unchanged alert is not scheduled again', async () => {
  const app = await launchStore('started');
  const schedule = jest.spyOn(app.services.notifier, 'schedule');

  await app.setForeground(true);

  expect(schedule).not.toHaveBeenCalled();
});

test('a due alert that the system has not delivered yet is not cancelled', async () => {
  const app = await launchStore('started', { time: '10:00' });
  app.services.clock.freezeAt(parseTime('14:00'));

  await app.setForeground(true);

  expect(getIds(app)).toContain(`${ACCOUNT_ID}:reset`);
});

test('the test alert outlasts a reconciliation and arrives', async () => {
  const app = await launchStore();
  await app.dispatch(sendTestAlert());
  await app.setForeground(true);

  await app.advanceClock(5 * SECOND_MS);

  expect(app.getDeliveredAlerts()).toMatchObject([{ title: 'Test alert' }]);
});
