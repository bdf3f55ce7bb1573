import { screen } from '@testing-library/react-native';
import { MIXED_KICKOFF_TEXT } from '../../test/queue';
import { press, renderApp, typeText } from '../../test/renderApp';

test('check 6: composing copies the grouped text and the items show as sent', async () => {
  const app = await renderApp('queue-mixed');
  await press('Queue', 'tab');

  await press('Select all');
  await press('Compose 3 ideas');
  expect(await app.services.clipboard.readText()).toBe(MIXED_KICKOFF_TEXT);

  await press('Close');
  await press('Sent');
  expect(screen.getAllByRole('button', { name: 'Requeue' })).toHaveLength(3);
});

test('check 10: offline, adding an idea and starting a window both succeed', async () => {
  await renderApp((_now, { network }) => {
    network.update({ isOffline: true });
    return {};
  });

  await press('Queue', 'tab');
  await press('Add idea');
  await typeText('Idea', 'Fix login');
  await press('Save');
  expect(screen.getByRole('checkbox', { name: 'Fix login' })).toBeOnTheScreen();

  await press('Home', 'tab');
  await press('Start');
  await press('Start window');
  expect(screen.getByText('5:00:00')).toBeOnTheScreen();
});
