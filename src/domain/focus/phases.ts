import { MINUTE_MS } from '../time/durations';
import type { FinishedPhase, FocusChain, Phase } from './focusChainSchema';

/** Everything that decides the sequence of phases. */
export type ChainRules = Pick<FocusChain, 'lengths' | 'busyBlocks' | 'end'>;

function createFocusPhase(
  { lengths }: ChainRules,
  cycleIndex: number,
  start: number,
): Phase {
  const end = start + lengths.focusMin * MINUTE_MS;
  return { kind: 'focus', cycleIndex, start, end };
}

/** Returns the first instant from `earliestStart` on at which a focus overlaps no busy block. */
export function findFocusStart(
  { lengths, busyBlocks, end }: ChainRules,
  earliestStart: number,
): number {
  return busyBlocks.reduce((start, block) => {
    const focusEnd = Math.min(start + lengths.focusMin * MINUTE_MS, end);
    return block.start < focusEnd && block.end > start ? block.end : start;
  }, earliestStart);
}

/** Returns the cycle's focus, or a wait if a busy block prevents a focus at `start`. */
export function createCyclePhase(
  rules: ChainRules,
  cycleIndex: number,
  start: number,
): Phase {
  const focusStart = findFocusStart(rules, start);
  return focusStart === start
    ? createFocusPhase(rules, cycleIndex, start)
    : { kind: 'wait', cycleIndex, start, end: focusStart };
}

function createBreakPhase(
  { lengths }: ChainRules,
  cycleIndex: number,
  start: number,
): Phase {
  const isLong = (cycleIndex + 1) % lengths.longEvery === 0;
  const minutes = isLong ? lengths.longBreakMin : lengths.shortBreakMin;
  return {
    kind: isLong ? 'longBreak' : 'shortBreak',
    cycleIndex,
    start,
    end: start + minutes * MINUTE_MS,
  };
}

/** Returns the phase that starts at `previous.end`, or null if the chain ends by then. */
export function createNextPhase(
  rules: ChainRules,
  previous: Phase,
): Phase | null {
  if (previous.end >= rules.end) {
    return null;
  }
  switch (previous.kind) {
    case 'focus':
      return createBreakPhase(rules, previous.cycleIndex, previous.end);
    case 'wait':
      return createFocusPhase(rules, previous.cycleIndex, previous.end);
    case 'shortBreak':
    case 'longBreak':
      return createCyclePhase(rules, previous.cycleIndex + 1, previous.end);
  }
}

/** Ends `phase` no later than `limit`. It is `done` only if its whole length elapsed. */
export function finishPhase(phase: Phase, limit: number): FinishedPhase {
  return phase.end <= limit
    ? { ...phase, state: 'done' }
    : skipPhase(phase, limit);
}

export function skipPhase(phase: Phase, end: number): FinishedPhase {
  // `end` precedes the phase if the system clock was set back.
  return { ...phase, end: Math.max(phase.start, end), state: 'skipped' };
}

/** Returns `firstPhase` and all later phases as they finish if the user does nothing. */
export function projectPhases(
  rules: ChainRules,
  firstPhase: Phase,
): FinishedPhase[] {
  const phases: FinishedPhase[] = [];
  let phase: Phase | null = firstPhase;
  while (phase !== null) {
    phases.push(finishPhase(phase, rules.end));
    phase = createNextPhase(rules, phase);
  }
  return phases;
}

export function countDoneFocuses(phases: readonly FinishedPhase[]): number {
  return phases.filter(
    phase => phase.kind === 'focus' && phase.state === 'done',
  ).length;
}
