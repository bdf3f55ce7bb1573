import { WORK_ACCOUNT_ID } from '../../dev/scenarios/proScenarios';
import { SECOND_MS } from '../../src/domain/time/durations';
import {
  selectCurrentAccount,
  selectUnlockedAccounts,
} from '../../src/store/accounts/accountSelectors';
import {
  openAccounts,
  switchAccount,
} from '../../src/store/accounts/accountThunks';
import { selectFaceId } from '../../src/store/pro/proSelectors';
import { selectIsPro } from '../../src/store/pro/proSlice';
import {
  buyPro,
  chooseFace,
  loadPrice,
  restorePurchase,
} from '../../src/store/pro/proThunks';
import { openTab } from '../../src/store/ui/openTab';
import { sheetClosed, sheetOpened } from '../../src/store/ui/uiSlice';
import {
  flushPromises,
  launchStore,
  restartStore,
} from '../../test/launchStore';

const getIsPro = app => selectIsPro(app.store.getState());
const getTab = app => app.store.getState().ui.tab;
const getSheetName = app => app.store.getState().ui.sheet?.request.name ?? null;
const getLastResult = app =>
  app.store.getState().pro.lastOutcome?.result ?? null;

async function setOwned(app, isOwned) {
  app.services.billing.setOwned(isOwned);
  await flushPromises();
}

async function reenterForeground(app) {
  await app.setForeground(false);
  await app.setForeground(true);
}

/** Starts a free user who has tapped Focus. */
async function launchPaywall(billingFields = {}) {
  const app = await launchStore();
  await app.dispatch(openTab('Focus'));
  app.services.billing.state.update(billingFields);
  return app;
}

describe('the gate', () => {
  test('opens the paywall instead of a Pro tab', async () => {
    const app = await launchPaywall();

    expect([getTab(app), getSheetName(app)]).toEqual(['Home', 'paywall']);
  });

  test('lets a Pro user through', async () => {
    const app = await launchStore('pro');

    await app.dispatch(openTab('Focus'));

    expect([getTab(app), getSheetName(app)]).toEqual(['Focus', null]);
  });

  test('lets a free user choose Cub', async () => {
    const app = await launchStore();

    await app.dispatch(chooseFace('cub'));

    expect(selectFaceId(app.store.getState())).toBe('cub');
  });

  test('does not store a Pro face for a free user', async () => {
    const app = await launchStore();
    const { tables } = app.store.getState();

    await app.dispatch(chooseFace('zar'));

    expect(app.store.getState().tables).toBe(tables);
  });

  test('returns to Faces when its paywall is closed', async () => {
    const app = await launchStore();
    await app.dispatch(chooseFace('zar'));

    await app.dispatch(sheetClosed());

    expect(getSheetName(app)).toBe('faces');
  });

  test('continues only to the last request', async () => {
    const app = await launchPaywall();
    await app.dispatch(chooseFace('zar'));

    await app.dispatch(buyPro());

    expect([getTab(app), selectFaceId(app.store.getState())]).toEqual([
      'Home',
      'zar',
    ]);
  });

  test('forgets the request of a closed paywall', async () => {
    const app = await launchPaywall();
    await app.dispatch(sheetClosed());
    await app.dispatch(sheetOpened({ name: 'paywall' }));

    await app.dispatch(buyPro());

    expect([getTab(app), getSheetName(app)]).toEqual(['Home', null]);
  });
});

describe('the price', () => {
  test('is the store’s own', async () => {
    const app = await launchStore();
    app.services.billing.state.update({ displayPrice: '11,99 €' });

    await app.dispatch(openTab('Focus'));

    expect(app.store.getState().pro.price).toEqual({
      status: 'ready',
      displayPrice: '11,99 €',
    });
  });

  test('is unavailable offline, until a retry succeeds', async () => {
    const app = await launchStore();
    app.services.network.update({ isOffline: true });
    await app.dispatch(openTab('Focus'));
    expect(app.store.getState().pro.price.status).toBe('unavailable');

    app.services.network.update({ isOffline: false });
    await app.dispatch(loadPrice());

    expect(app.store.getState().pro.price.status).toBe('ready');
  });
});

describe('buying', () => {
  test('owned continues to what the user had tapped', async () => {
    const app = await launchPaywall();

    await app.dispatch(buyPro());

    expect([getTab(app), getSheetName(app)]).toEqual(['Focus', null]);
    expect(app.store.getState().ui.toast.message).toBe(
      'Batnap Pro is unlocked',
    );
  });

  test.each([
    { status: 'cancelled' },
    { status: 'pending' },
    { status: 'error', message: 'Your payment method was declined.' },
  ])('$status leaves the paywall open', async expectedResult => {
    const app = await launchPaywall({ purchaseOutcome: expectedResult.status });

    await app.dispatch(buyPro());

    expect(getLastResult(app)).toEqual(expectedResult);
    expect([getIsPro(app), getSheetName(app)]).toEqual([false, 'paywall']);
  });

  test('an error is gone on the next paywall', async () => {
    const app = await launchPaywall({ purchaseOutcome: 'error' });
    await app.dispatch(buyPro());
    await app.dispatch(sheetClosed());

    await app.dispatch(openTab('Focus'));

    expect(getLastResult(app)).toBeNull();
  });

  test('an approval while the paywall is open continues', async () => {
    const app = await launchPaywall({ purchaseOutcome: 'pending' });
    await app.dispatch(buyPro());

    await setOwned(app, true);

    expect([getTab(app), getSheetName(app)]).toEqual(['Focus', null]);
  });

  test('an approval after the paywall closed unlocks without navigating', async () => {
    const app = await launchPaywall({ purchaseOutcome: 'pending' });
    await app.dispatch(buyPro());
    await app.dispatch(sheetClosed());

    await setOwned(app, true);

    expect([getIsPro(app), getTab(app)]).toEqual([true, 'Home']);
  });

  test('a double tap during a slow reply makes one purchase', async () => {
    const app = await launchPaywall({ delayMs: 5 * SECOND_MS });
    const buy = jest.spyOn(app.services.billing, 'buy');

    app.store.dispatch(buyPro());
    app.store.dispatch(buyPro());
    await app.advanceClock(5 * SECOND_MS);

    expect(buy).toHaveBeenCalledTimes(1);
    expect(getIsPro(app)).toBe(true);
  });

  test('a read that began before the purchase does not clear it', async () => {
    const app = await launchPaywall({ delayMs: 5 * SECOND_MS });
    await reenterForeground(app);
    app.services.billing.state.update({ delayMs: 0 });
    await app.dispatch(buyPro());

    await app.advanceClock(5 * SECOND_MS);

    expect(getIsPro(app)).toBe(true);
  });
});

describe('restoring', () => {
  test('continues to what the user had tapped', async () => {
    const app = await launchPaywall({ isOwned: true });

    await app.dispatch(restorePurchase());

    expect([getTab(app), getSheetName(app)]).toEqual(['Focus', null]);
  });

  test('reports that there is nothing to restore', async () => {
    const app = await launchPaywall();

    await app.dispatch(restorePurchase());

    expect(getLastResult(app)).toEqual({ status: 'notOwned' });
  });

  test('offline is an error that keeps Pro', async () => {
    const app = await launchStore('pro');
    app.services.network.update({ isOffline: true });

    await app.dispatch(restorePurchase());

    expect([getLastResult(app).status, getIsPro(app)]).toEqual(['error', true]);
  });
});

describe('the entitlement', () => {
  test('survives an offline launch after the purchase', async () => {
    const app = await launchPaywall();
    await app.dispatch(buyPro());
    app.services.network.update({ isOffline: true });

    expect(getIsPro(await restartStore(app.host))).toBe(true);
  });

  test('stays refunded in an offline launch', async () => {
    const app = await launchStore('pro');
    await setOwned(app, false);
    app.services.network.update({ isOffline: true });

    expect(getIsPro(await restartStore(app.host))).toBe(false);
  });

  test('follows the store, not the keychain', async () => {
    const app = await launchStore(async (_now, { keychain }) => {
      await keychain.setSecret('isPro', 'true');
      return {};
    });

    expect(getIsPro(app)).toBe(false);
  });

  test('is read again at each foreground', async () => {
    const app = await launchStore('pro');
    app.services.billing.state.update({ isOwned: false });

    await reenterForeground(app);

    expect(getIsPro(app)).toBe(false);
  });

  test('shows no toast in an ordinary Pro launch', async () => {
    const app = await launchStore('pro');

    expect(app.store.getState().ui.toast).toBeNull();
  });
});

describe('a refund', () => {
  test('leaves a Pro tab and a Pro sheet', async () => {
    const app = await launchStore('pro');
    await app.dispatch(openTab('Analytics'));
    await app.dispatch(openAccounts());

    await setOwned(app, false);

    expect([getTab(app), getSheetName(app)]).toEqual(['Home', null]);
  });

  test('leaves a free sheet open', async () => {
    const app = await launchStore('pro');
    await app.dispatch(sheetOpened({ name: 'start' }));

    await setOwned(app, false);

    expect(getSheetName(app)).toBe('start');
  });

  test('locks the extra accounts and draws Classic', async () => {
    const app = await launchStore('pro-three-accounts');
    await app.dispatch(switchAccount(WORK_ACCOUNT_ID));

    await setOwned(app, false);

    const state = app.store.getState();
    expect(selectUnlockedAccounts(state)).toMatchObject([{ name: 'Personal' }]);
    expect(selectCurrentAccount(state).name).toBe('Personal');
    expect(selectFaceId(state)).toBe('classic');
  });

  test('followed by a restore loses nothing', async () => {
    const app = await launchStore('pro-three-accounts');
    await app.dispatch(switchAccount(WORK_ACCOUNT_ID));
    const { tables } = app.store.getState();
    await setOwned(app, false);
    const restartedApp = await restartStore(app.host);
    restartedApp.services.billing.state.update({ isOwned: true });

    await restartedApp.dispatch(restorePurchase());

    const state = restartedApp.store.getState();
    expect(state.tables).toEqual(tables);
    expect(selectCurrentAccount(state).name).toBe('Work');
    expect(selectFaceId(state)).toBe('luna');
  });
});
