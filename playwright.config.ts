import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/browser/chromium';
import { PHONE_CONTEXT } from './scripts/browser/previewPage';

const { reducedMotion, ...phoneOptions } = PHONE_CONTEXT;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...phoneOptions,
    contextOptions: { reducedMotion },
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
  },
});
