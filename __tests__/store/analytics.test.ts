import {
  buildModelUsage,
  buildTokenCounts,
} from '../../dev/scenarios/analyticsRowBuilders';
import { DEFAULT_PRICES } from '../../src/domain/cost/defaultPrices';
import { insertRow } from '../../src/domain/tables/edits';
import { getLiveRows } from '../../src/domain/tables/tables';
import { DAY_MS } from '../../src/domain/time/durations';
import {
  selectPriceEntries,
  selectUserPriceCount,
  selectWeekCosts,
} from '../../src/store/analytics/analyticsSelectors';
import {
  restoreDefaultPrices,
  savePrices,
} from '../../src/store/analytics/priceThunks';
import { commitEdits } from '../../src/store/tables/tableThunks';
import { launchStore, restartStore } from '../../test/launchStore';

const OPUS_ID = 'claude-opus-5-6';
const PRICES = buildTokenCounts({ input: 1, output: 2 });

const getTables = app => app.store.getState().tables;
const getEntry = (app, priceId) =>
  selectPriceEntries(app.store.getState()).find(
    entry => entry.priceId === priceId,
  );

test('a launch archives old model usage, and a restart shows the same costs', async () => {
  const app = await launchStore('analytics-runs-out');
  const expectedCosts = selectWeekCosts(app.store.getState(), '2026-11-16');

  const restartedApp = await restartStore(app.host);

  expect(getLiveRows(getTables(restartedApp).costArchives)).toHaveLength(1);
  expect(selectWeekCosts(restartedApp.store.getState(), '2026-11-16')).toEqual(
    expectedCosts,
  );
});

test('an old row that arrives while the app runs is archived at once', async () => {
  const app = await launchStore('analytics-empty');
  const row = buildModelUsage({ weekStart: '2025-06-02', pct: 10 });

  await app.dispatch(commitEdits([insertRow('modelUsage', row.id, row)]));

  expect(getTables(app).modelUsage).toEqual({});
  expect(getLiveRows(getTables(app).costArchives)).toHaveLength(1);
});

test('a return to the foreground prunes old samples', async () => {
  const app = await launchStore('analytics-runs-out');
  await app.setForeground(false);
  await app.advanceClock(8 * DAY_MS);

  await app.setForeground(true);

  expect(getTables(app).burnSamples).toEqual({});
});

test('only the edited model is stored, so the others follow the shipped table', async () => {
  const app = await launchStore('analytics-empty');

  await app.dispatch(savePrices(OPUS_ID, PRICES));

  const { modelPrices } = getTables(await restartStore(app.host));
  expect(getLiveRows(modelPrices)).toMatchObject([
    { id: OPUS_ID, prices: PRICES },
  ]);
});

test('saving the shipped prices removes the edit', async () => {
  const app = await launchStore('analytics-empty');
  await app.dispatch(savePrices(OPUS_ID, PRICES));

  await app.dispatch(savePrices(OPUS_ID, DEFAULT_PRICES.get(OPUS_ID)));

  expect(getEntry(app, OPUS_ID).status).toBe('default');
});

test('restoring the defaults removes edits and added models', async () => {
  const app = await launchStore('analytics-empty');
  await app.dispatch(savePrices(OPUS_ID, PRICES));
  await app.dispatch(savePrices('new-model-1', PRICES));

  await app.dispatch(restoreDefaultPrices());

  expect(selectUserPriceCount(app.store.getState())).toBe(0);
});

test('a price can be edited again after a restore', async () => {
  const app = await launchStore('analytics-empty');
  await app.dispatch(savePrices(OPUS_ID, PRICES));
  await app.dispatch(restoreDefaultPrices());

  await app.dispatch(savePrices(OPUS_ID, PRICES));

  expect(getEntry(app, OPUS_ID).prices).toEqual(PRICES);
});

test('a used model without a price is first in the price list', async () => {
  const app = await launchStore('analytics-limit-reached');

  expect(selectPriceEntries(app.store.getState())[0]).toMatchObject({
    priceId: 'qwen4-coder-480b-instruct',
    status: 'missing',
  });
});

test('a free user who saves a price gets the paywall', async () => {
  const app = await launchStore('fresh');

  await app.dispatch(savePrices(OPUS_ID, PRICES));

  expect(app.store.getState().ui.sheet.request.name).toBe('paywall');
  expect(getTables(app).modelPrices).toEqual({});
});
