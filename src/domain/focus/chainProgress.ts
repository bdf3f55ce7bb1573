import type { TFunction } from 'i18next';
import type { Tables } from '../tables/tables';
import { MINUTE_MS } from '../time/durations';
import { formatClockTime, type TimeFormat } from '../time/formatTime';
import {
  advanceFocusChain,
  getStoredChain,
  resumeFocusChain,
} from './focusChain';
import type { FinishedPhase, FocusChain, Phase } from './focusChainSchema';
import { countDoneFocuses, projectPhases } from './phases';

/** A running chain at one instant. A paused chain is projected as if it resumed then. */
export type ChainProgress = {
  chain: FocusChain;
  /**
   * The current phase. `end` is at most the chain's end, and `start` is shifted
   * by the pauses, so that the two bound a progress bar.
   */
  phase: Phase & { isCutShort: boolean };
  /** Null unless the chain is paused. */
  pausedRemainingMs: number | null;
  /** The phases after the current one, until the chain's end. */
  upcomingPhases: FinishedPhase[];
  /** The finished, current and upcoming phases, each from its actual start. */
  allPhases: FinishedPhase[];
  /** The n of "n of m": one more than the focuses done. */
  focusNumber: number;
  /** The m of "n of m": the focuses done plus the whole ones ahead. */
  focusCount: number;
};

function getUnpausedStart({ lengths }: FocusChain, phase: Phase): number {
  if (phase.kind === 'wait') {
    return phase.start;
  }
  return phase.end - lengths[`${phase.kind}Min`] * MINUTE_MS;
}

/** Returns the progress of this device's chain at `now`, or null if no chain is running. */
export function getChainProgress(
  tables: Tables,
  now: number,
): ChainProgress | null {
  const storedChain = getStoredChain(tables);
  if (storedChain === null) {
    return null;
  }
  const chain = advanceFocusChain(storedChain, now);
  const { currentPhase } = resumeFocusChain(chain, now);
  if (currentPhase === null) {
    return null;
  }
  const phases = projectPhases(chain, currentPhase);
  const [{ end, state }, ...upcomingPhases] = phases;
  const doneCount = countDoneFocuses(chain.finishedPhases);
  return {
    chain,
    phase: {
      ...currentPhase,
      start: getUnpausedStart(chain, currentPhase),
      end,
      isCutShort: state === 'skipped',
    },
    pausedRemainingMs: chain.pausedAt === null ? null : end - now,
    upcomingPhases,
    allPhases: [...chain.finishedPhases, ...phases],
    focusNumber: doneCount + 1,
    focusCount: doneCount + countDoneFocuses(phases),
  };
}

/** Formats the current phase as "Focus 2 of 4", "Last focus" or "Long break". */
export function formatPhaseTitle(
  { phase, focusNumber, focusCount }: ChainProgress,
  t: TFunction,
): string {
  if (phase.kind !== 'focus') {
    return t(`focus.phase.${phase.kind}`);
  }
  return phase.isCutShort
    ? t('focus.phase.lastFocus')
    : t('focus.phase.numberedFocus', { focusNumber, focusCount });
}

/** Formats what follows the current phase as "Break at 2:10 PM", "Ends at 3:15 PM" or "Paused". */
export function formatNextPhase(
  { phase, pausedRemainingMs, upcomingPhases }: ChainProgress,
  timeFormat: TimeFormat,
  t: TFunction,
): string {
  if (pausedRemainingMs !== null) {
    return t('focus.paused');
  }
  const nextPhase = upcomingPhases.find(({ kind }) => kind !== 'wait');
  const chainEnd = (upcomingPhases.at(-1) ?? phase).end;
  const time = formatClockTime(nextPhase?.start ?? chainEnd, timeFormat);
  if (nextPhase === undefined) {
    return t('focus.next.end', { time });
  }
  return t(`focus.next.${nextPhase.kind === 'focus' ? 'focus' : 'break'}`, {
    time,
  });
}
