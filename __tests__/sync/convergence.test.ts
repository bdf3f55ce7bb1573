import fc from 'fast-check';
import { updateSettings } from '../../src/domain/settings/settings';
import { SYNCED_TABLE_NAMES } from '../../src/domain/sync/syncedTables';
import { eraseOldTombstones } from '../../src/domain/sync/tombstones';
import { countUnsentRows } from '../../src/domain/sync/unsentRows';
import {
  deleteRow,
  insertRow,
  restoreRow,
  updateRow,
} from '../../src/domain/tables/edits';
import { getLiveRows } from '../../src/domain/tables/tables';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { startWindow } from '../../src/domain/usageWindow/windowEdits';
import { DEFAULT_CLOUD_CONDITIONS } from '../../test/createFakeCloudDatabase';
import {
  createMemoryCloud,
  createMemoryHost,
} from '../../test/createMemoryHost';
import { createSimulatedDevice } from '../../test/createSimulatedDevice';
import { buildQueueRow } from '../../test/syncDevices';
import { parseTime } from '../../test/time';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 300);
const SETTLING_ROUND_COUNT = 4;
// The third device was restored from a backup of the first.
const DEVICE_IDS = ['phone', 'ipad', 'phone'];

function pickRow(rows, value) {
  return rows[value % rows.length];
}

function pickItem(device, value) {
  return pickRow(getLiveRows(device.getTables().queueItems), value);
}

function commitToRow(device, row, getEdit) {
  device.commit(row === undefined ? [] : [getEdit(row.id)]);
}

/** Each takes a device, a random integer and the record of the history. */
const OPERATIONS = {
  async addItem(device, value, history) {
    const id = device.host.createId();
    const fields = buildQueueRow(id, { text: `Idea ${value}` });
    device.commit([insertRow('queueItems', id, fields)]);
    await device.save();
    history.addedIds.add(id);
  },
  editItem(device, value) {
    const fields = pickRow(
      [{ text: `Text ${value}` }, { order: value }, { project: `P${value}` }],
      Math.floor(value / 16),
    );
    commitToRow(device, pickItem(device, value), id =>
      updateRow('queueItems', id, fields),
    );
  },
  async deleteItem(device, value, history) {
    commitToRow(device, pickItem(device, value), id => {
      history.deletedIds.add(id);
      return deleteRow('queueItems', id);
    });
    await device.save();
  },
  undoDelete(device, value, history) {
    const tombstones = Object.values(device.getTables().queueItems).filter(
      row => row.deletedAt !== null,
    );
    commitToRow(device, pickRow(tombstones, value), id => {
      history.restoredIds.add(id);
      return restoreRow('queueItems', id);
    });
  },
  changeSetting: (device, value) =>
    device.commit([
      updateSettings({
        [pickRow(['focusMin', 'longBreakMin'], Math.floor(value / 16))]:
          1 + (value % 60),
      }),
    ]),
  addAccount(device, value) {
    const { now, createId } = device.getContext();
    const fields = { name: `A${value}`, createdAt: now, isDefault: false };
    device.commit([insertRow('accounts', createId(), fields)]);
  },
  deleteAccount(device, value) {
    const accounts = getLiveRows(device.getTables().accounts);
    if (accounts.length > 1) {
      device.commit([deleteRow('accounts', pickRow(accounts, value).id)]);
    }
  },
  startWindow(device, value) {
    const context = device.getContext();
    const tables = device.getTables();
    const { id } = pickRow(getLiveRows(tables.accounts), value);
    device.commit(startWindow(tables, id, context.now, context).edits ?? []);
  },
  eraseTombstones: device =>
    device.commit(
      eraseOldTombstones(device.getTables(), device.getContext().now),
    ),
  sync: device => device.sync(),
  /** The run overlaps the operations that follow. */
  startSync: device => void device.sync(),
  save: device => device.save(),
  kill: (device, value) => device.kill(value % 4),
  setOffline: (device, value) =>
    device.network.update({ isOffline: value % 3 === 0 }),
  setConditions: (device, value) =>
    device.conditions.update({
      isReplyLost: value % 5 === 0,
      isFull: value % 7 === 0,
      isReordering: value % 2 === 0,
      isRepeating: value % 3 === 0,
      pageSize: 1 + (value % 11),
      maxBatchSize: 1 + (value % 13),
    }),
  advanceTime(_device, value, history) {
    history.now += pickRow([MINUTE_MS, HOUR_MS, 8 * DAY_MS], value);
  },
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(
    ...Object.keys(OPERATIONS),
    ...['sync', 'sync', 'sync', 'sync', 'editItem', 'editItem'],
  ),
  deviceIndex: fc.nat(DEVICE_IDS.length - 1),
  value: fc.nat(999),
});

const clockOffsetsArbitrary = fc.array(fc.integer({ min: -12, max: 12 }), {
  minLength: DEVICE_IDS.length,
  maxLength: DEVICE_IDS.length,
});

async function runHistory(clockOffsetHours, steps) {
  const cloud = createMemoryCloud();
  const history = {
    now: parseTime('12:00'),
    addedIds: new Set(),
    deletedIds: new Set(),
    restoredIds: new Set(),
  };
  const devices = await Promise.all(
    DEVICE_IDS.map((deviceId, index) =>
      createSimulatedDevice(
        createMemoryHost(`device${index}`, cloud),
        deviceId,
        () => history.now + clockOffsetHours[index] * HOUR_MS,
      ),
    ),
  );
  for (const { operation, deviceIndex, value } of steps) {
    await OPERATIONS[operation](devices[deviceIndex], value, history);
  }
  for (const device of devices) {
    device.network.update({ isOffline: false });
    device.conditions.update(DEFAULT_CLOUD_CONDITIONS);
  }
  for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
    for (const device of devices) {
      await device.sync();
    }
  }
  return { devices, history };
}

const getSyncedTables = device =>
  SYNCED_TABLE_NAMES.map(name => device.getTables()[name]);

function expectConvergence(devices) {
  for (const device of devices) {
    expect(device.host.errors).toEqual([]);
    expect(countUnsentRows(device.getTables())).toBe(0);
    expect(getSyncedTables(device)).toEqual(getSyncedTables(devices[0]));
  }
}

test(
  'three devices converge, no deleted row returns, and no other queue item is lost',
  () =>
    fc.assert(
      fc.asyncProperty(
        clockOffsetsArbitrary,
        fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
        async (clockOffsetHours, steps) => {
          const { devices, history } = await runHistory(
            clockOffsetHours,
            steps,
          );

          expectConvergence(devices);
          const { accounts, queueItems } = devices[0].getTables();
          const isNotRestored = id => !history.restoredIds.has(id);
          expect(
            getLiveRows(queueItems)
              .map(row => row.id)
              .filter(isNotRestored)
              .sort(),
          ).toEqual(
            [...history.addedIds]
              .filter(id => !history.deletedIds.has(id))
              .sort(),
          );
          expect(
            getLiveRows(accounts).filter(row => row.isDefault),
          ).toHaveLength(1);
        },
      ),
      { seed: 20270113, numRuns: HISTORY_COUNT },
    ),
  Math.max(60_000, HISTORY_COUNT * 200),
);
