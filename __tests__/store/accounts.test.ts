import { WORK_ACCOUNT_ID } from '../../dev/scenarios/proScenarios';
import { ACCOUNT_ID } from '../../dev/scenarios/rowBuilders';
import {
  selectAccounts,
  selectCurrentAccount,
} from '../../src/store/accounts/accountSelectors';
import {
  deleteAccount,
  makeDefaultAccount,
  saveAccount,
  switchAccount,
} from '../../src/store/accounts/accountThunks';
import { buyPro } from '../../src/store/pro/proThunks';
import { launchStore, restartStore } from '../../test/launchStore';

const getAccounts = app => selectAccounts(app.store.getState());
const getCurrentName = app => selectCurrentAccount(app.store.getState()).name;

test('adds an account that is not the default', async () => {
  const app = await launchStore('pro');

  await app.dispatch(saveAccount(null, '  Side   project '));

  expect(getAccounts(app)).toMatchObject([
    { name: 'Personal', isDefault: true },
    { name: 'Side project', isDefault: false },
  ]);
});

test('a double tap on Save adds one account', async () => {
  const app = await launchStore('pro');

  await app.dispatch(saveAccount(null, 'Work'));
  await app.dispatch(saveAccount(null, 'Work'));

  expect(getAccounts(app)).toHaveLength(2);
});

test('renames an account', async () => {
  const app = await launchStore('pro');

  await app.dispatch(saveAccount(ACCOUNT_ID, 'Home'));

  expect(getAccounts(app)).toMatchObject([{ name: 'Home' }]);
});

test('moves the default', async () => {
  const app = await launchStore('pro-two-accounts');

  await app.dispatch(makeDefaultAccount(WORK_ACCOUNT_ID));

  expect(getAccounts(app).map(account => account.isDefault)).toEqual([
    false,
    true,
  ]);
});

test('keeps the selected account across a restart', async () => {
  const app = await launchStore('pro-two-accounts');

  await app.dispatch(switchAccount(WORK_ACCOUNT_ID));

  expect(getCurrentName(await restartStore(app.host))).toBe('Work');
});

test('deleting the selected account shows the default', async () => {
  const app = await launchStore('pro-two-accounts');
  await app.dispatch(switchAccount(WORK_ACCOUNT_ID));

  await app.dispatch(deleteAccount(WORK_ACCOUNT_ID));

  expect(getCurrentName(app)).toBe('Personal');
});

test('deleting the default promotes the oldest account', async () => {
  const app = await launchStore('pro-three-accounts');

  await app.dispatch(deleteAccount(ACCOUNT_ID));

  expect(getAccounts(app)).toMatchObject([
    { name: 'Work', isDefault: true },
    { isDefault: false },
  ]);
});

test('the last account cannot be deleted', async () => {
  const app = await launchStore('pro');

  await app.dispatch(deleteAccount(ACCOUNT_ID));

  expect(getAccounts(app)).toHaveLength(1);
});

test('deleting an account cancels only its alerts', async () => {
  const app = await launchStore('pro-two-accounts');
  const getAlertAccountIds = () =>
    [ACCOUNT_ID, WORK_ACCOUNT_ID].filter(id =>
      app.getPendingAlerts().some(alert => alert.id.startsWith(id)),
    );
  expect(getAlertAccountIds()).toEqual([ACCOUNT_ID, WORK_ACCOUNT_ID]);

  await app.dispatch(deleteAccount(WORK_ACCOUNT_ID));

  expect(getAlertAccountIds()).toEqual([ACCOUNT_ID]);
});

test.each([
  ['adding', saveAccount(null, 'Third')],
  ['renaming', saveAccount(WORK_ACCOUNT_ID, 'Office')],
  ['making default', makeDefaultAccount(WORK_ACCOUNT_ID)],
  ['deleting', deleteAccount(WORK_ACCOUNT_ID)],
  ['switching', switchAccount(WORK_ACCOUNT_ID)],
])(
  'without Pro, %s opens the paywall and changes nothing',
  async (_name, thunk) => {
    const app = await launchStore('pro-refunded');
    const { tables } = app.store.getState();

    await app.dispatch(thunk);

    expect(app.store.getState().tables).toBe(tables);
    expect(app.store.getState().ui.sheet.request.name).toBe('paywall');
  },
);

test('a purchase continues to the locked account that was tapped', async () => {
  const app = await launchStore('pro-refunded');
  await app.dispatch(switchAccount(WORK_ACCOUNT_ID));

  await app.dispatch(buyPro());

  expect(getCurrentName(app)).toBe('Work');
  expect(app.store.getState().ui.sheet).toBeNull();
});
