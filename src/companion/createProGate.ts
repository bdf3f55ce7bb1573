import type { PurchaseResult, RestoreResult } from '../services/Billing';
import type { CompanionContext } from './CompanionServices';

export type BillingAction = 'buy' | 'restore';

export type ProState = {
  isPro: boolean;
  /** Undefined while it loads, and null if the store did not answer. */
  displayPrice?: string | null;
  runningAction: BillingAction | null;
  outcome: {
    action: BillingAction;
    result: PurchaseResult | RestoreResult;
  } | null;
};

export type ProGate = {
  getState(): ProState;
  /** Reads the entitlement again. Only a definite "not owned" clears it. */
  refreshEntitlement(): Promise<void>;
  run(action: BillingAction): Promise<void>;
};

/** Starts from the keychain's cached entitlement, so Pro works offline. `onUnlock` runs when Pro is gained. */
export async function createProGate(
  { billing, keychain, logger, requestUpdate }: CompanionContext,
  onUnlock: () => void,
): Promise<ProGate> {
  const logKeychainError = (error: unknown): void =>
    logger.logError('Accessing the keychain item isPro failed', error);
  const cachedValue = await keychain.getSecret('isPro').catch(logKeychainError);
  let state: ProState = {
    isPro: cachedValue === 'true',
    runningAction: null,
    outcome: null,
  };

  function setState(fields: Partial<ProState>): void {
    state = { ...state, ...fields };
    requestUpdate();
  }

  function setIsPro(isPro: boolean): void {
    if (isPro !== state.isPro) {
      setState({ isPro, outcome: null });
      keychain.setSecret('isPro', String(isPro)).catch(logKeychainError);
      if (isPro) {
        onUnlock();
      }
    }
  }

  async function refreshEntitlement(): Promise<void> {
    const wasPro = state.isPro;
    const entitlements = await billing.getEntitlements().catch(() => null);
    // A purchase that finished during the read is newer than its answer.
    if (entitlements !== null && state.isPro === wasPro) {
      setIsPro(entitlements.isPro);
    }
    if (!state.isPro) {
      const product = await billing.getProduct().catch(() => null);
      setState({ displayPrice: product?.displayPrice ?? null });
    }
  }

  billing.subscribe(refreshEntitlement);
  return {
    getState: () => state,
    refreshEntitlement,
    async run(action) {
      if (state.runningAction !== null) {
        return;
      }
      setState({ runningAction: action, outcome: null });
      const result = await billing[action]();
      setState({ runningAction: null, outcome: { action, result } });
      if (result.status === 'owned') {
        setIsPro(true);
      }
    },
  };
}
