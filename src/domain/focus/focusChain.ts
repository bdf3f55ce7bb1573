import { isJsonEqual } from '../collections/compare';
import type { RowFields } from '../tables/rowSchema';
import { getLiveRows, type Tables } from '../tables/tables';
import type { BusyBlock, FocusChain, Phase } from './focusChainSchema';
import { filterBusyBlocks, type ChainEnd } from './focusPlan';
import {
  createCyclePhase,
  createNextPhase,
  findFocusStart,
  finishPhase,
  skipPhase,
} from './phases';

/** A change to a chain that is already advanced to `now`. An ended chain is returned as it is. */
export type ChainCommand = (chain: FocusChain, now: number) => FocusChain;

export type ChainOptions = Omit<
  RowFields<FocusChain>,
  'finishedPhases' | 'currentPhase' | 'pausedAt'
>;

/** Returns the chain as stored, which may be behind the clock. */
export function getStoredChain(tables: Tables): FocusChain | null {
  return getLiveRows(tables.focusChains)[0] ?? null;
}

export function createFocusChain(options: ChainOptions): RowFields<FocusChain> {
  const { start, end } = options;
  const fields = {
    ...options,
    busyBlocks: filterBusyBlocks(options.busyBlocks, start, end),
  };
  return {
    ...fields,
    finishedPhases: [],
    currentPhase: createCyclePhase(fields, 0, start),
    pausedAt: null,
  };
}

/** Returns the next instant at which time alone changes `chain`, or null if it has ended. */
export function getNextTransition(chain: FocusChain): number | null {
  if (chain.currentPhase === null) {
    return null;
  }
  return chain.pausedAt === null
    ? Math.min(chain.currentPhase.end, chain.end)
    : chain.end;
}

/** Replays every transition up to `now`. Returns `chain` itself if there is none. */
export function advanceFocusChain(chain: FocusChain, now: number): FocusChain {
  if (now < (getNextTransition(chain) ?? Infinity)) {
    return chain;
  }
  if (chain.pausedAt !== null) {
    return stopFocusChain(chain, chain.end);
  }
  const finishedPhases = [...chain.finishedPhases];
  let phase: Phase | null = chain.currentPhase;
  while (phase !== null && Math.min(phase.end, chain.end) <= now) {
    finishedPhases.push(finishPhase(phase, chain.end));
    phase = createNextPhase(chain, phase);
  }
  return { ...chain, finishedPhases, currentPhase: phase };
}

/** A wait cannot be paused, because the calendar sets its end. */
export function pauseFocusChain(chain: FocusChain, now: number): FocusChain {
  const phase = chain.currentPhase;
  return phase === null || phase.kind === 'wait' || chain.pausedAt !== null
    ? chain
    : { ...chain, pausedAt: now };
}

/** The phase keeps its remaining time, even if it then runs into a busy block. */
export function resumeFocusChain(chain: FocusChain, now: number): FocusChain {
  const { currentPhase: phase, pausedAt } = chain;
  if (phase === null || pausedAt === null) {
    return chain;
  }
  const currentPhase = { ...phase, end: phase.end + now - pausedAt };
  return { ...chain, currentPhase, pausedAt: null };
}

/** Starts the next phase at `now`. Skipping a wait starts a focus in spite of the busy block. */
export function skipChainPhase(chain: FocusChain, now: number): FocusChain {
  if (chain.currentPhase === null) {
    return chain;
  }
  const skippedPhase = skipPhase(chain.currentPhase, now);
  return {
    ...chain,
    finishedPhases: [...chain.finishedPhases, skippedPhase],
    currentPhase: createNextPhase(chain, skippedPhase),
    pausedAt: null,
  };
}

export function stopFocusChain(chain: FocusChain, now: number): FocusChain {
  return chain.currentPhase === null
    ? chain
    : { ...skipChainPhase(chain, now), currentPhase: null };
}

/** Moves the chain's end. An end that has already passed stops the chain at `now`. */
export function setChainEnd(
  chain: FocusChain,
  { end, isEndAtReset }: ChainEnd,
  now: number,
): FocusChain {
  const isUnchanged = end === chain.end && isEndAtReset === chain.isEndAtReset;
  if (chain.currentPhase === null || isUnchanged) {
    return chain;
  }
  return refitWait({ ...chain, end: Math.max(end, now), isEndAtReset }, now);
}

/** Replaces the busy blocks. A running focus or break keeps its end. */
export function setChainBusyBlocks(
  chain: FocusChain,
  blocks: readonly BusyBlock[],
  now: number,
): FocusChain {
  const busyBlocks = filterBusyBlocks(blocks, chain.start, chain.end);
  const isUnchanged = isJsonEqual(busyBlocks, chain.busyBlocks);
  return chain.currentPhase === null || isUnchanged
    ? chain
    : refitWait({ ...chain, busyBlocks }, now);
}

function refitWait(chain: FocusChain, now: number): FocusChain {
  const phase = chain.currentPhase;
  const currentPhase =
    phase?.kind === 'wait'
      ? { ...phase, end: findFocusStart(chain, now) }
      : phase;
  return advanceFocusChain({ ...chain, currentPhase }, now);
}
