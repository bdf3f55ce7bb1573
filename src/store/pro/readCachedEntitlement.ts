import type { AppThunk } from '../storeTypes';
import { entitlementRead } from './proSlice';

/**
 * Reads the keychain's copy of the entitlement, or asks the store if the keychain fails.
 * The app starts after it, because a moment without Pro would stop a running chain.
 */
export function readCachedEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing, keychain, logger }) => {
    try {
      dispatch(entitlementRead((await keychain.getSecret('isPro')) === 'true'));
    } catch (error) {
      logger.logError('Reading the cached entitlement failed', error);
      const entitlements = await billing.getEntitlements().catch(() => null);
      dispatch(entitlementRead(entitlements?.isPro ?? false));
    }
  };
}
