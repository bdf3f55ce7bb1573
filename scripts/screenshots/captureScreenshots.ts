// Usage: npm run screenshots -- [--filter REGEXP] [--device NAME]... [--theme light|dark]...
import { chromium, type Browser } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { SCENARIOS } from '../../dev/scenarios/scenarios';
import { getLaunchOptions } from '../browser/chromium';
import { openScenario, PHONE_CONTEXT } from '../browser/previewPage';
import { startPreviewServer } from '../browser/startPreviewServer';
import type { Shot, Shots } from './Shot';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DELAY_MS = 500;

type Device = {
  width: number;
  height: number;
  top: number;
  bottom: number;
  fontScale?: string;
};

const DEVICES: Record<string, Device> = {
  phone: { width: 393, height: 852, top: 59, bottom: 34 },
  small: { width: 375, height: 667, top: 20, bottom: 0 },
  'large-text': { width: 375, height: 667, top: 20, bottom: 0, fontScale: '2' },
  'ipad-portrait': { width: 820, height: 1180, top: 24, bottom: 20 },
  'ipad-landscape': { width: 1180, height: 820, top: 24, bottom: 20 },
};

type Variant = { device: string; theme: string };

async function loadShots(): Promise<Shots> {
  const directory = path.join(__dirname, 'shots');
  const modules = await Promise.all(
    readdirSync(directory).map(name => import(path.join(directory, name))),
  );
  const scenarioShots = Object.fromEntries(
    Object.keys(SCENARIOS).map(scenario => [`home-${scenario}`, { scenario }]),
  );
  return Object.assign(scenarioShots, ...modules.map(module => module.SHOTS));
}

async function captureShot(
  browser: Browser,
  baseURL: string,
  name: string,
  shot: Shot,
  { device, theme }: Variant,
): Promise<void> {
  const { width, height, top, bottom, fontScale } = DEVICES[device];
  const context = await browser.newContext({
    ...PHONE_CONTEXT,
    baseURL,
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme: theme === 'dark' ? 'dark' : 'light',
  });
  const page = await context.newPage();
  page.on('pageerror', error => console.error(`${name}: ${error.stack}`));
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top, bottom },
  });
  await openScenario(page, shot.scenario, { fontScale });
  await shot.prepare?.(page);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const outputPath = path.join(
    OUTPUT_DIRECTORY,
    `${device}-${theme}`,
    `${name}.png`,
  );
  await page.screenshot({ path: outputPath });
  await context.close();
  console.log(outputPath);
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: {
      filter: { type: 'string', default: '' },
      device: { type: 'string', multiple: true, default: ['phone'] },
      theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    },
  });
  const variants = values.device.flatMap(device =>
    values.theme.map(theme => ({ device, theme })),
  );
  const shots = Object.entries(await loadShots()).filter(([name]) =>
    new RegExp(values.filter).test(name),
  );
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const [name, shot] of shots) {
      await Promise.all(
        variants.map(variant =>
          captureShot(browser, server.url, name, shot, variant),
        ),
      );
    }
  } finally {
    await browser.close();
    await server.close();
  }
}

captureScreenshots();
