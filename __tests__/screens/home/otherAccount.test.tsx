import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { pressControl, renderApp } from '../../../test/renderApp';

/** The account Work resets 48 minutes after the scenario starts. */
async function renderAfter(minutes) {
  const app = await renderApp('pro-two-accounts', { time: '12:00' });
  await app.advanceClock(minutes * MINUTE_MS);
}

test('Home names another account that is nearing its reset', async () => {
  await renderAfter(33);

  expect(screen.getByText('Work resets at 12:48 PM.')).toBeOnTheScreen();
});

test('Show switches to the account that has reset', async () => {
  await renderAfter(48);

  await pressControl('Show');

  expect(
    screen.getByLabelText('Switch account, Work selected'),
  ).toBeOnTheScreen();
});

test('the notice is gone 30 minutes after the reset', async () => {
  await renderAfter(78);

  expect(screen.queryByText('Work has reset.')).toBeNull();
});
