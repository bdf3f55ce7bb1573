import type { ListenerContext } from '../storeTypes';
import { startEntitlementListeners } from './entitlementListeners';
import { startGateListeners } from './gateListeners';

export function startProListeners(context: ListenerContext): void {
  startEntitlementListeners(context);
  startGateListeners(context);
}
