import { ACCOUNT_ID } from '../../../dev/scenarios/rowBuilders';
import { applyEdits } from '../../../src/domain/tables/applyEdits';
import {
  deleteRow,
  invertEdits,
  updateRow,
} from '../../../src/domain/tables/edits';
import { buildTables } from '../../../test/tables';

const tables = buildTables();
const rename = [updateRow('accounts', ACCOUNT_ID, { name: 'Work' })];

test('an update stamps the row', () => {
  expect(applyEdits(tables, rename, 500).accounts[ACCOUNT_ID]).toMatchObject({
    name: 'Work',
    updatedAt: 500,
  });
});

test('an update that changes no field returns the same tables', () => {
  expect(
    applyEdits(
      tables,
      [updateRow('accounts', ACCOUNT_ID, { name: 'Personal' })],
      500,
    ),
  ).toBe(tables);
});

test('a delete leaves a tombstone', () => {
  expect(
    applyEdits(tables, [deleteRow('accounts', ACCOUNT_ID)], 500).accounts[
      ACCOUNT_ID
    ].deletedAt,
  ).toBe(500);
});

test('undoing an update keeps a later change to another field', () => {
  const laterTables = applyEdits(
    tables,
    [...rename, updateRow('accounts', ACCOUNT_ID, { isDefault: false })],
    500,
  );

  const undoneTables = applyEdits(
    laterTables,
    invertEdits(tables, rename),
    600,
  );

  expect(undoneTables.accounts[ACCOUNT_ID]).toMatchObject({
    name: 'Personal',
    isDefault: false,
  });
});

test('undoing the delete of a row that was already deleted leaves it deleted', () => {
  const deletion = [deleteRow('accounts', ACCOUNT_ID)];
  const deletedTables = applyEdits(tables, deletion, 500);

  expect(invertEdits(deletedTables, deletion)).toEqual([]);
});
