import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { getSessionStates } from '../../test/focus';
import { pressControl, renderApp } from '../../test/renderApp';

test('check 7: Focus opens the paywall for a free user', async () => {
  const app = await renderApp('started');

  await pressControl(/^Focus/, 'tab');

  expect(app.store.getState().ui).toMatchObject({
    tab: 'Home',
    sheet: { request: { name: 'paywall' } },
  });
});

test('check 8: four focuses fit in the 2 hours left', async () => {
  await renderApp('pro-two-hours-left');

  await pressControl(/^Focus/, 'tab');

  expect(screen.getByText('4 focuses fit before reset')).toBeOnTheScreen();
});

test('check 9: the chain stops at the reset and its session is marked', async () => {
  const app = await renderApp('pro-two-hours-left');
  await pressControl(/^Focus/, 'tab');
  await app.advanceClock(80 * MINUTE_MS);
  await pressControl('Start chain');

  await app.advanceClock(40 * MINUTE_MS);

  expect(screen.getByText('Your window reset at 2:00 PM.')).toBeOnTheScreen();
  expect(getSessionStates(app)).toEqual(['done', 'skipped']);
});
