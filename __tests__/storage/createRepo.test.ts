import { buildAccount } from '../../dev/scenarios/rowBuilders';
import { createRepo } from '../../src/storage/createRepo';
import { createMemoryStorage } from '../../test/createMemoryHost';

const KEY = 'batnap.accounts';

function createTestRepo(storedText) {
  const storage = createMemoryStorage();
  if (storedText !== undefined) {
    storage.setItem(KEY, storedText);
  }
  return { storage, repo: createRepo(storage, () => 500) };
}

test('reports a table that was never written as missing', async () => {
  expect(await createTestRepo().repo.loadTable('accounts')).toEqual({
    status: 'missing',
  });
});

test('refuses a write before the table is loaded', async () => {
  await expect(createTestRepo().repo.saveTable('accounts', [])).rejects.toThrow(
    'not writable',
  );
});

test('refuses to overwrite a table from a newer version', async () => {
  const { repo } = createTestRepo('{"version":999}');
  await repo.loadTable('accounts');

  await expect(repo.saveTable('accounts', [])).rejects.toThrow('not writable');
});

test('keeps corrupt text under a quarantine key', async () => {
  const { repo, storage } = createTestRepo('{"vers');

  await repo.loadTable('accounts');

  expect(storage.getItem(`${KEY}.quarantine.500`)).toBe('{"vers');
});

test('restores a corrupt table from the last good copy', async () => {
  const { repo, storage } = createTestRepo();
  await repo.loadTable('accounts');
  await repo.saveTable('accounts', [buildAccount()]);
  storage.setItem(KEY, '{"vers');

  expect(await repo.loadTable('accounts')).toEqual({
    status: 'recovered',
    rows: [buildAccount()],
  });
});

test('loads the other 99 rows when one of 100 is invalid', async () => {
  const rows = Array.from({ length: 100 }, (_, index) =>
    buildAccount({ id: `account-${index}`, name: index === 7 ? 7 : 'Work' }),
  );
  const { repo } = createTestRepo(JSON.stringify({ version: 1, rows }));

  expect((await repo.loadTable('accounts')).rows).toHaveLength(99);
});
