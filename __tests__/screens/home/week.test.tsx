import { screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import { pressControl, renderApp } from '../../../test/renderApp';

test('an exhausted week leads with when the assistant is available again', async () => {
  await renderApp('week-exhausted');

  expect(screen.getByText('Available again Mon 9:00 AM')).toBeOnTheScreen();
});

test('a window reset during an exhausted week says that the week still blocks', async () => {
  const app = await renderApp('week-exhausted');

  await app.advanceClock(HOUR_MS);

  expect(
    screen.getByText('Window reset. Weekly limit reached until Mon 9:00 AM.'),
  ).toBeOnTheScreen();
});

test('an exhausted model is only a note', async () => {
  await renderApp('week-models');

  expect(screen.getByText('Opus limit reached · Sonnet 31%')).toBeOnTheScreen();
  expect(screen.getByText('3:00:00')).toBeOnTheScreen();
});

test('after the weekly reset the percents are unknown and the next reset is estimated', async () => {
  const app = await renderApp('week-models');

  await app.advanceClock(5 * DAY_MS);

  expect(
    screen.getByLabelText(
      /^This week, percent unknown, Resets Mon 9:00\sAM \(estimated\)/,
    ),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Sonnet/)).toBeNull();
});

test('a weekly-only plan is not asked for a window', async () => {
  await renderApp('week-only');

  expect(screen.getByText('Your week resets Mon 9:00 AM')).toBeOnTheScreen();
  expect(screen.queryByText('No window running')).toBeNull();
});

test('Start replaces a window saved from old text without a refusal', async () => {
  await renderApp('window-old-paste');
  expect(screen.getByText('This paste may be old')).toBeOnTheScreen();

  await pressControl('Start');
  await pressControl('Start window');

  expect(screen.getByText('5:00:00')).toBeOnTheScreen();
});

test('the weekly percent shows its source and age', async () => {
  await renderApp('active');

  expect(
    screen.getByLabelText(/^This week, 18% used, .*Pasted 12 min ago/),
  ).toBeOnTheScreen();
});
