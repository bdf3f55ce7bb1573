import { WORK_ACCOUNT_ID } from '../../../dev/scenarios/proScenarios';
import { buildStartLink } from '../../../src/domain/links/links';
import { MAX_LINK_LENGTH } from '../../../src/domain/links/parseLink';
import { getLiveRows } from '../../../src/domain/tables/tables';
import { HOUR_MS } from '../../../src/domain/time/durations';
import { selectCurrentAccount } from '../../../src/store/accounts/accountSelectors';
import { storageRetryRequested } from '../../../src/store/storage/storageSlice';
import { undoToastEdits } from '../../../src/store/tables/tableThunks';
import {
  discardCancelled,
  sheetClosed,
  sheetOpened,
  tabSelected,
  unsavedChangesReported,
} from '../../../src/store/ui/uiSlice';
import { selectRunningWindow } from '../../../src/store/usageWindow/windowSelectors';
import { flushPromises, launchStore } from '../../../test/launchStore';
import { parseTime } from '../../../test/time';

async function openLink(app, link) {
  app.services.linkSource.open(link);
  await flushPromises();
  return app.store.getState();
}

function getWindows(app) {
  return getLiveRows(app.store.getState().tables.usageWindows);
}

test('start starts a window now', async () => {
  const app = await launchStore();

  await openLink(app, 'batnap://start');

  expect(getWindows(app)).toMatchObject([{ end: parseTime('17:00') }]);
});

test('Undo removes the window that a link started', async () => {
  const app = await launchStore();
  await openLink(app, 'batnap://start');

  await app.dispatch(undoToastEdits());

  expect(getWindows(app)).toEqual([]);
});

test('start is refused while a window runs', async () => {
  const { ui } = await openLink(await launchStore('active'), 'batnap://start');

  expect(ui.sheet.request.name).toBe('startRefusal');
});

test('start with an account starts and shows that account', async () => {
  const app = await launchStore('pro-two-accounts');
  await app.advanceClock(HOUR_MS);

  const state = await openLink(app, buildStartLink(WORK_ACCOUNT_ID));

  expect(selectRunningWindow(state, parseTime('13:00'))).toMatchObject({
    accountId: WORK_ACCOUNT_ID,
    end: parseTime('18:00'),
  });
});

test('start with a deleted account starts nothing and says so', async () => {
  const app = await launchStore();

  const { ui } = await openLink(app, buildStartLink('deleted'));

  expect(getWindows(app)).toEqual([]);
  expect(ui.toast.message).toMatch('no window was started');
});

test('a link does not open a locked account', async () => {
  const app = await launchStore('pro-refunded');

  const state = await openLink(app, `batnap://home?account=${WORK_ACCOUNT_ID}`);

  expect(selectCurrentAccount(state).name).toBe('Personal');
});

test.each([
  ['paste', 'pasteUsage'],
  ['queue/add', 'queueItem'],
])('%s fills in its sheet and saves nothing', async (path, name) => {
  const app = await launchStore();
  const { tables } = app.store.getState();

  const state = await openLink(app, `batnap://${path}?text=Some%20text`);

  expect(state.ui.sheet.request).toEqual({ name, text: 'Some text' });
  expect(state.tables).toBe(tables);
});

test('focus opens the Focus tab with Pro', async () => {
  const { ui } = await openLink(await launchStore('pro'), 'batnap://focus');

  expect(ui.tab).toBe('Focus');
});

test('focus opens the paywall without Pro', async () => {
  const { ui } = await openLink(await launchStore(), 'batnap://focus');

  expect(ui.sheet.request.name).toBe('paywall');
});

test("an unknown link opens Home and closes another tab's sheet", async () => {
  const app = await launchStore();
  await app.dispatch(tabSelected('Queue'));
  await app.dispatch(sheetOpened({ name: 'sentItems' }));

  const { ui } = await openLink(app, 'batnap://nowhere');

  expect(ui).toMatchObject({ tab: 'Home', sheet: null });
});

test("returning through a widget keeps Home's open sheet", async () => {
  const app = await launchStore();
  await app.dispatch(sheetOpened({ name: 'pasteUsage' }));

  const { ui } = await openLink(app, 'batnap://home?account=account-1');

  expect(ui.sheet.request.name).toBe('pasteUsage');
});

test('a link that is too long says so', async () => {
  const link = `batnap://paste?text=${'a'.repeat(MAX_LINK_LENGTH)}`;

  const { ui } = await openLink(await launchStore(), link);

  expect(ui.toast.message).toBe('That link is too long to open');
});

test('a link that launches the app is carried out', async () => {
  const app = await launchStore((_now, { linkSource }) => {
    linkSource.open('batnap://start');
    return {};
  });

  expect(getWindows(app)).toHaveLength(1);
});

test('a link waits until unreadable storage has loaded', async () => {
  const app = await launchStore('storage-unreadable');
  await openLink(app, 'batnap://start');

  app.services.keyValueStore.faults.isReadFailing = false;
  await app.dispatch(storageRetryRequested());

  expect(getWindows(app)).toHaveLength(1);
});

describe('while a form has unsaved changes', () => {
  async function openLinkOverForm(link) {
    const app = await launchStore();
    await app.dispatch(sheetOpened({ name: 'editWindow' }));
    await app.dispatch(unsavedChangesReported(true));
    app.services.linkSource.open(link);
    return app;
  }

  test.each(['queue', 'paste', 'queue/add', 'start'])(
    'the link %s asks before discarding them',
    async path => {
      const app = await openLinkOverForm(`batnap://${path}`);

      expect(app.store.getState().ui).toMatchObject({
        tab: 'Home',
        sheet: { request: { name: 'editWindow' } },
        pendingExit: 'close',
      });
    },
  );

  test('a link to the shown tab asks nothing', async () => {
    const app = await openLinkOverForm('batnap://home');

    expect(app.store.getState().ui.pendingExit).toBeNull();
  });

  test('discarding them opens the link', async () => {
    const app = await openLinkOverForm('batnap://paste');

    await app.dispatch(sheetClosed());

    expect(app.store.getState().ui.sheet.request.name).toBe('pasteUsage');
  });

  test('keeping them drops the link', async () => {
    const app = await openLinkOverForm('batnap://paste');
    await app.dispatch(discardCancelled());

    await app.dispatch(sheetClosed());

    expect(app.store.getState().ui.sheet).toBeNull();
  });
});
