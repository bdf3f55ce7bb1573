import { updateRow } from '../../src/domain/tables/edits';
import { HOUR_MS } from '../../src/domain/time/durations';
import {
  composeKickoff,
  copyKickoffAndStart,
} from '../../src/store/queue/kickoffThunks';
import {
  discardDraft,
  readFormSource,
  saveItem,
} from '../../src/store/queue/queueFormThunks';
import { DRAFT_WRITE_INTERVAL_MS } from '../../src/store/queue/queueListeners';
import {
  selectQueuedItems,
  selectSentBatches,
} from '../../src/store/queue/queueSelectors';
import { draftChanged } from '../../src/store/queue/queueSlice';
import {
  deleteItem,
  requeueItems,
  toggleSelection,
} from '../../src/store/queue/queueThunks';
import {
  commitEdits,
  undoToastEdits,
} from '../../src/store/tables/tableThunks';
import { sheetClosed, sheetOpened } from '../../src/store/ui/uiSlice';
import { selectRunningWindow } from '../../src/store/usageWindow/windowSelectors';
import { launchStore, restartStore } from '../../test/launchStore';
import { MIXED_KICKOFF_TEXT } from '../../test/queue';

const ALL_TEXTS = ['Fix login', 'Read docs', 'Add tests'];
const CONTENT = { text: 'New', project: null, repoPath: null, branch: null };

const getItems = app => selectQueuedItems(app.store.getState());
const getTexts = app => getItems(app).map(item => item.text);
const getWindow = app =>
  selectRunningWindow(app.store.getState(), app.services.clock.getNow());

describe('kickoff', () => {
  test('compose sends only the ticked items', async () => {
    const app = await launchStore('queue-mixed');
    await app.dispatch(toggleSelection(getItems(app).slice(0, 1)));

    await app.dispatch(composeKickoff());

    expect(getTexts(app)).toEqual(['Read docs', 'Add tests']);
  });

  test.each([composeKickoff, copyKickoffAndStart])(
    '%p changes nothing if the copy fails',
    async createThunk => {
      const app = await launchStore('queue-mixed');
      app.services.clipboard.writeText = () =>
        Promise.reject(new Error('refused'));
      await app.dispatch(toggleSelection(getItems(app)));

      await app.dispatch(createThunk());

      expect(getTexts(app)).toEqual(ALL_TEXTS);
      expect(getWindow(app)).toBeNull();
      expect(app.store.getState().ui.toast.message).toBe(
        'Couldn’t copy. Try again.',
      );
    },
  );

  test('copy and start sends the whole queue if nothing is ticked', async () => {
    const app = await launchStore('queue-mixed');

    await app.dispatch(copyKickoffAndStart());

    expect(await app.services.clipboard.readText()).toBe(MIXED_KICKOFF_TEXT);
    expect(getTexts(app)).toEqual([]);
    expect(getWindow(app).end).toBe(app.services.clock.getNow() + 5 * HOUR_MS);
  });

  test('copy and start sends only the ticked items if there are any', async () => {
    const app = await launchStore('queue-mixed');
    await app.dispatch(toggleSelection(getItems(app).slice(1)));

    await app.dispatch(copyKickoffAndStart());

    expect(getTexts(app)).toEqual(['Fix login']);
  });

  test('one Undo removes the window and requeues the items', async () => {
    const app = await launchStore('queue-mixed');
    await app.dispatch(copyKickoffAndStart());

    await app.dispatch(undoToastEdits());

    expect(getWindow(app)).toBeNull();
    expect(getTexts(app)).toEqual(ALL_TEXTS);
  });

  test('a second tap on copy and start keeps the first kickoff on the clipboard', async () => {
    const app = await launchStore('queue-mixed');
    await app.dispatch(toggleSelection(getItems(app).slice(0, 1)));
    await app.dispatch(copyKickoffAndStart());

    await app.dispatch(copyKickoffAndStart());

    expect(await app.services.clipboard.readText()).toContain('Fix login');
    expect(getTexts(app)).toEqual(['Read docs', 'Add tests']);
  });

  test('requeued items return in their order, before newer items', async () => {
    const app = await launchStore('queue-mixed');
    await app.dispatch(copyKickoffAndStart());
    await app.dispatch(
      saveItem(await app.dispatch(readFormSource({})), CONTENT),
    );

    await app.dispatch(
      requeueItems(selectSentBatches(app.store.getState())[0].items),
    );

    expect(getTexts(app)).toEqual([...ALL_TEXTS, 'New']);
  });
});

test('an edit keeps the fields that changed elsewhere while the form was open', async () => {
  const app = await launchStore('queue-mixed');
  const source = await app.dispatch(readFormSource({ itemId: 'item-2' }));
  await app.dispatch(
    commitEdits([updateRow('queueItems', 'item-2', { branch: 'remote' })]),
  );

  await app.dispatch(saveItem(source, CONTENT));

  expect(getItems(app)[1]).toMatchObject({ text: 'New', branch: 'remote' });
});

describe('draft', () => {
  const typeDraft = (app, text, itemId = null) =>
    app.dispatch(draftChanged({ id: 'draft-1', itemId, changes: { text } }));
  const readText = async (app, request = {}) =>
    (await app.dispatch(readFormSource(request))).initialValues.text;

  async function launchWithDraft(itemId) {
    const app = await launchStore('queue-mixed');
    await app.dispatch(sheetOpened({ name: 'queueItem' }));
    await typeDraft(app, 'Half an idea', itemId);
    return app;
  }

  test('is written once for a burst of keystrokes', async () => {
    const app = await launchStore('queue-mixed');
    const saveTable = jest.spyOn(app.services.repo, 'saveTable');

    for (const text of ['H', 'Ha', 'Hal']) {
      await typeDraft(app, text);
    }
    await app.advanceClock(DRAFT_WRITE_INTERVAL_MS);

    expect(saveTable.mock.calls.map(([name]) => name)).toEqual(['queueDrafts']);
  });

  test.each([
    ['the write interval', app => app.advanceClock(DRAFT_WRITE_INTERVAL_MS)],
    ['closing the sheet', app => app.dispatch(sheetClosed())],
    ['leaving the app', app => app.setForeground(false)],
  ])('survives a kill after %s', async (_name, action) => {
    const app = await launchWithDraft();

    await action(app);

    expect(await readText(await restartStore(app.host))).toBe('Half an idea');
  });

  test('of an edit belongs to its item only', async () => {
    const app = await launchWithDraft('item-1');

    await app.dispatch(sheetClosed());

    expect(await readText(app, { itemId: 'item-1' })).toBe('Half an idea');
    expect(await readText(app)).toBe('');
  });

  test('survives the saving of an idea from a link', async () => {
    const app = await launchWithDraft();
    await app.dispatch(sheetOpened({ name: 'queueItem', text: 'From a link' }));
    const source = await app.dispatch(readFormSource({ text: 'From a link' }));

    await app.dispatch(saveItem(source, CONTENT));

    expect(source.initialValues.text).toBe('From a link');
    expect(await readText(app)).toBe('Half an idea');
  });

  test('is removed when the item is saved', async () => {
    const app = await launchWithDraft();
    await app.advanceClock(DRAFT_WRITE_INTERVAL_MS);
    await typeDraft(app, 'A whole idea');

    await app.dispatch(
      saveItem(await app.dispatch(readFormSource({})), CONTENT),
    );
    await app.dispatch(sheetClosed());

    expect(await readText(app)).toBe('');
  });

  test('can be discarded, with Undo', async () => {
    const app = await launchWithDraft();

    await app.dispatch(discardDraft('draft-1'));
    expect(await readText(app)).toBe('');

    await app.dispatch(undoToastEdits());
    expect(await readText(app)).toBe('Half an idea');
  });

  test('of a deleted item is purged at the next launch', async () => {
    const app = await launchWithDraft('item-1');
    await app.dispatch(sheetClosed());
    await app.dispatch(deleteItem('item-1'));

    const { store } = await restartStore(app.host);

    expect(store.getState().tables.queueDrafts).toEqual({});
  });
});
