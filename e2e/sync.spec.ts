import {
  expect,
  getButton,
  openScenario,
  openTab,
  tapButton,
  test,
} from './support/test';

const getToggle = page =>
  page.getByRole('switch', { name: 'Sync with iCloud' });

async function openSettings(page, scenario, device = 'phone') {
  await openScenario(page, scenario, { device });
  await openTab(page, 'Settings');
}

test('a window started in one tab appears in the other', async ({
  page,
  context,
}) => {
  const ipadPage = await context.newPage();
  for (const [devicePage, device] of [
    [page, 'phone'],
    [ipadPage, 'ipad'],
  ]) {
    await openSettings(devicePage, 'sync-new-device', device);
    await getToggle(devicePage).click();
    await expect(devicePage.getByText('Up to date')).toBeVisible();
    await openTab(devicePage, 'Home');
  }

  await tapButton(ipadPage, 'Start');
  await tapButton(ipadPage, 'Start window');

  await expect(page.getByRole('timer')).toHaveText('5:00:00');
});

test('offline changes are counted, and Sync now sends them', async ({
  page,
}) => {
  await openSettings(page, 'sync-offline');
  await expect(page.getByText('3 changes waiting')).toBeVisible();
  await page.evaluate(() =>
    window.preview.services.network.update({ isOffline: false }),
  );

  await tapButton(page, 'Sync now');

  await expect(page.getByText('Last synced just now')).toBeVisible();
});

test('a different iCloud user is synced only after a tap', async ({ page }) => {
  await openSettings(page, 'sync-different-user');
  await expect(page.getByText('Different iCloud user')).toBeVisible();

  await tapButton(page, 'Sync with this iCloud user');

  await expect(page.getByText('Up to date')).toBeVisible();
});

test('cancelling Delete iCloud data leaves sync on', async ({ page }) => {
  await openSettings(page, 'sync-on');
  await tapButton(page, 'Delete iCloud data');

  await tapButton(page, 'Cancel');

  await expect(getButton(page, 'Delete iCloud data')).toBeVisible();
  await expect(getToggle(page)).toBeChecked();
});

test('confirming Delete iCloud data turns sync off', async ({ page }) => {
  await openSettings(page, 'sync-on');
  await tapButton(page, 'Delete iCloud data');

  await tapButton(page, 'Delete from iCloud');

  await expect(page.getByText('Deleted from iCloud')).toBeVisible();
  await expect(getToggle(page)).not.toBeChecked();
});
