import {
  formatPhaseTitle,
  getChainProgress,
  type ChainProgress,
} from '../focus/chainProgress';
import type { PhaseKind } from '../focus/focusChainSchema';
import { FOCUS_LINK } from '../links/links';
import { getLiveRow } from '../tables/tables';
import { formatDuration } from '../time/formatTime';
import {
  buildBatArtwork,
  buildPlainLabel,
  buildTimeLabel,
} from '../widgets/displayParts';
import type { TimedLabel } from '../widgets/displaySchemas';
import type { GlanceState } from '../widgets/glanceState';
import type { ActivityFrame, PlannedActivity } from './liveActivitySchema';
import { truncateText } from './truncateText';

/** Above the window's, because a phase ends sooner. */
const FOCUS_RELEVANCE_SCORE = 100;

const SYMBOL_BY_PHASE_KIND: Record<PhaseKind, string> = {
  focus: 'timer',
  shortBreak: 'cup.and.saucer.fill',
  longBreak: 'cup.and.saucer.fill',
  wait: 'calendar',
};

function buildFinishedFrame(state: GlanceState): ActivityFrame {
  const { t } = state;
  return {
    bat: buildBatArtwork(state, 'awake'),
    symbolName: 'checkmark.circle.fill',
    countdown: null,
    headline: t('glance.focus.finished'),
    shortHeadline: t('glance.focus.finishedShort'),
    detail: buildPlainLabel(''),
    caption: buildPlainLabel(t('focus.alerts.end.body')),
    action: null,
  };
}

function buildRunningCaption(
  { tables, t }: GlanceState,
  progress: ChainProgress,
): TimedLabel {
  const { chain, phase } = progress;
  const title = formatPhaseTitle(progress, t);
  const linkedItem =
    phase.kind === 'focus' && chain.queueItemId !== null
      ? getLiveRow(tables.queueItems, chain.queueItemId)
      : null;
  if (linkedItem === null) {
    return buildTimeLabel(t('glance.focus.phaseUntil', { title }), phase.end);
  }
  const task = truncateText(linkedItem.text);
  return buildPlainLabel(t('glance.focus.phaseWithTask', { title, task }));
}

function buildFocusFrame(
  state: GlanceState,
  progress: ChainProgress | null,
): ActivityFrame {
  if (progress === null) {
    return buildFinishedFrame(state);
  }
  const { t } = state;
  const { chain, phase, pausedRemainingMs } = progress;
  const title = formatPhaseTitle(progress, t);
  const frame: ActivityFrame = {
    bat: buildBatArtwork(state, phase.kind === 'focus' ? 'awake' : 'asleep'),
    symbolName: SYMBOL_BY_PHASE_KIND[phase.kind],
    countdown: { start: phase.start, end: phase.end },
    headline: title,
    shortHeadline: title,
    detail: buildTimeLabel(t('glance.focus.chainEnds'), chain.end),
    caption: buildRunningCaption(state, progress),
    action: null,
  };
  if (pausedRemainingMs === null) {
    return frame;
  }
  const duration = formatDuration(pausedRemainingMs, t);
  return {
    ...frame,
    symbolName: 'pause.fill',
    countdown: null,
    headline: t('focus.paused'),
    shortHeadline: t('focus.paused'),
    caption: buildPlainLabel(t('glance.focus.timeLeft', { title, duration })),
  };
}

/** Returns the Live Activity of the running focus chain at `now`, or null if none runs. */
export function planFocusActivity(
  state: GlanceState,
  now: number,
): PlannedActivity | null {
  const progress = getChainProgress(state.tables, now);
  if (progress === null) {
    return null;
  }
  const { chain, phase, pausedRemainingMs } = progress;
  const staleAt = pausedRemainingMs === null ? phase.end : chain.end;
  const staleProgress = getChainProgress(state.tables, staleAt);
  return {
    canStart: true,
    activity: {
      attributes: { key: `focus:${chain.start}`, link: FOCUS_LINK },
      frames: {
        frame: buildFocusFrame(state, progress),
        staleFrame: buildFocusFrame(state, staleProgress),
      },
      staleAt,
      relevanceScore: FOCUS_RELEVANCE_SCORE,
    },
  };
}
