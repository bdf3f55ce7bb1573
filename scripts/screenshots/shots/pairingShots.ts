import type { Page } from '@playwright/test';
import { openTab, tapButton } from '../../browser/previewPage';
import type { Shots } from '../Shot';

const STATUS_SCENARIOS = [
  'mac-not-paired',
  'mac-paired',
  'mac-silent',
  'mac-wrong-code',
  'mac-sync-off',
];

async function showSection(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page
    .getByRole('heading', { name: 'Mac companion' })
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}

async function openSheet(page: Page): Promise<void> {
  await showSection(page);
  await tapButton(page, /^Pair a Mac/);
}

export const SHOTS: Shots = {
  ...Object.fromEntries(
    STATUS_SCENARIOS.map(scenario => [
      scenario,
      { scenario, prepare: showSection },
    ]),
  ),
  'mac-locked': { scenario: 'fresh', prepare: showSection },
  'mac-home': { scenario: 'mac-paired' },
  'mac-sheet-sync-off': { scenario: 'sync-new-device', prepare: openSheet },
  'mac-sheet': { scenario: 'mac-not-paired', prepare: openSheet },
  'mac-sheet-wrong-code': {
    scenario: 'mac-not-paired',
    prepare: async page => {
      await openSheet(page);
      await page.getByLabel('Pairing code').fill('K7QM-2XPA');
      await tapButton(page, 'Pair');
    },
  },
  'mac-unpair': {
    scenario: 'mac-paired',
    prepare: async page => {
      await showSection(page);
      await tapButton(page, 'Unpair');
    },
  },
};
