import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../test/renderApp';

test.each([/^Running-out warning, Pro/, /^Sync with iCloud, Pro/])(
  'the row %s opens the paywall for a free user',
  async name => {
    await renderApp('fresh');
    await pressControl('Settings', 'tab');

    await pressControl(name);

    expect(screen.getByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
  },
);

test('sync that was left on can be turned off without Pro', async () => {
  await renderApp('sync-without-pro');
  await pressControl('Settings', 'tab');

  await pressControl('Sync with iCloud', 'switch');

  expect(screen.queryByText(/^Paused until you restore Pro/)).toBeNull();
});
