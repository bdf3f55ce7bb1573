import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/durations';
import { pressControl, renderApp } from '../../test/renderApp';

test('check 1: starting a window shows 5:00:00 and a sleeping bat', async () => {
  await renderApp('fresh');

  await pressControl('Start');
  await pressControl('Start window');

  expect(screen.getByText('5:00:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bat, Asleep')).toBeOnTheScreen();
});

test('check 2: the heads-up arrives, then the reset alert, and the bat wakes', async () => {
  const app = await renderApp('before-heads-up');
  const getTitles = () => app.getDeliveredAlerts().map(alert => alert.title);

  await app.advanceClock(10 * SECOND_MS);
  expect(getTitles()).toEqual(['15 minutes to go']);

  await app.advanceClock(15 * MINUTE_MS);
  expect(getTitles()).toEqual(['15 minutes to go', 'The bat is awake']);
  expect(screen.getByLabelText('Bat, Awake')).toBeOnTheScreen();
});

test('check 5: a second start is refused with the end time', async () => {
  await renderApp('started', { time: '10:00' });

  await pressControl('Start');

  expect(
    screen.getByText('A window is already running until 2:00 PM.'),
  ).toBeOnTheScreen();
});

test('check 12: denied notifications show the banner', async () => {
  await renderApp('notifications-denied');

  expect(
    screen.getByText('Notifications are off, so Batnap can’t wake you.'),
  ).toBeOnTheScreen();
});
