import { getTableKey } from '../../src/storage/createRepo';

/** Each function returns the damaged form of a table's stored text. */
export const CORRUPTIONS = {
  truncated: text => text.slice(0, text.length / 2),
  'not a table': () => '[null]',
  'with an invalid row': text => text.replace('"updatedAt":', '"updatedAt_":'),
};

/** Returns `snapshot` with the table `name` damaged by `corrupt`, and its backup too if `includesBackup`. */
export function corruptTable(snapshot, name, corrupt, { includesBackup }) {
  const key = getTableKey(name);
  const device = new Map(snapshot.device);
  const text = corrupt(device.get(key) ?? '{"rows":[{"updatedAt":0}]}');
  device.set(key, text);
  if (includesBackup) {
    device.set(`${key}.backup`, text);
  }
  return { ...snapshot, device };
}
