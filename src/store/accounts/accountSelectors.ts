import { createSelector } from '@reduxjs/toolkit';
import { getAccounts, getDefaultAccount } from '../../domain/accounts/accounts';
import type { RootState } from '../storeTypes';

const selectAccountTable = (state: RootState) => state.tables.accounts;

/** The accounts that the user can use, oldest first. */
export const selectUnlockedAccounts = createSelector(
  [selectAccountTable],
  getAccounts,
);

/** The account that the screens show. */
export const selectCurrentAccount = createSelector(
  [selectAccountTable],
  getDefaultAccount,
);
