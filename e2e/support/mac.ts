import { expect, openTab, tapButton } from './test';

/** Brings the Node host up to the page's time, runs `action` there, and returns its panel. */
export async function requestMac(page, action = {}) {
  const { panel } = await page.evaluate(
    value => window.requestMac(window.preview, value),
    action,
  );
  return panel;
}

/** Appends a response to the Mac's transcript, with a status line that reports these percents. A first message starts a window. */
export function sendMessageOnMac(page, windowPct, weekPct) {
  return requestMac(page, { message: { windowPct, weekPct } });
}

/** Turns on sharing on the Mac, and returns the code that it shows. */
export async function getMacCode(page) {
  await requestMac(page, { command: { name: 'setSharing', value: 'true' } });
  const { sections } = await requestMac(page, {
    command: { name: 'toggleSettings' },
  });
  await requestMac(page, { command: { name: 'toggleSettings' } });
  return sections
    .flatMap(section => section.rows)
    .find(row => row.kind === 'code').value;
}

/** Pairs the page, which must have Pro, with a Mac that has no running window. It turns sync on, and ends in Settings. */
export async function pairWithMac(page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Sync with iCloud' }).check();
  await expect(page.getByText('Up to date')).toBeVisible();
  const code = await getMacCode(page);
  await tapButton(page, /^Pair a Mac/);
  await page.getByLabel('Pairing code').fill(code);
  await tapButton(page, 'Pair');
  await expect(page.getByText('Paired with Preview Mac')).toBeVisible();
}
