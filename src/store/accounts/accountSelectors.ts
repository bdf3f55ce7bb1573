import { createSelector } from '@reduxjs/toolkit';
import { getAccounts, getDefaultAccount } from '../../domain/accounts/accounts';
import { selectIsPro } from '../pro/proSlice';
import { selectDeviceSettings } from '../settings/settingsSelectors';
import type { RootState } from '../storeTypes';

const selectAccountTable = (state: RootState) => state.tables.accounts;

/** Every account, locked ones included, oldest first. */
export const selectAccounts = createSelector([selectAccountTable], getAccounts);

const selectDefaultAccount = createSelector(
  [selectAccountTable],
  getDefaultAccount,
);

/** The accounts that the user can use, oldest first. Without Pro that is the default account. */
export const selectUnlockedAccounts = createSelector(
  [
    selectAccounts,
    selectDefaultAccount,
    (state: RootState) => selectIsPro(state),
  ],
  (accounts, defaultAccount, isPro) =>
    accounts.filter(account => isPro || account === defaultAccount),
);

/** The account that the screens show: the selected one, or the default if that is deleted or locked. */
export const selectCurrentAccount = createSelector(
  [
    selectUnlockedAccounts,
    selectDefaultAccount,
    (state: RootState) => selectDeviceSettings(state).selectedAccountId,
  ],
  (accounts, defaultAccount, selectedAccountId) =>
    accounts.find(account => account.id === selectedAccountId) ??
    defaultAccount,
);
