import type { Billing } from '../services/Billing';
import NativeBilling from './specs/NativeBilling';

/** A native rejection's `message` is the localized description of StoreKit's error. */
function getErrorResult(error: unknown): { status: 'error'; message: string } {
  return { status: 'error', message: (error as Error).message };
}

export const systemBilling: Billing = {
  getProduct: async () => ({
    displayPrice: await NativeBilling.getDisplayPrice(),
  }),
  async buy() {
    try {
      const status = await NativeBilling.buy();
      return status === 'owned' || status === 'pending'
        ? { status }
        : { status: 'cancelled' };
    } catch (error) {
      return getErrorResult(error);
    }
  },
  async restore() {
    try {
      if ((await NativeBilling.syncTransactions()) === 'cancelled') {
        return { status: 'cancelled' };
      }
      return { status: (await NativeBilling.isOwned()) ? 'owned' : 'notOwned' };
    } catch (error) {
      return getErrorResult(error);
    }
  },
  getEntitlements: async () => ({ isPro: await NativeBilling.isOwned() }),
  subscribe(listener) {
    const subscription = NativeBilling.onTransactionUpdate(listener);
    NativeBilling.startObserving();
    return () => subscription.remove();
  },
};
