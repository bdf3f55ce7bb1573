import { buildSettings } from '../../../dev/scenarios/rowBuilders';
import { pauseFocusChain } from '../../../src/domain/focus/focusChain';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import { NOISE_SAMPLE_MS } from '../../../src/store/focus/createNoiseController';
import {
  changeChain,
  chooseNoise,
  startFocusChain,
  stopRunningChain,
} from '../../../src/store/focus/focusThunks';
import { launchChain } from '../../../test/focus';
import { launchStore } from '../../../test/launchStore';

const getLoop = app => app.services.noisePlayer.getPlayingLoop();
const launchWithRain = () =>
  launchChain({ settings: [buildSettings({ noise: 'rain' })] });

test('the noise continues through a break while the phone is locked', async () => {
  const app = await launchWithRain();

  await app.setForeground(false);
  await app.advanceClock(27 * MINUTE_MS);

  expect(getLoop(app)).toBe('rain');
});

test('the noise stops at the reset while the phone is locked', async () => {
  const app = await launchWithRain();

  await app.setForeground(false);
  await app.advanceClock(2 * HOUR_MS);

  expect(getLoop(app)).toBeNull();
});

test.each([
  ['Pause', changeChain(pauseFocusChain)],
  ['Stop', stopRunningChain()],
  ['Off', chooseNoise('off')],
])('%s silences the noise', async (_control, thunk) => {
  const app = await launchWithRain();

  await app.dispatch(thunk);

  expect(getLoop(app)).toBeNull();
});

test('the noise stops for a calendar event', async () => {
  const app = await launchStore('focus-calendar');
  await app.dispatch(chooseNoise('cafe'));
  await app.dispatch(startFocusChain());

  await app.advanceClock(45 * MINUTE_MS);

  expect(getLoop(app)).toBeNull();
});

test('a noise chosen during a chain keeps playing', async () => {
  const app = await launchWithRain();

  await app.dispatch(chooseNoise('brown'));
  await app.advanceClock(MINUTE_MS);

  expect(getLoop(app)).toBe('brown');
});

test('a noise chosen before a chain plays as a short sample', async () => {
  const app = await launchStore('pro-two-hours-left');

  await app.dispatch(chooseNoise('cafe'));
  expect(getLoop(app)).toBe('cafe');

  await app.advanceClock(NOISE_SAMPLE_MS);
  expect(getLoop(app)).toBeNull();
});

test('a chain without noise has no timer in the background', async () => {
  const app = await launchChain();

  await app.setForeground(false);

  expect(app.services.clock.getTimerCount()).toBe(0);
});

test('a loop that fails to play shows a toast', async () => {
  const app = await launchChain();
  jest.spyOn(app.services.logger, 'logError').mockImplementation(() => {});
  jest.spyOn(app.services.noisePlayer, 'play').mockRejectedValue(new Error());

  await app.dispatch(chooseNoise('rain'));

  expect(app.store.getState().ui.toast.message).toMatch('Couldn’t play');
});
