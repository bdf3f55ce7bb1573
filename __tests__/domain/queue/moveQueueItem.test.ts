import fc from 'fast-check';
import { buildQueueItems } from '../../../dev/scenarios/queueRowBuilders';
import { moveQueueItem } from '../../../src/domain/queue/moveQueueItem';
import { getQueuedItems } from '../../../src/domain/queue/queuedItems';
import { groupQueueItems } from '../../../src/domain/queue/queueGroups';
import { updateRow } from '../../../src/domain/tables/edits';
import { applyEdits } from '../../../src/domain/tables/applyEdits';
import { buildTables } from '../../../test/tables';

function applyMove(tables, itemId, offset) {
  return applyEdits(
    tables,
    moveQueueItem(getQueuedItems(tables.queueItems), itemId, offset),
    1,
  );
}

function getGroupedIds(tables) {
  return groupQueueItems(getQueuedItems(tables.queueItems)).map(group =>
    group.items.map(item => item.id),
  );
}

test.each([
  ['item-1', 1, 2560],
  ['item-1', 2, 4096],
  ['item-3', -2, 0],
])('moving %s by %i writes only its order, %i', (itemId, offset, order) => {
  expect(moveQueueItem(buildQueueItems([{}, {}, {}]), itemId, offset)).toEqual([
    updateRow('queueItems', itemId, { order }),
  ]);
});

test('an item does not leave its group', () => {
  const items = buildQueueItems([{ project: 'A' }, { project: 'B' }]);

  expect(moveQueueItem(items, 'item-1', 1)).toEqual([]);
});

test('a group keeps its position when its first item moves down', () => {
  const tables = buildTables({
    queueItems: buildQueueItems([
      { project: 'A' },
      { project: 'B' },
      { project: 'A' },
    ]),
  });

  expect(getGroupedIds(applyMove(tables, 'item-1', 1))).toEqual([
    ['item-3', 'item-1'],
    ['item-2'],
  ]);
});

test('moves between two items that have the same order', () => {
  const tables = buildTables({
    queueItems: buildQueueItems(Array(3).fill({ order: 1024 })),
  });

  expect(getGroupedIds(applyMove(tables, 'item-1', 1))).toEqual([
    ['item-2', 'item-1', 'item-3'],
  ]);
});

test('any sequence of moves equals the same moves within arrays', () => {
  const fieldsList = fc.array(
    fc.record({
      project: fc.constantFrom('A', 'B', null),
      order: fc.integer({ min: 0, max: 12 }),
    }),
    { minLength: 1, maxLength: 10 },
  );
  const moves = fc.array(fc.tuple(fc.nat(), fc.integer({ min: -4, max: 4 })), {
    maxLength: 20,
  });

  fc.assert(
    fc.property(fieldsList, moves, (fields, moveList) => {
      const queueItems = buildQueueItems(fields);
      let tables = buildTables({ queueItems });
      const expected = getGroupedIds(tables);
      for (const [itemIndex, offset] of moveList) {
        const { id } = queueItems[itemIndex % queueItems.length];
        const ids = expected.find(groupIds => groupIds.includes(id));
        const index = ids.indexOf(id);
        ids.splice(index, 1);
        ids.splice(Math.max(0, index + offset), 0, id);
        tables = applyMove(tables, id, offset);
      }
      expect(getGroupedIds(tables)).toEqual(expected);
    }),
    { seed: 4, numRuns: 500 },
  );
});
