import { ensureDefaultAccount } from '../../domain/accounts/accounts';
import {
  ensureDeviceId,
  ensureSettingsRows,
} from '../../domain/settings/settings';
import { deleteOrphanRows } from '../../domain/tables/orphanRows';
import { t } from '../../i18n/i18n';
import type { AppThunk } from '../storeTypes';
import { commitEdits, getEditContext } from '../tables/tableThunks';

/** Creates the rows that the app relies on, and deletes those that an interrupted write left. */
export function repairTables(): AppThunk {
  return (dispatch, getState, services) => {
    const { tables } = getState();
    dispatch(
      commitEdits([
        ...ensureSettingsRows(tables),
        ...ensureDeviceId(tables, services.createId),
        ...ensureDefaultAccount(
          tables.accounts,
          t('common.defaultAccountName'),
          getEditContext(services),
        ),
        ...deleteOrphanRows(tables),
      ]),
    );
  };
}
