import type { Page } from '@playwright/test';
import { emulateDevice, type Device } from '../browser/devices';
import { openScenario } from '../browser/previewPage';
import type { Shot } from './Shot';

const SETTLE_DELAY_MS = 400;

/** Brings `page` into the state of `shot` on `device`. */
export async function openShot(
  page: Page,
  { scenario, prepare }: Shot,
  device: Device,
): Promise<void> {
  await emulateDevice(page, device);
  await openScenario(page, scenario, { fontScale: device.fontScale });
  await prepare?.(page);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}
