import { isProFace, type FaceId } from '../../domain/settings/faceIds';
import { changeSettings } from '../settings/settingsThunks';
import type { AppThunk } from '../storeTypes';
import {
  billingFinished,
  billingStarted,
  entitlementRead,
  priceChanged,
  type BillingOperation,
} from './proSlice';
import { requirePro } from './requirePro';

export function loadPrice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    dispatch(priceChanged({ status: 'loading' }));
    dispatch(
      await billing.getProduct().then(
        ({ displayPrice }) => priceChanged({ status: 'ready', displayPrice }),
        () => priceChanged({ status: 'unavailable' }),
      ),
    );
  };
}

/** Runs `operation` unless one is running, so a double tap starts one purchase. */
function runBillingOperation(
  operation: BillingOperation,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    if (getState().pro.runningOperation !== null) {
      return;
    }
    dispatch(billingStarted(operation));
    const result = await billing[operation]();
    dispatch(billingFinished({ operation, result }));
    if (result.status === 'owned' || result.status === 'notOwned') {
      dispatch(entitlementRead(result.status === 'owned'));
    }
  };
}

export function buyPro(): AppThunk<Promise<void>> {
  return runBillingOperation('buy');
}

export function restorePurchase(): AppThunk<Promise<void>> {
  return runBillingOperation('restore');
}

export function chooseFace(faceId: FaceId): AppThunk {
  const change = changeSettings({ faceId });
  return isProFace(faceId) ? requirePro(change, { name: 'faces' }) : change;
}
