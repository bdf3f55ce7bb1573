import { HOUR_MS } from '../src/domain/time/durations';
import {
  advanceClock,
  expect,
  getButton,
  openScenario,
  openTab,
  tapButton,
  test,
} from './support/test';

async function openAnalytics(page, scenario) {
  await openScenario(page, scenario);
  await openTab(page, 'Analytics');
}

const getField = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

test('Home shows the verdict, which does not slide as time passes', async ({
  page,
}) => {
  await openScenario(page, 'analytics-runs-out');
  await expect(page.getByText('Runs out around 1:53 PM')).toBeVisible();

  await advanceClock(page, HOUR_MS);

  await expect(page.getByText('Runs out around 1:53 PM')).toBeVisible();
});

test('Home shows "Lasts until reset" for a prediction past the end', async ({
  page,
}) => {
  await openScenario(page, 'analytics-lasts');

  await expect(page.getByText('Lasts until reset')).toBeVisible();
});

test('one sample shows "Not enough data"', async ({ page }) => {
  await openAnalytics(page, 'analytics-one-sample');

  await expect(page.getByText('Not enough data')).toBeVisible();
});

test('a pasted percent has no cost and points to the Mac companion', async ({
  page,
}) => {
  await openAnalytics(page, 'analytics-one-sample');

  await expect(
    page.getByLabel('Opus, cost unknown, 34% of its weekly limit'),
  ).toContainText('–');
  await expect(page.getByText('Costs need the Mac companion')).toBeVisible();
});

test('both charts have a spoken summary', async ({ page }) => {
  await openAnalytics(page, 'analytics-runs-out');

  await expect(
    page.getByRole('img', { name: /Projected to reach 100% at 1:53\sPM/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('img', { name: /Week of Nov 23: \$/ }),
  ).toBeVisible();
});

test('paging stops at the oldest archived week', async ({ page }) => {
  await openAnalytics(page, 'analytics-lasts');

  await getButton(page, 'Previous week').click({ clickCount: 20 });

  await expect(page.getByText('Sep 28 – Oct 4, 2026')).toBeVisible();
  await expect(page.getByLabel(/^Sonnet 5\.6, \$/)).toBeVisible();
});

test('a price with a decimal comma reprices the week', async ({ page }) => {
  await openAnalytics(page, 'analytics-lasts');
  await expect(page.getByLabel(/^Sonnet 5\.6, \$42\.7/)).toBeVisible();
  await tapButton(page, 'Model prices');
  await tapButton(page, /^Sonnet 5\.6, /);

  await getField(page, 'Output').fill('20,5');
  await tapButton(page, 'Save');
  await tapButton(page, 'Close');

  await expect(page.getByLabel(/^Sonnet 5\.6, \$64\.09/)).toBeVisible();
});

test('a negative price is refused, and the form keeps its text', async ({
  page,
}) => {
  await openAnalytics(page, 'analytics-empty');
  await tapButton(page, 'Model prices');
  await tapButton(page, /^Opus 5\.6, /);

  await getField(page, 'Input').fill('-4');
  await tapButton(page, 'Save');

  await expect(page.getByText('A price can’t be negative.')).toBeVisible();
  await expect(getField(page, 'Input')).toHaveValue('-4');
});

test('a model added in Settings is removed by restoring the defaults', async ({
  page,
}) => {
  await openScenario(page, 'analytics-empty');
  await openTab(page, 'Settings');
  await tapButton(page, /^Model prices/);
  await tapButton(page, 'Add a model');
  await getField(page, 'Model ID').fill('claude-opus-6');
  await getField(page, 'Input').fill('3');
  await getField(page, 'Output').fill('15');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Opus 6, $3.00 / $15.00, Added')).toBeVisible();

  await tapButton(page, 'Restore default prices');
  await tapButton(page, 'Restore default prices');

  await expect(getButton(page, /^Opus 6,/)).toBeHidden();
});
