import { createStoreKitBilling } from '../services/createStoreKitBilling';
import NativeBilling from './specs/NativeBilling';

export const systemBilling = createStoreKitBilling(NativeBilling, listener => {
  const subscription = NativeBilling.onTransactionUpdate(listener);
  NativeBilling.startObserving();
  return () => subscription.remove();
});
