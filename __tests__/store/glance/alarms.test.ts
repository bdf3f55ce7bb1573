import {
  buildAccount,
  buildUsageWindow,
} from '../../../dev/scenarios/rowBuilders';
import { insertRow, updateRow } from '../../../src/domain/tables/edits';
import { HOUR_MS } from '../../../src/domain/time/durations';
import { changeWakeAlarm } from '../../../src/store/glance/alarmThunks';
import { selectWakeAlarmStatus } from '../../../src/store/glance/glanceSelectors';
import { selectDeviceSettings } from '../../../src/store/settings/settingsSelectors';
import {
  commitEdits,
  undoToastEdits,
} from '../../../src/store/tables/tableThunks';
import { savePastedReading } from '../../../src/store/usageWindow/weekThunks';
import { selectLatestWindow } from '../../../src/store/usageWindow/windowSelectors';
import {
  discardWindow,
  editCurrentWindow,
  startCurrentWindow,
} from '../../../src/store/usageWindow/windowThunks';
import { launchStore, restartStore } from '../../../test/launchStore';
import { launchDevicePair } from '../../../test/syncDevices';
import { parseTime } from '../../../test/time';

const END = parseTime('14:00');

function getAlarmState(app) {
  return app.services.alarmScheduler.state.get();
}

function getAlarmTimes(app) {
  return getAlarmState(app).alarms.map(alarm => alarm.fireAt);
}

function getStatus({ store }) {
  const state = store.getState();
  return selectWakeAlarmStatus(state, selectLatestWindow(state));
}

function editWeek(fields) {
  return commitEdits([updateRow('weeklyLimits', 'account-1', fields)]);
}

test('a window has no alarm and asks for no permission until the user opts in', async () => {
  expect(getAlarmState(await launchStore('started'))).toMatchObject({
    permission: 'undetermined',
    alarms: [],
  });
});

test("opting in sets an alarm at the window's end, rounded up to a second", async () => {
  const app = await launchStore(() => ({
    usageWindows: [buildUsageWindow({ end: END - 400 })],
  }));

  await app.dispatch(changeWakeAlarm('window-1', true));

  expect(getAlarmTimes(app)).toEqual([END]);
});

test('opting out cancels the alarm', async () => {
  const app = await launchStore('alarm-set');

  await app.dispatch(changeWakeAlarm('window-1', false));

  expect(getAlarmTimes(app)).toEqual([]);
});

test('the alarm follows an edited end', async () => {
  const app = await launchStore('alarm-set');

  await app.dispatch(editCurrentWindow({ end: parseTime('15:30') }));

  expect(getAlarmTimes(app)).toEqual([parseTime('15:30')]);
});

test('the alarm moves to the window that a paste puts in its place', async () => {
  const app = await launchStore('alarm-set');
  const session = { pct: 10, resetsAt: parseTime('16:30') };

  await app.dispatch(
    savePastedReading(
      { session, weekly: null, models: [] },
      parseTime('12:00'),
    ),
  );

  expect(getAlarmTimes(app)).toEqual([parseTime('16:30')]);
});

test("the alarm stays when sync merges its window into another device's", async () => {
  const { phone, ipad, editOffline } = await launchDevicePair({
    accounts: [buildAccount()],
  });
  const insertWindow = id =>
    insertRow('usageWindows', id, buildUsageWindow({ end: END }));

  await editOffline(async () => {
    await phone.commit(insertWindow('window-1'));
    await ipad.commit(insertWindow('window-2'));
    await ipad.dispatch(changeWakeAlarm('window-2', true));
  });

  expect(getAlarmTimes(ipad)).toEqual([END]);
});

test('a window started after a discard has no alarm', async () => {
  const app = await launchStore('alarm-set');
  await app.dispatch(discardWindow('window-1'));

  await app.dispatch(startCurrentWindow(null));

  expect(getAlarmTimes(app)).toEqual([]);
});

test('the alarm goes with a discarded window, and returns with Undo', async () => {
  const app = await launchStore('alarm-set');

  await app.dispatch(discardWindow('window-1'));
  expect(getAlarmTimes(app)).toEqual([]);

  await app.dispatch(undoToastEdits());
  expect(getAlarmTimes(app)).toEqual([END]);
});

test('a restart adds no second alarm', async () => {
  const { host } = await launchStore('alarm-set');

  expect(getAlarmTimes(await restartStore(host))).toEqual([END]);
});

test('no alarm is set while the weekly limit outlasts the window', async () => {
  const app = await launchStore('alarm-blocked');

  expect([getStatus(app), getAlarmTimes(app)]).toEqual(['blocked', []]);
});

test('no alarm is offered while the weekly limit outlasts the window', async () => {
  const app = await launchStore('week-exhausted');

  expect(getStatus(app)).toBe('unavailable');
});

test('the alarm is set if the exhausted week resets with the window', async () => {
  const app = await launchStore('alarm-blocked');

  await app.dispatch(editWeek({ resetsAt: END }));

  expect(getAlarmTimes(app)).toEqual([END]);
});

test('reaching the weekly limit cancels the alarm', async () => {
  const app = await launchStore('alarm-blocked');
  await app.dispatch(editWeek({ pct: 90 }));

  await app.dispatch(editWeek({ pct: 100 }));

  expect(getAlarmTimes(app)).toEqual([]);
});

test('the app does not silence a ringing alarm', async () => {
  const app = await launchStore('alarm-set');
  await app.advanceClock(2 * HOUR_MS);

  await app.setForeground(true);

  expect(getAlarmTimes(app)).toEqual([END]);
});

test('the next window starts without an alarm', async () => {
  const app = await launchStore('alarm-set');
  await app.advanceClock(3 * HOUR_MS);

  await app.dispatch(startCurrentWindow(null));

  expect(getStatus(app)).toBe('off');
});

test('opting in forgets the windows that have ended', async () => {
  const app = await launchStore('alarm-set');
  await app.advanceClock(3 * HOUR_MS);
  await app.dispatch(startCurrentWindow(null));
  const { id } = selectLatestWindow(app.store.getState());

  await app.dispatch(changeWakeAlarm(id, true));

  expect(selectDeviceSettings(app.store.getState()).alarmWindowIds).toEqual([
    id,
  ]);
});

test('a refused prompt is reported', async () => {
  const app = await launchStore('started');
  app.services.alarmScheduler.state.update({ promptAnswer: 'denied' });

  await app.dispatch(changeWakeAlarm('window-1', true));

  expect(getStatus(app)).toBe('denied');
});

test('permission granted later sets the alarm at the next foreground', async () => {
  const app = await launchStore('alarm-denied');
  app.services.alarmScheduler.state.update({ permission: 'granted' });

  await app.setForeground(true);

  expect(getAlarmTimes(app)).toEqual([END]);
});

test('a failure is reported, and retried at the next foreground', async () => {
  const app = await launchStore('started');
  const { state } = app.services.alarmScheduler;
  state.update({ isFailing: true });

  await app.dispatch(changeWakeAlarm('window-1', true));
  expect(getStatus(app)).toBe('failed');

  state.update({ isFailing: false });
  await app.setForeground(true);
  expect(getStatus(app)).toBe('on');
});
