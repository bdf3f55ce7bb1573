import type { Page } from '@playwright/test';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { advanceClock, openTab, tapButton } from '../../browser/previewPage';
import type { Shot, Shots } from '../Shot';

/** Opens the Focus tab, taps `buttonNames` in order, then runs `finish`. */
function createFocusShot(
  scenario: string,
  buttonNames: string[] = [],
  finish?: (page: Page) => Promise<void>,
): Shot {
  return {
    scenario,
    prepare: async page => {
      await openTab(page, 'Focus');
      for (const name of buttonNames) {
        await tapButton(page, name);
      }
      await finish?.(page);
    },
  };
}

const LINK_BUTTON = 'Link an idea from the queue';

export const SHOTS: Shots = {
  'focus-setup': createFocusShot('pro-two-hours-left'),
  'focus-setup-no-window': createFocusShot('focus-no-window'),
  'focus-setup-calendar': createFocusShot('focus-calendar'),
  'focus-setup-denied': createFocusShot('focus-calendar-denied'),
  'focus-running': createFocusShot('focus-running'),
  'focus-paused': createFocusShot('focus-running', ['Pause']),
  'focus-break': createFocusShot('focus-running', ['Skip'], page =>
    advanceClock(page, 2 * MINUTE_MS),
  ),
  'focus-waiting': createFocusShot('focus-calendar', ['Start chain'], page =>
    advanceClock(page, 45 * MINUTE_MS),
  ),
  'focus-summary': createFocusShot('focus-finished'),
  'focus-stopped': createFocusShot('focus-running', ['Stop']),
  'focus-stats': createFocusShot('focus-running', ['Focus stats']),
  'focus-stats-empty': createFocusShot('focus-no-window', ['Focus stats']),
  'focus-settings': createFocusShot('focus-running', ['Focus settings'], page =>
    page.getByLabel('Focus (minutes)').fill('200'),
  ),
  'focus-link': createFocusShot('focus-calendar', [LINK_BUTTON]),
  'focus-link-empty': createFocusShot('focus-no-window', [LINK_BUTTON]),
};
