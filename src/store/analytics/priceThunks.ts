import type { TokenPrices } from '../../domain/cost/modelPriceSchema';
import { deleteUserPrices, setModelPrices } from '../../domain/cost/priceList';
import { deleteRow } from '../../domain/tables/edits';
import { requirePro } from '../pro/requirePro';
import type { AppThunk } from '../storeTypes';
import { commitEdits } from '../tables/tableThunks';
import { sheetOpened } from '../ui/uiSlice';

export function openPricesSheet(): AppThunk {
  return requirePro(sheetOpened({ name: 'prices' }));
}

export function savePrices(priceId: string, prices: TokenPrices): AppThunk {
  return requirePro((dispatch, getState, { haptics }) => {
    dispatch(commitEdits(setModelPrices(getState().tables, priceId, prices)));
    haptics.play('success');
  });
}

/** Gives a shipped model its default prices, or removes an added one. */
export function deleteUserPrice(priceId: string): AppThunk {
  return requirePro(commitEdits([deleteRow('modelPrices', priceId)]));
}

export function restoreDefaultPrices(): AppThunk {
  return requirePro((dispatch, getState) =>
    dispatch(commitEdits(deleteUserPrices(getState().tables))),
  );
}
