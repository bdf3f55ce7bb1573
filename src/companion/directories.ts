import { bytesToHex } from '@noble/hashes/utils.js';
import { getDefaultAccount } from '../domain/accounts/accounts';
import { computeDigest } from '../domain/pairing/digest';
import { getDeviceSettings } from '../domain/settings/settings';
import { purgeRow, upsertRow, type Edit } from '../domain/tables/edits';
import { getLiveRows, type Tables } from '../domain/tables/tables';
import type { DirectoryGrant } from './CompanionServices';
import type { CompanionStorage, Directory } from './openStorage';

const ID_BYTE_COUNT = 8;

export function isWithinDirectory(path: string, directory: string): boolean {
  return path === directory || path.startsWith(`${directory}/`);
}

/** Returns `path` with the home directory as "~". */
export function getDirectoryName({ path }: Pick<Directory, 'path'>): string {
  return path.replace(/^\/Users\/[^/]+/, '~');
}

export function updateDirectory(
  storage: CompanionStorage,
  id: string,
  fields: Partial<Directory>,
): void {
  storage.setDirectories(
    storage
      .getDirectories()
      .map(directory =>
        directory.id === id ? { ...directory, ...fields } : directory,
      ),
  );
}

/** Adds `grant`, or renews its bookmark. Returns false if it overlaps another directory, which would count usage twice. */
export function addDirectory(
  storage: CompanionStorage,
  grant: DirectoryGrant,
): boolean {
  const directories = storage.getDirectories();
  const overlapping = directories.find(
    ({ path }) =>
      isWithinDirectory(path, grant.path) ||
      isWithinDirectory(grant.path, path),
  );
  if (overlapping?.path === grant.path) {
    updateDirectory(storage, overlapping.id, grant);
    return true;
  }
  if (overlapping !== undefined) {
    return false;
  }
  // The same path gets the same id again, so removing and adding it never doubles the phone's totals.
  const { deviceId } = getDeviceSettings(storage.replica.getTables());
  const id = bytesToHex(
    computeDigest(deviceId, grant.path).slice(0, ID_BYTE_COUNT),
  );
  storage.setDirectories([...directories, { id, ...grant }]);
  return true;
}

/** Maps the first directory to the default account once iCloud has one. The others have their own limits, so the user chooses. */
export function assignDefaultAccount(storage: CompanionStorage): void {
  const [first, ...others] = storage.getDirectories();
  const { accounts } = storage.replica.getTables();
  if (
    !first ||
    first.accountId !== undefined ||
    getLiveRows(accounts).length === 0
  ) {
    return;
  }
  const { id } = getDefaultAccount(accounts);
  const isTaken = others.some(directory => directory.accountId === id);
  updateDirectory(storage, first.id, { accountId: isTaken ? null : id });
}

/** Gives the usage tables one account for each of `directories`, and no other. */
export function mirrorDirectories(
  usage: Tables,
  directories: readonly Directory[],
): Edit[] {
  return [
    ...Object.keys(usage.accounts)
      .filter(id => !directories.some(directory => directory.id === id))
      .map(id => purgeRow('accounts', id)),
    ...directories.flatMap((directory, index) =>
      upsertRow(usage, 'accounts', directory.id, {
        name: getDirectoryName(directory),
        createdAt: index,
        isDefault: index === 0,
      }),
    ),
  ];
}
