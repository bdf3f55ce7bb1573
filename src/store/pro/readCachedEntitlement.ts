import type { AppThunk } from '../storeTypes';
import { entitlementRead } from './proSlice';

/** Reads the keychain's copy of the entitlement. The app starts after it, so Pro never flickers. */
export function readCachedEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain, logger }) => {
    try {
      dispatch(entitlementRead((await keychain.getSecret('isPro')) === 'true'));
    } catch (error) {
      logger.logError('Reading the cached entitlement failed', error);
    }
  };
}
