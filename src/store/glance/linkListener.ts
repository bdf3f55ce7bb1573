import { appStarted } from '../storage/storageSlice';
import type { ListenerContext } from '../storeTypes';
import { sheetCloseRequested } from '../ui/uiSlice';
import { openLink, selectIsLinkShown } from './openLink';

/** Opens each link. One that would discard a form's changes waits for the user's answer. */
export function startLinkListener({
  dispatch,
  getState,
  services,
  startListening,
}: ListenerContext): void {
  let deferredLink: string | null = null;

  function handleLink(link: string): void {
    const state = getState();
    if (
      state.ui.sheet !== null &&
      state.ui.hasUnsavedChanges &&
      !selectIsLinkShown(state, link)
    ) {
      dispatch(sheetCloseRequested());
      deferredLink = link;
    } else {
      dispatch(openLink(link));
    }
  }

  // The link source holds the links that arrive before the tables are loaded.
  startListening({
    actionCreator: appStarted,
    effect: () => {
      services.linkSource.subscribe(handleLink);
    },
  });

  startListening({
    predicate: (_action, { ui }) =>
      deferredLink !== null && (ui.sheet === null || ui.pendingExit === null),
    effect: () => {
      const link = deferredLink;
      deferredLink = null;
      if (link !== null && getState().ui.sheet === null) {
        dispatch(openLink(link));
      }
    },
  });
}
