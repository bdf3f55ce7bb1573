import { screen } from '@testing-library/react-native';
import { getLiveRows } from '../../src/domain/tables/tables';
import { pressControl, renderApp } from '../../test/renderApp';

test('check 7: a free user who taps a Pro face gets the paywall', async () => {
  await renderApp('fresh');
  await pressControl('Faces');

  await pressControl('Luna, needs Pro', 'radio');

  expect(
    screen.getByRole('button', { name: 'Buy for $9.99' }),
  ).toBeOnTheScreen();
});

test('check 11: deleting an account removes its windows and keeps the other account', async () => {
  const app = await renderApp('pro-two-accounts');
  await pressControl(/^Switch account/);
  await pressControl('Manage accounts');
  await pressControl('Work');

  await pressControl('Delete account');
  await pressControl('Delete');

  const { accounts, usageWindows } = app.store.getState().tables;
  expect(getLiveRows(accounts)).toMatchObject([{ name: 'Personal' }]);
  expect(getLiveRows(usageWindows)).toMatchObject([{ id: 'window-1' }]);
  expect(screen.queryByRole('button', { name: 'Work' })).toBeNull();
});
