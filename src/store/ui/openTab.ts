import { requirePro } from '../pro/requirePro';
import type { AppThunk } from '../storeTypes';
import { tabSelected, type TabName } from './uiSlice';

export const PRO_TABS: readonly TabName[] = ['Focus', 'Analytics'];

/** Shows the tab `name`, or the paywall if it needs Pro. */
export function openTab(name: TabName): AppThunk {
  return dispatch => {
    dispatch(
      PRO_TABS.includes(name)
        ? requirePro(tabSelected(name))
        : tabSelected(name),
    );
  };
}
