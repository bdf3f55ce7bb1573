import fc from 'fast-check';
import { buildFocusChain } from '../../../dev/scenarios/focusRowBuilders';
import {
  advanceFocusChain,
  pauseFocusChain,
  resumeFocusChain,
  setChainBusyBlocks,
  skipChainPhase,
} from '../../../src/domain/focus/focusChain';
import { planFocusChain } from '../../../src/domain/focus/focusPlan';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { parseTime } from '../../../test/time';

function buildChain(start, end, busyBlocks = []) {
  return buildFocusChain({
    start: parseTime(start),
    end: parseTime(end),
    busyBlocks,
  });
}

const MEETING = { start: parseTime('10:10'), end: parseTime('11:00') };

test.each([
  ['13:35', 'done'],
  ['13:40', 'skipped'],
])('with the reset at 14:00, a focus from %s is %s', (start, state) => {
  const chain = advanceFocusChain(
    buildChain(start, '14:00'),
    parseTime('14:00'),
  );

  expect(chain.currentPhase).toBeNull();
  expect(chain.finishedPhases).toMatchObject([
    { kind: 'focus', end: parseTime('14:00'), state },
  ]);
});

test('paused from 10:10 to 10:17, the first focus ends at 10:32', () => {
  const paused = pauseFocusChain(
    buildChain('10:00', '14:00'),
    parseTime('10:10'),
  );

  const chain = resumeFocusChain(paused, parseTime('10:17'));

  expect(chain.currentPhase.end).toBe(parseTime('10:32'));
});

test('a focus still paused at the reset is skipped', () => {
  const paused = pauseFocusChain(
    buildChain('10:00', '14:00'),
    parseTime('10:10'),
  );

  const chain = advanceFocusChain(paused, parseTime('15:00'));

  expect(chain.finishedPhases).toMatchObject([
    { end: parseTime('14:00'), state: 'skipped' },
  ]);
});

test('skipping a focus starts its break at once', () => {
  const chain = skipChainPhase(
    buildChain('10:00', '14:00'),
    parseTime('10:10'),
  );

  expect(chain.currentPhase).toMatchObject({
    kind: 'shortBreak',
    end: parseTime('10:15'),
  });
});

test('skipping a wait starts a focus in spite of the event', () => {
  const waiting = buildChain('10:00', '14:00', [MEETING]);

  const chain = skipChainPhase(waiting, parseTime('10:20'));

  expect(chain.currentPhase).toMatchObject({
    kind: 'focus',
    end: parseTime('10:45'),
  });
});

test('a wait ends when its event leaves the calendar', () => {
  const waiting = buildChain('10:00', '14:00', [MEETING]);

  const chain = setChainBusyBlocks(waiting, [], parseTime('10:20'));

  expect(chain.currentPhase).toMatchObject({
    kind: 'focus',
    start: parseTime('10:20'),
  });
});

describe('for any lengths and busy blocks', () => {
  const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };
  const instant = fc.oneof(
    fc.integer({ min: 1, max: 300 * MINUTE_MS }),
    // Whole minutes make boundaries coincide.
    fc.integer({ min: 1, max: 300 }).map(minutes => minutes * MINUTE_MS),
  );
  const chains = fc
    .record({
      start: fc.constant(0),
      end: instant,
      lengths: fc.record({
        focusMin: fc.integer({ min: 1, max: 60 }),
        shortBreakMin: fc.integer({ min: 1, max: 20 }),
        longBreakMin: fc.integer({ min: 1, max: 60 }),
        longEvery: fc.integer({ min: 1, max: 12 }),
      }),
      busyBlocks: fc.array(
        fc
          .tuple(instant, fc.integer({ min: 1, max: 60 }))
          .map(([end, minutes]) => ({ start: end - minutes * MINUTE_MS, end })),
        { maxLength: 5 },
      ),
    })
    .map(buildFocusChain);
  const sortedInstants = fc
    .array(instant, { minLength: 1, maxLength: 30 })
    .map(instants => instants.sort((a, b) => a - b));

  function runToEnd(chain, commandTimes, getCommand) {
    const commanded = commandTimes.reduce(
      (current, now, index) =>
        getCommand(index)(advanceFocusChain(current, now), now),
      chain,
    );
    return advanceFocusChain(commanded, chain.end);
  }

  test('one jump equals many steps', () => {
    fc.assert(
      fc.property(chains, sortedInstants, (chain, instants) => {
        const stepped = instants.reduce(
          (current, now) => advanceFocusChain(current, now),
          chain,
        );

        expect(stepped).toEqual(advanceFocusChain(chain, instants.at(-1)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('an untouched chain follows its plan', () => {
    fc.assert(
      fc.property(chains, chain => {
        expect(advanceFocusChain(chain, chain.end).finishedPhases).toEqual(
          planFocusChain(chain, chain.start).phases,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('no focus overlaps a busy block', () => {
    fc.assert(
      fc.property(chains, chain => {
        const overlapping = advanceFocusChain(chain, chain.end)
          .finishedPhases.filter(({ kind }) => kind === 'focus')
          .filter(({ start, end }) =>
            chain.busyBlocks.some(busy => busy.start < end && busy.end > start),
          );

        expect(overlapping).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the chain ends exactly at the reset, whatever is paused or skipped', () => {
    const commands = fc.array(
      fc.constantFrom(pauseFocusChain, resumeFocusChain, skipChainPhase),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(chains, sortedInstants, commands, (chain, times, list) => {
        const ended = runToEnd(
          chain,
          times,
          index => list[index % list.length],
        );

        expect(ended.currentPhase).toBeNull();
        expect(Math.max(...ended.finishedPhases.map(({ end }) => end))).toBe(
          chain.end,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
