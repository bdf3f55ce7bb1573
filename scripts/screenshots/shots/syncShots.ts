import type { Page } from '@playwright/test';
import { openTab, tapButton } from '../../browser/previewPage';
import type { Shots } from '../Shot';

const STATUS_SCENARIOS = [
  'sync-on',
  'sync-new-device',
  'sync-slow',
  'sync-offline',
  'sync-signed-out',
  'sync-icloud-full',
  'sync-different-user',
  'sync-icloud-deleted',
  'sync-newer-record',
  'sync-without-pro',
];

async function showSyncSection(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page
    .getByRole('heading', { name: 'iCloud', exact: true })
    .evaluate(heading => {
      heading.style.scrollMarginTop = '140px';
      heading.scrollIntoView();
    });
}

export const SHOTS: Shots = {
  ...Object.fromEntries(
    STATUS_SCENARIOS.map(scenario => [
      scenario,
      { scenario, prepare: showSyncSection },
    ]),
  ),
  'sync-locked': { scenario: 'fresh', prepare: showSyncSection },
  'sync-delete-failed': {
    scenario: 'sync-offline',
    prepare: async page => {
      await showSyncSection(page);
      await tapButton(page, 'Delete iCloud data');
      await tapButton(page, 'Delete from iCloud');
    },
  },
};
