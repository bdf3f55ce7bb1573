import type { Billing } from './Billing';

/** The calls of `ios/Shared/Billing/Billing.swift`. */
export interface StoreKitClient {
  getDisplayPrice(): Promise<string>;
  buy(): Promise<string>;
  syncTransactions(): Promise<string>;
  isOwned(): Promise<boolean>;
}

/** A native rejection's `message` is the localized description of StoreKit's error. */
function getErrorResult(error: unknown): { status: 'error'; message: string } {
  return { status: 'error', message: (error as Error).message };
}

export function createStoreKitBilling(
  client: StoreKitClient,
  subscribe: Billing['subscribe'],
): Billing {
  return {
    getProduct: async () => ({ displayPrice: await client.getDisplayPrice() }),
    async buy() {
      try {
        const status = await client.buy();
        return status === 'owned' || status === 'pending'
          ? { status }
          : { status: 'cancelled' };
      } catch (error) {
        return getErrorResult(error);
      }
    },
    async restore() {
      try {
        if ((await client.syncTransactions()) === 'cancelled') {
          return { status: 'cancelled' };
        }
        return { status: (await client.isOwned()) ? 'owned' : 'notOwned' };
      } catch (error) {
        return getErrorResult(error);
      }
    },
    getEntitlements: async () => ({ isPro: await client.isOwned() }),
    subscribe,
  };
}
