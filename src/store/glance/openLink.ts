import { parseLink } from '../../domain/links/parseLink';
import { t } from '../../i18n/i18n';
import {
  selectCurrentAccount,
  selectUnlockedAccounts,
} from '../accounts/accountSelectors';
import { switchAccount } from '../accounts/accountThunks';
import { type AppThunk, type RootState } from '../storeTypes';
import { openTab } from '../ui/openTab';
import {
  sheetClosed,
  sheetOpened,
  toastShown,
  type TabName,
} from '../ui/uiSlice';
import { startCurrentWindow } from '../usageWindow/windowThunks';

/** Returns true if `link` leads to what is shown, so that opening it keeps the open sheet. */
export function selectIsLinkShown(state: RootState, link: string): boolean {
  const command = parseLink(link);
  const { tab } = state.ui;
  switch (command.name) {
    case 'home':
      return (
        tab === 'Home' &&
        (command.accountId === null ||
          command.accountId === selectCurrentAccount(state).id)
      );
    case 'queue':
      return tab === 'Queue';
    case 'focus':
      return tab === 'Focus';
    default:
      return false;
  }
}

/** A sheet stays open only if its tab is already shown. */
function showTab(name: TabName): AppThunk {
  return (dispatch, getState) => {
    if (getState().ui.tab !== name) {
      dispatch(sheetClosed());
      dispatch(openTab(name));
    }
  };
}

/** Shows Home with the account `accountId`. Returns false if that account is deleted or locked. */
function showAccount(accountId: string | null): AppThunk<boolean> {
  return (dispatch, getState) => {
    dispatch(showTab('Home'));
    const state = getState();
    if (accountId === null || accountId === selectCurrentAccount(state).id) {
      return true;
    }
    if (!selectUnlockedAccounts(state).some(({ id }) => id === accountId)) {
      return false;
    }
    dispatch(switchAccount(accountId));
    return true;
  };
}

/** Carries out a batnap:// link. Any app can open one, so only Start saves anything, and it has Undo. */
export function openLink(link: string): AppThunk {
  return dispatch => {
    const command = parseLink(link);
    switch (command.name) {
      case 'home':
        dispatch(showAccount(command.accountId));
        break;
      case 'start':
        if (dispatch(showAccount(command.accountId))) {
          dispatch(startCurrentWindow(null));
        } else {
          dispatch(toastShown({ message: t('glance.link.unknownAccount') }));
        }
        break;
      case 'paste':
        dispatch(showTab('Home'));
        dispatch(sheetOpened({ name: 'pasteUsage', text: command.text }));
        break;
      case 'addIdea':
        dispatch(showTab('Queue'));
        dispatch(sheetOpened({ name: 'queueItem', text: command.text }));
        break;
      case 'queue':
        dispatch(showTab('Queue'));
        break;
      case 'focus':
        dispatch(showTab('Focus'));
        break;
      case 'tooLong':
        dispatch(showTab('Home'));
        dispatch(toastShown({ message: t('glance.link.tooLong') }));
        break;
    }
  };
}
