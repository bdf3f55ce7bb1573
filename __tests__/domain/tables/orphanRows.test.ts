import {
  ACCOUNT_ID,
  buildAccount,
  buildRow,
  buildUsageWindow,
} from '../../../dev/scenarios/rowBuilders';
import { buildAccountDeletionEdits } from '../../../src/domain/accounts/accountEdits';
import { deleteRow } from '../../../src/domain/tables/edits';
import { deleteOrphanRows } from '../../../src/domain/tables/orphanRows';
import { buildTables } from '../../../test/tables';

const SAMPLE = { ...buildRow('sample'), windowId: 'window-1' };
const WORK_ACCOUNT = buildAccount({ id: 'work', isDefault: false });

test.each([
  'usageWindows',
  'weeklyLimits',
  'modelUsage',
  'costArchives',
  'resetPlans',
])('deleting an account deletes only its rows of %s', tableName => {
  const tables = buildTables({
    accounts: [buildAccount(), WORK_ACCOUNT],
    [tableName]: [
      { ...buildRow('kept'), accountId: ACCOUNT_ID },
      { ...buildRow('removed'), accountId: 'work' },
    ],
  });

  const edits = buildAccountDeletionEdits(tables, 'work', 1);

  expect(edits.filter(edit => edit.table !== 'accounts')).toEqual([
    deleteRow(tableName, 'removed'),
  ]);
});

test.each([
  ['live', null],
  ['already deleted', 1],
])(
  'deletes the samples of a deleted account’s %s window',
  (_name, deletedAt) => {
    const tables = buildTables({
      accounts: [buildAccount(), { ...WORK_ACCOUNT, deletedAt: 1 }],
      usageWindows: [
        buildUsageWindow({ accountId: 'work', end: 0, deletedAt }),
      ],
      burnSamples: [SAMPLE],
    });

    expect(deleteOrphanRows(tables)).toContainEqual(
      deleteRow('burnSamples', 'sample'),
    );
  },
);

test('keeps the samples of a discarded window, for Undo', () => {
  const tables = buildTables({
    usageWindows: [buildUsageWindow({ end: 0, deletedAt: 1 })],
    burnSamples: [SAMPLE],
  });

  expect(deleteOrphanRows(tables)).toEqual([]);
});

test('deletes a local row whose parent is absent', () => {
  expect(deleteOrphanRows(buildTables({ burnSamples: [SAMPLE] }))).toEqual([
    deleteRow('burnSamples', 'sample'),
  ]);
});

test('keeps a pulled row whose parent has not arrived', () => {
  const tables = buildTables({
    burnSamples: [{ ...SAMPLE, sync: { isSent: true } }],
  });

  expect(deleteOrphanRows(tables)).toEqual([]);
});
