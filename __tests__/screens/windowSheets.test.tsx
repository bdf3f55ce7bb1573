import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time/durations';
import {
  pressControl,
  renderApp,
  runAndFlush,
  typeText,
} from '../../test/renderApp';

test('an untouched picker starts the window at the instant of confirmation', async () => {
  const app = await renderApp('fresh');
  await pressControl('Start');
  await app.advanceClock(3 * MINUTE_MS);

  await pressControl('Start window');

  expect(screen.getByText('5:00:00')).toBeOnTheScreen();
});

test('an earlier start time shortens the countdown', async () => {
  await renderApp('fresh', { time: '12:00' });
  await pressControl('Start');

  await typeText('Start time', '10:30');
  await pressControl('Start window');

  expect(screen.getByText('3:30:00')).toBeOnTheScreen();
});

test('a start time later than now cannot be confirmed', async () => {
  await renderApp('fresh', { time: '12:00' });
  await pressControl('Start');

  await typeText('Start time', '12:30');

  expect(screen.getByText(/later than now/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start window' })).toBeDisabled();
});

test('Undo after a start returns to the empty state', async () => {
  await renderApp('fresh');
  await pressControl('Start');
  await pressControl('Start window');

  await pressControl('Undo');

  expect(screen.getByText('No window running')).toBeOnTheScreen();
});

test('a started window shows a dash instead of a percent', async () => {
  await renderApp('started');

  expect(
    screen.getByLabelText(/^This window, percent unknown/),
  ).toBeOnTheScreen();
});

test('"I hit the limit" sets the window to 100%', async () => {
  await renderApp('started');
  await pressControl('Edit window');

  await pressControl('I hit the limit');
  await pressControl('Save');

  expect(screen.getByLabelText(/^This window, 100% used/)).toBeOnTheScreen();
});

test('the reset time follows a change of time zone, and the countdown stays', async () => {
  const app = await renderApp('started', { time: '10:00' });

  await runAndFlush(() =>
    app.services.clock.setTimeFormat({
      timeZone: 'Europe/Berlin',
      is24Hour: true,
    }),
  );

  expect(screen.getByText('20:00')).toBeOnTheScreen();
  expect(screen.getByText('4:00:00')).toBeOnTheScreen();
});

test('the permission banner opens the system settings', async () => {
  const app = await renderApp('notifications-denied');
  const openSystemSettings = jest.spyOn(app.services, 'openSystemSettings');

  await pressControl('Open Settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a failed write shows an inline error and keeps the window', async () => {
  await renderApp('storage-write-failing');

  await pressControl('Start');
  await pressControl('Start window');

  expect(
    screen.getByText(/Couldn’t save your latest changes/),
  ).toBeOnTheScreen();
  expect(screen.getByText('5:00:00')).toBeOnTheScreen();
});

test('correcting the start in Edit moves the reset', async () => {
  await renderApp('started', { time: '12:00' });
  await pressControl('Edit window');

  await typeText('Started at', '10:30');
  await pressControl('Save');

  expect(screen.getByText('3:30:00')).toBeOnTheScreen();
});

test('closing Edit after typing asks before it discards', async () => {
  await renderApp('started');
  await pressControl('Edit window');
  await typeText('Percent used', '55');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a preset moves the start back', async () => {
  await renderApp('fresh');
  await pressControl('Start');

  await pressControl('2h ago', 'radio');
  await pressControl('Start window');

  expect(screen.getByText('3:00:00')).toBeOnTheScreen();
});
