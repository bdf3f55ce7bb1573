import {
  getMacCode,
  pairWithMac,
  requestMac,
  sendMessageOnMac,
} from './support/mac';
import {
  advanceClock,
  expect,
  getButton,
  openScenario,
  openTab,
  tapButton,
  test,
} from './support/test';

const HOUR_MS = 3_600_000;

async function openPairingSheet(page, scenario) {
  await openScenario(page, scenario);
  await openTab(page, 'Settings');
  await tapButton(page, /^Pair a Mac/);
}

test('a transcript on the Mac reaches Home', async ({ page }) => {
  await openScenario(page, 'sync-new-device');
  await pairWithMac(page);

  await sendMessageOnMac(page, 20, 31);

  await openTab(page, 'Home');
  await expect(page.getByRole('timer')).toHaveText('5:00:00');
  await expect(page.getByText('From Mac just now')).toHaveCount(2);
  await expect(page.getByText(/^20%/)).toBeVisible();
  await expect(page.getByText(/^31%/)).toBeVisible();
});

test('two messages on the Mac give Analytics a prediction and costs', async ({
  page,
}) => {
  await openScenario(page, 'sync-new-device');
  await pairWithMac(page);

  await sendMessageOnMac(page, 20, 31);
  await advanceClock(page, HOUR_MS);
  await sendMessageOnMac(page, 60, 35);

  await openTab(page, 'Analytics');
  await expect(
    page.getByText('2:41 PM', { exact: true }).first(),
  ).toBeVisible();
  await expect(page.getByText(/^Opus 4\.6/)).toBeVisible();
});

test('the sheet turns sync on, then takes the code in lower case with spaces', async ({
  page,
}) => {
  await openPairingSheet(page, 'sync-new-device');
  await tapButton(page, 'Turn on iCloud sync');
  const code = await getMacCode(page);

  await page
    .getByLabel('Pairing code')
    .fill(` ${code.toLowerCase().replace('-', ' ')} `);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Paired · last heard just now')).toBeVisible();
});

test('a wrong code is refused and stays in the field', async ({ page }) => {
  await openPairingSheet(page, 'mac-not-paired');

  await page.getByLabel('Pairing code').fill('AAAA-AAAA');
  await tapButton(page, 'Pair');

  await expect(page.getByRole('alert')).toContainText('Wrong code');
  await expect(page.getByLabel('Pairing code')).toHaveValue('AAAA-AAAA');
});

test('a new code on the Mac shows as a wrong code in Settings', async ({
  page,
}) => {
  await openScenario(page, 'sync-new-device');
  await pairWithMac(page);

  await requestMac(page, { command: { name: 'replaceCode' } });

  await expect(getButton(page, 'Enter the new code')).toBeVisible();
});

test('Unpair asks first, then shows Not paired', async ({ page }) => {
  await openScenario(page, 'mac-paired');
  await openTab(page, 'Settings');

  await tapButton(page, 'Unpair');
  await tapButton(page, 'Unpair this Mac');

  await expect(page.getByText('Not paired')).toBeVisible();
});

test('a free user gets the paywall', async ({ page }) => {
  await openPairingSheet(page, 'fresh');

  await expect(page.getByRole('dialog', { name: 'Batnap Pro' })).toBeVisible();
});
