import {
  buildAccountDeletionEdits,
  buildAccountNameEdits,
  buildDefaultAccountEdits,
} from '../../domain/accounts/accountEdits';
import { requirePro } from '../pro/requirePro';
import { changeDeviceSettings } from '../settings/settingsThunks';
import type { AppThunk } from '../storeTypes';
import { commitEdits, getEditContext } from '../tables/tableThunks';
import { sheetClosed, sheetOpened } from '../ui/uiSlice';
import { selectUnlockedAccounts } from './accountSelectors';

export function openAccounts(): AppThunk {
  return requirePro(sheetOpened({ name: 'accounts' }));
}

/** Shows the account `accountId` on this device and closes the switcher. */
export function switchAccount(accountId: string): AppThunk {
  const showAccount: AppThunk = dispatch => {
    dispatch(changeDeviceSettings({ selectedAccountId: accountId }));
    dispatch(sheetClosed());
  };
  return (dispatch, getState) => {
    const isUnlocked = selectUnlockedAccounts(getState()).some(
      ({ id }) => id === accountId,
    );
    dispatch(
      isUnlocked
        ? showAccount
        : requirePro(showAccount, { name: 'accountSwitcher' }),
    );
  };
}

/** Renames the account `accountId`, or adds one if it is null. */
export function saveAccount(accountId: string | null, name: string): AppThunk {
  return requirePro((dispatch, getState, services) =>
    dispatch(
      commitEdits(
        buildAccountNameEdits(
          getState().tables.accounts,
          accountId,
          name,
          getEditContext(services),
        ),
      ),
    ),
  );
}

export function makeDefaultAccount(accountId: string): AppThunk {
  return requirePro((dispatch, getState) =>
    dispatch(
      commitEdits(
        buildDefaultAccountEdits(getState().tables.accounts, accountId),
      ),
    ),
  );
}

export function deleteAccount(accountId: string): AppThunk {
  return requirePro((dispatch, getState, { clock }) =>
    dispatch(
      commitEdits(
        buildAccountDeletionEdits(getState().tables, accountId, clock.getNow()),
      ),
    ),
  );
}
