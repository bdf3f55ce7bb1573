import { buildQueueItems } from '../../dev/scenarios/queueRowBuilders';
import { MIN_ARCHIVE_BATCH_SIZE } from '../../src/domain/retention/archiveQueueItems';
import { updateRow } from '../../src/domain/tables/edits';
import { DAY_MS } from '../../src/domain/time/durations';
import {
  selectKnownProjects,
  selectQueuedItems,
  selectSentBatches,
} from '../../src/store/queue/queueSelectors';
import { deleteItem, requeueItems } from '../../src/store/queue/queueThunks';
import { cloudDeletionRequested } from '../../src/store/sync/syncSlice';
import { setSyncOn } from '../../src/store/sync/syncThunks';
import { undoToastEdits } from '../../src/store/tables/tableThunks';
import { createMemoryCloud } from '../../test/createMemoryHost';
import {
  createDevice,
  createHost,
  launchSnapshot,
  takeSnapshot,
} from '../../test/faults/createDevice';
import { leaveApp } from '../../test/faults/userScript';
import { restartStore } from '../../test/launchStore';
import { UNUSUAL_TEXTS } from '../../test/queue';
import { launchDevicePair, launchSyncDevice } from '../../test/syncDevices';
import { parseTime } from '../../test/time';

const SENT_AT = parseTime('12:00') - 91 * DAY_MS;

function buildSentItems(fieldsList = [], count = MIN_ARCHIVE_BATCH_SIZE) {
  return buildQueueItems(
    Array.from({ length: count }, (_, index) => ({
      status: 'sent',
      sentAt: SENT_AT,
      updatedAt: SENT_AT,
      ...fieldsList[index],
    })),
  );
}

function launchPhone(
  queueItems = buildSentItems(),
  cloud = createMemoryCloud(),
) {
  return launchSyncDevice('phone', cloud, {
    rows: { queueItems },
    syncOn: false,
  });
}

function getSentItems({ store }) {
  return selectSentBatches(store.getState()).flatMap(batch => batch.items);
}

const getQueuedTexts = ({ store }) =>
  selectQueuedItems(store.getState()).map(item => item.text);

test('a full batch of old sent items leaves the table', async () => {
  expect((await launchPhone()).getTables().queueItems).toEqual({});
});

test('less than a batch stays in the table', async () => {
  const phone = await launchPhone(buildSentItems([{ status: 'queued' }]));

  expect(phone.getTables().queueArchives).toEqual({});
});

test('archived items are listed unchanged after a restart', async () => {
  const texts = [...UNUSUAL_TEXTS, 'A\ttab'];
  const items = buildSentItems(texts.map(text => ({ text })));
  const phone = await launchPhone(items);

  expect(getSentItems(await restartStore(phone.host))).toEqual(items);
});

test('the project of old items is still suggested', async () => {
  const phone = await launchPhone(
    buildSentItems([{ project: 'A' }], MIN_ARCHIVE_BATCH_SIZE + 1),
  );

  expect(selectKnownProjects(phone.store.getState())).toMatchObject([
    { project: 'A' },
  ]);
});

test('an archived item can be requeued', async () => {
  const phone = await launchPhone();

  await phone.dispatch(requeueItems(getSentItems(phone).slice(0, 1)));

  expect(getQueuedTexts(phone)).toEqual(['Idea 1']);
  expect(getSentItems(phone)).toHaveLength(MIN_ARCHIVE_BATCH_SIZE - 1);
});

test('Undo sends a requeued archived item back', async () => {
  const phone = await launchPhone();
  await phone.dispatch(requeueItems(getSentItems(phone).slice(0, 1)));

  await phone.dispatch(undoToastEdits());

  expect(getSentItems(phone)).toHaveLength(MIN_ARCHIVE_BATCH_SIZE);
});

test('the text of a deleted archived item is erased after 7 days', async () => {
  const phone = await launchPhone(buildSentItems([{ text: 'Secret' }]));
  await phone.dispatch(deleteItem('item-1'));

  await leaveApp(phone, 7 * DAY_MS);

  expect([...phone.host.deviceStorage.items.values()].join()).not.toContain(
    'Secret',
  );
});

test('no item is lost or doubled by a kill between any two writes of archiving', async () => {
  const items = buildSentItems().map(item => ({
    ...item,
    updatedAt: parseTime('12:00'),
  }));
  const host = createHost();
  host.deviceStorage.setItem(
    'batnap.queueItems',
    JSON.stringify({ version: 1, rows: items }),
  );
  const app = createDevice(host);
  await app.relaunch();
  const snapshots = [];
  const { setItem } = app.services.keyValueStore;
  app.services.keyValueStore.setItem = (key, text) => {
    snapshots.push(takeSnapshot(host));
    return setItem(key, text);
  };

  await leaveApp(app, 91 * DAY_MS);

  expect(snapshots).toHaveLength(4);
  for (const snapshot of snapshots) {
    expect(getSentItems(await launchSnapshot(snapshot))).toEqual(items);
  }
});

describe('sync', () => {
  /** Both devices have every item in their archive. */
  async function launchArchivedPair() {
    const pair = await launchDevicePair({ queueItems: buildSentItems() });
    await leaveApp(pair.phone);
    await leaveApp(pair.ipad);
    return pair;
  }

  test('uploads the items that were archived while it was off', async () => {
    const cloud = createMemoryCloud();
    const phone = await launchPhone(buildSentItems(), cloud);

    await phone.dispatch(setSyncOn(true));

    const ipad = await launchSyncDevice('ipad', cloud);
    expect(getSentItems(ipad)).toHaveLength(MIN_ARCHIVE_BATCH_SIZE);
  });

  test('uploads the archive again after the iCloud data was deleted', async () => {
    const { cloud, phone, ipad } = await launchArchivedPair();
    await ipad.dispatch(setSyncOn(false));
    await phone.dispatch(cloudDeletionRequested());

    await phone.dispatch(setSyncOn(true));

    const newDevice = await launchSyncDevice('new', cloud);
    expect(getSentItems(newDevice)).toHaveLength(MIN_ARCHIVE_BATCH_SIZE);
  });

  test("keeps two devices' edits of an archived item", async () => {
    const { phone, ipad, editOffline } = await launchArchivedPair();

    await editOffline(async () => {
      await phone.dispatch(requeueItems(getSentItems(phone).slice(0, 1)));
      await ipad.commit(updateRow('queueItems', 'item-1', { text: 'New' }));
    });

    expect([phone, ipad].map(getQueuedTexts)).toEqual([['New'], ['New']]);
  });

  test('a full pull leaves both queue tables untouched', async () => {
    const { phone } = await launchArchivedPair();
    const saveTable = jest.spyOn(phone.services.repo, 'saveTable');

    await leaveApp(phone, 31 * DAY_MS);

    expect(new Set(saveTable.mock.calls.map(([name]) => name))).toEqual(
      new Set(['syncState']),
    );
  });
});
