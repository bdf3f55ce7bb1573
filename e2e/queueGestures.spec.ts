import {
  expect,
  getButton,
  openScenario,
  openTab,
  tapButton,
  test,
} from './support/test';
import { dragByTouch } from './support/touch';

const RETRY = 'Retry the payment call when the gateway times out';
const COUPON = 'Add tests for the coupon rounding';
const SPLIT = 'Split the cart reducer';
const OTHER_GROUPS = [
  'Rewrite the install page for version 3',
  'Compare two ways to cache the search index',
];

function getRows(page) {
  return page.getByRole('button', {
    name: /^(Retry|Add tests|Split|Rewrite|Compare)/,
  });
}

test.describe('with three groups', () => {
  test.beforeEach(async ({ page }) => {
    await openScenario(page, 'queue-projects');
    await openTab(page, 'Queue');
    await expect(getRows(page)).toHaveCount(5);
  });

  test('a drag reorders a group, and the order survives a reload', async ({
    page,
  }) => {
    await dragByTouch(page, page.getByTestId('drag-handle-item-3'), {
      y: -140,
    });
    await expect(getRows(page)).toHaveText([
      SPLIT,
      RETRY,
      COUPON,
      ...OTHER_GROUPS,
    ]);

    await page.reload();
    await openTab(page, 'Queue');
    await expect(getRows(page)).toHaveText([
      SPLIT,
      RETRY,
      COUPON,
      ...OTHER_GROUPS,
    ]);
  });

  test('a drag past the group ends at its last position', async ({ page }) => {
    await dragByTouch(page, page.getByTestId('drag-handle-item-1'), { y: 340 });

    await expect(getRows(page)).toHaveText([
      COUPON,
      SPLIT,
      RETRY,
      ...OTHER_GROUPS,
    ]);
  });

  test('a fast drag past the group ends at its last position', async ({
    page,
  }) => {
    await dragByTouch(page, page.getByTestId('drag-handle-item-1'), {
      y: 500,
      stepCount: 2,
    });

    await expect(getRows(page)).toHaveText([
      COUPON,
      SPLIT,
      RETRY,
      ...OTHER_GROUPS,
    ]);
  });

  test('the list still responds after a tap on a drag handle', async ({
    page,
  }) => {
    await page.getByTestId('drag-handle-item-1').tap();

    await page.getByRole('checkbox', { name: SPLIT }).tap();

    await expect(getButton(page, 'Compose 1 idea')).toBeVisible();
  });

  test('a swipe deletes an idea, and Undo restores it', async ({ page }) => {
    await dragByTouch(page, getButton(page, COUPON), { x: -170 });
    await expect(getRows(page)).toHaveText([RETRY, SPLIT, ...OTHER_GROUPS]);

    await tapButton(page, 'Undo');
    await expect(getRows(page)).toHaveText([
      RETRY,
      COUPON,
      SPLIT,
      ...OTHER_GROUPS,
    ]);
    await expect(getButton(page, COUPON)).toBeInViewport({ ratio: 1 });
  });

  test('a short swipe deletes nothing', async ({ page }) => {
    await dragByTouch(page, getButton(page, COUPON), { x: -60 });

    await expect(page.getByText('Delete')).toBeHidden();
    await expect(getRows(page)).toHaveCount(5);
  });
});

test('a vertical swipe on a row scrolls a long queue', async ({ page }) => {
  await openScenario(page, 'queue-2000');
  await openTab(page, 'Queue');

  await dragByTouch(page, getButton(page, 'Idea 801'), { y: -350 });

  await expect(getButton(page, 'Idea 1')).not.toBeInViewport();
});

test('a drag reorders rows that were mounted after scrolling', async ({
  page,
}) => {
  await openScenario(page, 'queue-2000');
  await openTab(page, 'Queue');
  const row = getButton(page, 'Idea 703');
  await page.mouse.move(200, 400);
  while ((await row.count()) === 0) {
    await page.mouse.wheel(0, 300);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await row.evaluate(element => element.scrollIntoView({ block: 'center' }));

  await dragByTouch(page, page.getByTestId('drag-handle-item-703'), { y: 70 });

  await expect(page.getByRole('button', { name: /^Idea [6-9]03$/ })).toHaveText(
    ['Idea 603', 'Idea 803', 'Idea 703', 'Idea 903'],
  );
});

test('a row held at the bottom edge scrolls to the end of its group', async ({
  page,
}) => {
  await openScenario(page, 'queue-2000');
  await openTab(page, 'Queue');

  await dragByTouch(page, page.getByTestId('drag-handle-item-801'), {
    y: 190,
    beforeRelease: () =>
      expect(getButton(page, 'Idea 1901')).toBeInViewport({ ratio: 1 }),
  });

  await expect(
    page.getByRole('button', { name: /^Idea (8|18|19)01$/ }),
  ).toHaveText(['Idea 1801', 'Idea 1901', 'Idea 801']);
});
