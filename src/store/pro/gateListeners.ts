import { t } from '../../i18n/i18n';
import type { ListenerContext, RootState } from '../storeTypes';
import { PRO_TABS } from '../ui/openTab';
import type { SheetName } from '../ui/sheetRequests';
import {
  sheetClosed,
  sheetOpened,
  tabSelected,
  toastShown,
} from '../ui/uiSlice';
import { selectIsPro } from './proSlice';
import { loadPrice } from './proThunks';
import { paywallRequested, type PaywallRequest } from './requirePro';

const PRO_SHEETS: readonly SheetName[] = [
  'accounts',
  'focusLink',
  'focusSettings',
  'focusStats',
  'pairing',
  'prices',
];

function selectIsPaywallOpen(state: RootState): boolean {
  return state.ui.sheet?.request.name === 'paywall';
}

/** Opens the paywall, continues past it when Pro unlocks, and leaves the Pro screens when Pro is lost. */
export function startGateListeners({
  dispatch,
  getState,
  services,
  startListening,
}: ListenerContext): void {
  let paywallRequest: PaywallRequest | null = null;

  function handlePaywallClosed(): void {
    const request = paywallRequest;
    paywallRequest = null;
    const state = getState();
    if (request === null || state.ui.sheet !== null) {
      return;
    }
    if (request.returnSheet !== undefined) {
      dispatch(sheetOpened(request.returnSheet));
    }
    if (selectIsPro(state)) {
      dispatch(request.action);
    }
  }

  function handleProUnlocked(): void {
    if (selectIsPaywallOpen(getState())) {
      dispatch(sheetClosed());
    }
    services.haptics.play('success');
    // The continued action may have shown a toast with Undo.
    if (getState().ui.toast === null) {
      dispatch(toastShown({ message: t('pro.unlocked') }));
    }
  }

  function handleProLost(): void {
    const { tab, sheet } = getState().ui;
    if (PRO_TABS.includes(tab)) {
      dispatch(tabSelected('Home'));
    }
    if (sheet !== null && PRO_SHEETS.includes(sheet.request.name)) {
      dispatch(sheetClosed());
    }
    dispatch(toastShown({ message: t('pro.lost') }));
  }

  startListening({
    actionCreator: paywallRequested,
    effect: ({ payload }) => {
      paywallRequest = payload;
      if (!selectIsPaywallOpen(getState())) {
        dispatch(sheetOpened({ name: 'paywall' }));
      }
    },
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsPaywallOpen(state) !== selectIsPaywallOpen(previousState),
    effect: () =>
      selectIsPaywallOpen(getState())
        ? dispatch(loadPrice())
        : handlePaywallClosed(),
  });
  startListening({
    predicate: (_action, state, previousState) =>
      state.storage.status === 'ready' &&
      selectIsPro(state) !== selectIsPro(previousState),
    effect: () =>
      selectIsPro(getState()) ? handleProUnlocked() : handleProLost(),
  });
}
