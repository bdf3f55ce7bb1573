import { openTab, tapButton } from '../../browser/previewPage';
import type { Shots } from '../Shot';
import { createSettingsShot } from './settingsShots';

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

export const SHOTS: Shots = {
  ...Object.fromEntries(
    STATUS_SCENARIOS.map(scenario => [
      scenario,
      createSettingsShot(scenario, 'iCloud'),
    ]),
  ),
  'sync-delete-failed': {
    scenario: 'sync-offline',
    prepare: async page => {
      await openTab(page, 'Settings');
      await tapButton(page, 'Delete iCloud data');
      await tapButton(page, 'Delete from iCloud');
    },
  },
};
