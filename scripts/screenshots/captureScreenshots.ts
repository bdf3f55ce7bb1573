// Usage: npm run screenshots -- [--filter REGEXP] [--device NAME|all]... [--theme light|dark]...
import { chromium, type BrowserContext } from '@playwright/test';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { SCENARIOS } from '../../dev/scenarios/scenarios';
import { getLaunchOptions } from '../browser/chromium';
import { DEVICES } from '../browser/devices';
import { PHONE_CONTEXT } from '../browser/previewPage';
import { startPreviewServer } from '../browser/startPreviewServer';
import { loadShots } from './loadShots';
import { openShot } from './openShot';
import type { Shot, Shots } from './Shot';

const OUTPUT_DIRECTORY = 'screenshots';
const THEME_DELAY_MS = 200;
const DEVICE_NAMES = Object.keys(DEVICES);

const optionsSchema = z.object({
  filter: z.string().default(''),
  device: z.array(z.enum([...DEVICE_NAMES, 'all'])).default(['phone']),
  theme: z.array(z.enum(['light', 'dark'])).default(['light', 'dark']),
});

type Options = z.infer<typeof optionsSchema>;

type Job = {
  name: string;
  shot: Shot;
  deviceName: string;
  themes: Options['theme'];
};

function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      filter: { type: 'string' },
      device: { type: 'string', multiple: true },
      theme: { type: 'string', multiple: true },
    },
  });
  return optionsSchema.parse(values);
}

/** Adds a shot of Home for each scenario that has no shot under its own name. */
function addScenarioShots(shots: Shots): Shots {
  const homeShots = Object.keys(SCENARIOS)
    .filter(scenario => !(scenario in shots))
    .map(scenario => [`home-${scenario}`, { scenario }]);
  return { ...Object.fromEntries(homeShots), ...shots };
}

function createJobs({ filter, device, theme }: Options): Job[] {
  const deviceNames = device.includes('all') ? DEVICE_NAMES : device;
  const shots = Object.entries(addScenarioShots(loadShots())).filter(([name]) =>
    new RegExp(filter).test(name),
  );
  return deviceNames.flatMap(deviceName =>
    shots.map(([name, shot]) => ({ name, shot, deviceName, themes: theme })),
  );
}

/** Prepares the state once and captures it in each theme. A failure sets the exit code and stops no other job. */
async function runJob(
  context: BrowserContext,
  { name, shot, deviceName, themes }: Job,
): Promise<void> {
  function reportFailure(error: unknown): void {
    console.error(`${name} failed on ${deviceName}:`, error);
    process.exitCode = 1;
  }

  const page = await context.newPage();
  page.on('pageerror', reportFailure);
  try {
    await openShot(page, shot, DEVICES[deviceName]);
    for (const theme of themes) {
      const outputPath = path.join(
        OUTPUT_DIRECTORY,
        `${deviceName}-${theme}`,
        `${name}.png`,
      );
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(THEME_DELAY_MS);
      await page.screenshot({ path: outputPath });
      console.log(outputPath);
    }
  } catch (error) {
    reportFailure(error);
  }
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const pendingJobs = createJobs(parseOptions()).values();
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());

  // The workers share one iterator. Each has its own context, and so its own storage.
  async function runWorker(): Promise<void> {
    const context = await browser.newContext({
      ...PHONE_CONTEXT,
      baseURL: server.url,
      deviceScaleFactor: 2,
    });
    for (const job of pendingJobs) {
      await runJob(context, job);
    }
  }

  try {
    await Promise.all(
      Array.from({ length: availableParallelism() }, runWorker),
    );
  } finally {
    await browser.close();
    await server.close();
  }
}

captureScreenshots();
