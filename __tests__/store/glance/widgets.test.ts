import { MINUTE_MS } from '../../../src/domain/time/durations';
import {
  changeDeviceSettings,
  changeSettings,
} from '../../../src/store/settings/settingsThunks';
import { startCurrentWindow } from '../../../src/store/usageWindow/windowThunks';
import { launchStore } from '../../../test/launchStore';
import { parseTime } from '../../../test/time';

function getPublished(app) {
  return app.services.widgetPublisher.state.get();
}

function getFirstEntry(app) {
  return getPublished(app).snapshot.accounts[0].entries[0];
}

test('starting a window publishes its countdown', async () => {
  const app = await launchStore();

  await app.dispatch(startCurrentWindow(null));

  expect(getFirstEntry(app).countdown.end).toBe(parseTime('17:00'));
});

test('choosing a face publishes its images', async () => {
  const app = await launchStore();

  await app.dispatch(changeSettings({ faceId: 'cub' }));

  expect(getFirstEntry(app).bat.imageName).toBe('bat-cub-awake');
});

test('time, travel and unrelated edits publish nothing', async () => {
  const app = await launchStore('active');

  await app.advanceClock(10 * MINUTE_MS);
  app.services.clock.setTimeFormat({ timeZone: 'Asia/Tokyo' });
  await app.dispatch(changeDeviceSettings({ theme: 'dark' }));

  expect(getPublished(app).publishCount).toBe(1);
});

test('without Pro only the default account is published, as Classic', async () => {
  const app = await launchStore('pro-refunded');

  expect(getPublished(app).snapshot.accounts).toHaveLength(1);
  expect(getFirstEntry(app).bat.imageName).toBe('bat-classic-asleep');
});

test('nothing is published while storage is unreadable', async () => {
  const app = await launchStore('storage-unreadable');

  expect(getPublished(app).snapshot).toBeNull();
});

test('a failed publication is repeated at the next foreground', async () => {
  const app = await launchStore((_now, { widgetPublisher }) => {
    jest.spyOn(widgetPublisher, 'publish').mockRejectedValue(new Error('No'));
    return {};
  });
  app.services.widgetPublisher.publish.mockRestore();

  await app.setForeground(true);

  expect(getPublished(app).publishCount).toBe(1);
});
