import { recordRenders } from '../../../test/recordRenders';
import { pressControl, renderApp } from '../../../test/renderApp';

test('a countdown tick renders the countdown and nothing else', async () => {
  const app = await renderApp('active');

  const componentNames = await recordRenders(() => app.advanceClock(1000));

  expect(componentNames.filter(name => name !== 'Text')).toEqual([
    'Countdown',
    'AppText',
  ]);
});

test('no timer runs in the background', async () => {
  const app = await renderApp('active');
  expect(app.services.clock.getTimerCount()).toBeGreaterThan(0);

  await app.setForeground(false);

  expect(app.services.clock.getTimerCount()).toBe(0);
});

test('the tilt sensor stops in the background', async () => {
  const app = await renderApp('active');
  expect(app.services.tiltSensor.getListenerCount()).toBe(1);

  await app.setForeground(false);

  expect(app.services.tiltSensor.getListenerCount()).toBe(0);
});

test('the tilt sensor stops while another tab is shown', async () => {
  const app = await renderApp('active');

  await pressControl('Settings', 'tab');

  expect(app.services.tiltSensor.getListenerCount()).toBe(0);
});

test('nothing renders each second while another tab is shown', async () => {
  const app = await renderApp('active');
  await pressControl('Settings', 'tab');

  expect(await recordRenders(() => app.advanceClock(1000))).toEqual([]);
});
