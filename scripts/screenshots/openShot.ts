import type { Page } from '@playwright/test';
import type { Device } from '../browser/devices';
import { openScenario } from '../browser/previewPage';
import type { Shot } from './Shot';

const SETTLE_DELAY_MS = 400;

/** Brings `page` into the state of `shot` on a device. */
export async function openShot(
  page: Page,
  { scenario, prepare }: Shot,
  { viewport, insets, fontScale }: Device,
): Promise<void> {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await openScenario(page, scenario, { fontScale });
  await prepare?.(page);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}
