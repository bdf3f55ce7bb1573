import { openTab } from '../../browser/previewPage';
import type { Shot, Shots } from '../Shot';

/** Shows Settings, scrolled to the section `heading`. */
export function createSettingsShot(scenario: string, heading: string): Shot {
  return {
    scenario,
    prepare: async page => {
      await openTab(page, 'Settings');
      await page
        .getByRole('heading', { name: heading, exact: true })
        .evaluate(element => element.scrollIntoView());
    },
  };
}

export const SHOTS: Shots = {
  'settings-top': {
    scenario: 'active',
    prepare: page => openTab(page, 'Settings'),
  },
  'settings-appearance': createSettingsShot('active', 'Appearance'),
  'settings-focus': createSettingsShot('active', 'Focus'),
  'settings-about': createSettingsShot('pro', 'About'),
};
