import type { Billing, PurchaseResult } from '../../src/services/Billing';
import { createEmitter } from './createEmitter';
import type { FakeClock } from './createFakeClock';
import { createFakeNetwork } from './createFakeNetwork';
import { createStoredState, type FakeHost, type StoredState } from './FakeHost';

type FakeBillingState = {
  isOwned: boolean;
  purchaseOutcome: PurchaseResult['status'];
  displayPrice: string;
  /** How long each call takes, on the fake clock. */
  delayMs: number;
};

export type FakeBilling = Billing & {
  state: StoredState<FakeBillingState>;
  /** Changes ownership from outside the app, as an approval or a refund does, and emits the update. */
  setOwned(isOwned: boolean): void;
};

const OFFLINE_MESSAGE = 'The Internet connection appears to be offline.';
const DECLINED_MESSAGE = 'Your payment method was declined.';

export function createFakeBilling(
  host: FakeHost,
  clock: FakeClock,
): FakeBilling {
  const network = createFakeNetwork(host);
  const updates = createEmitter();
  const state = createStoredState<FakeBillingState>(
    host.deviceStorage,
    'billing',
    {
      isOwned: false,
      purchaseOutcome: 'owned',
      displayPrice: '$9.99',
      delayMs: 0,
    },
  );

  /** Resolves after `delayMs` to the state at the time of the call. Rejects while offline. */
  async function requestState(): Promise<FakeBillingState> {
    const snapshot = state.get();
    if (snapshot.delayMs > 0) {
      await new Promise<void>(resolve =>
        clock.startSystemTimer(snapshot.delayMs, resolve),
      );
    }
    if (network.get().isOffline) {
      throw new Error(OFFLINE_MESSAGE);
    }
    return snapshot;
  }

  function completePurchase({
    purchaseOutcome: status,
  }: FakeBillingState): PurchaseResult {
    if (status === 'owned') {
      state.update({ isOwned: true });
    }
    return status === 'error'
      ? { status, message: DECLINED_MESSAGE }
      : { status };
  }

  const getOfflineResult = () =>
    ({ status: 'error', message: OFFLINE_MESSAGE }) as const;

  return {
    state,
    getProduct: async () => ({
      displayPrice: (await requestState()).displayPrice,
    }),
    buy: () => requestState().then(completePurchase, getOfflineResult),
    restore: () =>
      requestState().then(
        ({ isOwned }) => ({ status: isOwned ? 'owned' : 'notOwned' }),
        getOfflineResult,
      ),
    getEntitlements: async () => ({ isPro: (await requestState()).isOwned }),
    subscribe: updates.subscribe,
    setOwned(isOwned) {
      state.update({ isOwned });
      updates.emit();
    },
  };
}
