import { buildQueueItems } from '../../../dev/scenarios/queueRowBuilders';
import {
  ACCOUNT_ID,
  buildAccount,
  buildPastedWindow,
  buildRow,
} from '../../../dev/scenarios/rowBuilders';
import { createFocusChain } from '../../../src/domain/focus/focusChain';
import { liveActivitySchema } from '../../../src/domain/liveActivities/liveActivitySchema';
import { planLiveActivities } from '../../../src/domain/liveActivities/planLiveActivities';
import { buildGlanceState, buildWeekRows } from '../../../test/glanceState';
import { parseTime } from '../../../test/time';

const END = parseTime('14:00');
const MAX_ACTIVITY_BYTES = 4096;
const usageWindows = [buildPastedWindow(END, 42, 0)];

function planActivities(rows, time) {
  return planLiveActivities(buildGlanceState(rows), parseTime(time)).activities;
}

function getActivity(rows, time) {
  return planActivities(rows, time)[0].activity;
}

/** Returns a 25/5 chain from 12:00 to 14:00. */
function buildChainRows(options = {}, pausedAt = null) {
  const chain = createFocusChain({
    accountId: ACCOUNT_ID,
    queueItemId: null,
    lengths: { focusMin: 25, shortBreakMin: 5, longBreakMin: 15, longEvery: 4 },
    busyBlocks: [],
    start: parseTime('12:00'),
    end: END,
    isEndAtReset: true,
    ...options,
  });
  return { focusChains: [{ ...buildRow('chain-1'), ...chain, pausedAt }] };
}

function buildLinkedChainRows(text) {
  const [item] = buildQueueItems([{ text }]);
  return { ...buildChainRows({ queueItemId: item.id }), queueItems: [item] };
}

describe('the window activity', () => {
  test.each([
    ['no window', {}, '12:00'],
    ['a stale paste', { usageWindows }, '08:00'],
    ['a reset 30 minutes ago', { usageWindows }, '14:30'],
  ])('is absent with %s', (_name, rows, time) => {
    expect(planActivities(rows, time)).toEqual([]);
  });

  test('sleeps, and wakes with Start at the reset without the app', () => {
    expect(getActivity({ usageWindows }, '12:00')).toMatchObject({
      staleAt: END,
      frames: {
        frame: {
          bat: { imageName: 'bat-classic-asleep' },
          countdown: { end: END },
          action: null,
        },
        staleFrame: {
          bat: { imageName: 'bat-classic-awake' },
          countdown: null,
          action: { link: 'batnap://start?account=account-1' },
        },
      },
    });
  });

  test('stirs in the last 15 minutes', () => {
    const { frame } = getActivity({ usageWindows }, '13:45').frames;

    expect(frame.bat.imageName).toBe('bat-classic-stirring');
  });

  test('cannot start at the reset, and has no stale date in the past', () => {
    expect(planActivities({ usageWindows }, '14:00')).toMatchObject([
      { canStart: false, activity: { staleAt: null } },
    ]);
  });

  test('offers no Start at a reset inside an exhausted week', () => {
    const weeklyLimits = buildWeekRows(100, parseTime('2027-01-18 09:00'));

    expect(
      getActivity({ usageWindows, weeklyLimits }, '12:00').frames.staleFrame,
    ).toMatchObject({ headline: 'Limit reached', action: null });
  });

  test('names its account when there are several', () => {
    const accounts = [buildAccount(), buildAccount({ id: 'account-2' })];

    expect(
      getActivity({ accounts, usageWindows }, '12:00').frames.frame.caption,
    ).toMatchObject({ text: 'Personal · Resets at ', instant: END });
  });
});

describe('the focus activity', () => {
  test("carries the phase, the next phase and the chain's end", () => {
    expect(getActivity(buildChainRows(), '12:10')).toMatchObject({
      staleAt: parseTime('12:25'),
      frames: {
        frame: {
          headline: 'Focus 1 of 4',
          countdown: { start: parseTime('12:00'), end: parseTime('12:25') },
          detail: { instant: END },
        },
        staleFrame: {
          headline: 'Break',
          countdown: { start: parseTime('12:25'), end: parseTime('12:30') },
        },
      },
    });
  });

  test('shows the next focus after a break', () => {
    const { frames } = getActivity(buildChainRows(), '12:26');

    expect(frames.staleFrame.headline).toBe('Focus 2 of 4');
  });

  test('shows a wait for a calendar event', () => {
    const busyBlocks = [{ start: parseTime('12:00'), end: parseTime('12:30') }];

    expect(
      getActivity(buildChainRows({ busyBlocks }), '12:10').frames.frame,
    ).toMatchObject({
      symbolName: 'calendar',
      countdown: { end: parseTime('12:30') },
    });
  });

  test("shows the time left while paused, until the chain's end", () => {
    const rows = buildChainRows({}, parseTime('12:10'));

    expect(getActivity(rows, '12:40')).toMatchObject({
      staleAt: END,
      frames: {
        frame: {
          headline: 'Paused',
          countdown: null,
          caption: { text: 'Focus 1 of 3 · 15 min left' },
        },
        staleFrame: { headline: 'Chain finished' },
      },
    });
  });

  test('finishes after its last phase without the app', () => {
    const { frames } = getActivity(buildChainRows(), '13:58');

    expect(frames.staleFrame.headline).toBe('Chain finished');
  });

  test('is absent once the chain has ended', () => {
    expect(planActivities(buildChainRows(), '14:00')).toEqual([]);
  });

  test('shows the linked idea on one line', () => {
    const { frames } = getActivity(buildLinkedChainRows('Fix\n<a>'), '12:10');

    expect(frames.frame.caption.text).toBe('Focus 1 of 4 · Fix <a>');
  });
});

describe('with the longest texts', () => {
  const text = '🦇'.repeat(2000);
  const rows = {
    ...buildLinkedChainRows(text),
    accounts: [buildAccount({ name: text }), buildAccount({ id: 'account-2' })],
    usageWindows,
  };

  test.each([0, 1])("activity %i fits the system's 4 KB", index => {
    const { activity } = planActivities(rows, '12:10')[index];

    expect(Buffer.byteLength(JSON.stringify(activity))).toBeLessThan(
      MAX_ACTIVITY_BYTES,
    );
  });

  test.each([0, 1])(
    'activity %i has exactly the fields of its schema',
    index => {
      const { activity } = planActivities(rows, '12:10')[index];

      expect(liveActivitySchema.parse(activity)).toEqual(activity);
    },
  );
});
