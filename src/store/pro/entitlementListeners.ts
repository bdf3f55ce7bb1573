import { createSerialRunner } from '../../services/createSerialRunner';
import { isAppActivation } from '../listenerPredicates';
import type { ListenerContext } from '../storeTypes';
import { entitlementRead, selectIsPro } from './proSlice';

/** Reads the entitlement at each activation and transaction update, and caches it in the keychain. */
export function startEntitlementListeners({
  dispatch,
  getState,
  services: { billing, keychain, logger },
  startListening,
}: ListenerContext): void {
  const readEntitlement = createSerialRunner(async () => {
    const wasPro = selectIsPro(getState());
    const entitlements = await billing.getEntitlements().catch(() => null);
    // A purchase or restore that finished during the read is newer than its answer.
    if (entitlements !== null && selectIsPro(getState()) === wasPro) {
      dispatch(entitlementRead(entitlements.isPro));
    }
  });

  const cacheEntitlement = createSerialRunner(() =>
    keychain
      .setSecret('isPro', String(selectIsPro(getState())))
      .catch(error => logger.logError('Caching the entitlement failed', error)),
  );

  // Before `ready`, the cached value is still loading and would overwrite the store's answer.
  billing.subscribe(() => {
    if (getState().storage.status === 'ready') {
      readEntitlement();
    }
  });
  startListening({ predicate: isAppActivation, effect: readEntitlement });
  startListening({
    predicate: (action, state) =>
      entitlementRead.match(action) && state.storage.status === 'ready',
    effect: cacheEntitlement,
  });
}
