import { buildBurnSample } from '../../dev/scenarios/analyticsRowBuilders';
import { grantPro } from '../../dev/scenarios/grantPro';
import { buildUsageWindow } from '../../dev/scenarios/rowBuilders';
import { LATE_ALERT_DELAY_MS } from '../../src/domain/burn/burnAlertTimes';
import { recordBurnSample } from '../../src/domain/burn/recordBurnSample';
import { insertRow } from '../../src/domain/tables/edits';
import { changeDeviceSettings } from '../../src/store/settings/settingsThunks';
import {
  commitEdits,
  getEditContext,
} from '../../src/store/tables/tableThunks';
import { launchStore, restartStore } from '../../test/launchStore';
import { parseTime } from '../../test/time';

const isBurnAlert = alert => alert.id.endsWith(':burn');
const getFireTimes = app =>
  app
    .getPendingAlerts()
    .filter(isBurnAlert)
    .map(alert => alert.fireAt);

/** Starts at 11:00 with a prediction of 14:00 and a reset at 14:30. */
function launchBurningWindow({ isPro = true, time = '11:00' } = {}) {
  return launchStore(
    async (_now, services) => {
      if (isPro) {
        await grantPro(services);
      }
      return {
        usageWindows: [buildUsageWindow({ end: parseTime('14:30') })],
        burnSamples: [
          buildBurnSample(parseTime('10:00'), 20),
          buildBurnSample(parseTime('11:00'), 40),
        ],
      };
    },
    { time },
  );
}

async function recordSampleAt(app, time, pct, windowId = 'window-1') {
  await app.advanceClock(parseTime(time) - app.services.clock.getNow());
  const { tables } = app.store.getState();
  await app.dispatch(
    commitEdits(
      recordBurnSample(tables, windowId, pct, getEditContext(app.services)),
    ),
  );
}

test('the alert comes 15 minutes before the predicted exhaustion', async () => {
  const app = await launchBurningWindow();

  expect(app.getPendingAlerts().filter(isBurnAlert)).toMatchObject([
    {
      fireAt: parseTime('13:45'),
      body: 'At this pace you hit the limit around 2:00\u00a0PM, 30 min before the reset.',
    },
  ]);
});

test('a free user gets no alert', async () => {
  expect(getFireTimes(await launchBurningWindow({ isPro: false }))).toEqual([]);
});

test('the toggle cancels the alert', async () => {
  const app = await launchBurningWindow();

  await app.dispatch(changeDeviceSettings({ burnAlert: false }));

  expect(getFireTimes(app)).toEqual([]);
});

test('the alert moves with the prediction', async () => {
  const app = await launchBurningWindow();

  await recordSampleAt(app, '12:00', 70);

  expect(getFireTimes(app)).toEqual([parseTime('12:45')]);
});

test('the alert is cancelled once the window lasts until the reset', async () => {
  const app = await launchBurningWindow();

  await recordSampleAt(app, '12:00', 45);

  expect(getFireTimes(app)).toEqual([]);
});

test('a prediction under 15 minutes away alerts at once', async () => {
  const app = await launchBurningWindow();

  await recordSampleAt(app, '12:00', 95);

  expect(getFireTimes(app)).toEqual([parseTime('12:00') + LATE_ALERT_DELAY_MS]);
});

test('a prediction that has passed does not alert', async () => {
  expect(getFireTimes(await launchBurningWindow({ time: '14:10' }))).toEqual(
    [],
  );
});

test('a later prediction does not repeat a delivered alert', async () => {
  const app = await launchBurningWindow();

  await recordSampleAt(app, '13:50', 90);

  expect(app.getDeliveredAlerts().filter(isBurnAlert)).toHaveLength(1);
  expect(getFireTimes(app)).toEqual([]);
});

test('a restart does not repeat a delivered alert', async () => {
  const app = await launchBurningWindow();
  await recordSampleAt(app, '13:50', 90);

  expect(getFireTimes(await restartStore(app.host))).toEqual([]);
});

test('the next window alerts again', async () => {
  const app = await launchBurningWindow();
  const nextWindow = buildUsageWindow({ end: parseTime('20:00') });
  await app.advanceClock(parseTime('15:00') - parseTime('11:00'));
  await app.dispatch(
    commitEdits([insertRow('usageWindows', 'window-2', nextWindow)]),
  );

  await recordSampleAt(app, '16:00', 40, 'window-2');
  await recordSampleAt(app, '17:00', 60, 'window-2');

  expect(getFireTimes(app)).toEqual([parseTime('18:45')]);
});
