import type { Unsubscribe } from './Subscription';

export type Product = {
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
};

export type Entitlements = { isPro: boolean };

type UnfinishedResult =
  { status: 'cancelled' } | { status: 'error'; message: string };

/** `pending` means that the purchase awaits approval, as with Ask to Buy. */
export type PurchaseResult =
  { status: 'owned' } | { status: 'pending' } | UnfinishedResult;

export type RestoreResult =
  { status: 'owned' } | { status: 'notOwned' } | UnfinishedResult;

/** The store that sells Pro. */
export interface Billing {
  /** Rejects if the store cannot be reached or does not sell the product. */
  getProduct(): Promise<Product>;
  buy(): Promise<PurchaseResult>;
  /** Syncs with the store, which may ask for credentials, then reads the entitlements. */
  restore(): Promise<RestoreResult>;
  /** Rejects if the store has no definite answer. */
  getEntitlements(): Promise<Entitlements>;
  /** Calls `listener` after a transaction from outside the app, such as an approval or a refund. */
  subscribe(listener: () => void): Unsubscribe;
}
