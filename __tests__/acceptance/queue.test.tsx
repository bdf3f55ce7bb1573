import { screen } from '@testing-library/react-native';
import { MIXED_KICKOFF_TEXT } from '../../test/queue';
import { pressControl, renderApp, typeText } from '../../test/renderApp';

test('check 6: composing copies the grouped text and the items show as sent', async () => {
  const app = await renderApp('queue-mixed');
  await pressControl('Queue', 'tab');

  await pressControl('Select all');
  await pressControl('Compose 3 ideas');
  expect(await app.services.clipboard.readText()).toBe(MIXED_KICKOFF_TEXT);

  await pressControl('Close');
  await pressControl('Sent');
  expect(screen.getAllByRole('button', { name: 'Requeue' })).toHaveLength(3);
});

test('check 10: offline, adding an idea and starting a window both succeed', async () => {
  await renderApp((_now, { network }) => {
    network.update({ isOffline: true });
    return {};
  });

  await pressControl('Queue', 'tab');
  await pressControl('Add idea');
  await typeText('Idea', 'Fix login');
  await pressControl('Save');
  expect(screen.getByRole('checkbox', { name: 'Fix login' })).toBeOnTheScreen();

  await pressControl('Home', 'tab');
  await pressControl('Start');
  await pressControl('Start window');
  expect(screen.getByText('5:00:00')).toBeOnTheScreen();
});
