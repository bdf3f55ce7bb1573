import { assembleBlocks } from './assembleBlocks';
import type { Block } from './block';
import { normalizeText } from './normalizeText';
import {
  hasUnknownZone,
  resolveReset,
  type ParseContext,
} from './resolveReset';
import { tokenize } from './tokenize';
import {
  isSessionStale,
  MAX_SESSION_LEAD_MS,
  type LimitReading,
  type ModelReading,
  type UsageReading,
} from './usageReading';

export const MAX_USAGE_TEXT_LENGTH = 100_000;

export type UsageTextError =
  'no_usage_found' | 'pct_out_of_range' | 'text_too_long';

export type UsageTextWarning =
  'stale_session_reset' | 'stale_weekly_reset' | 'unknown_time_zone';

export type UsageTextResult =
  | ({ ok: true; warnings: UsageTextWarning[] } & UsageReading)
  | { ok: false; error: UsageTextError };

function hasValues({ limit, origin, percent, reset, isIdle }: Block): boolean {
  if (limit === 'other') {
    return false;
  }
  switch (origin) {
    case 'bareName':
      return percent?.isQualified === true;
    case 'shortLabel':
      return percent !== null && (percent.isQualified || reset !== null);
    default:
      return percent !== null || reset !== null || isIdle;
  }
}

/** A status line, or a message that names neither a limit nor a reset, yields to any other block. */
function isFallback({ limit, origin, reset }: Block): boolean {
  return reset === null && (origin === 'shortLabel' || limit === 'unnamed');
}

/** A message that names no limit is the week's if it gives a day beyond the reach of a window. */
function getLimit(block: Block, context: ParseContext): Block['limit'] {
  const { limit, reset } = block;
  if (limit !== 'unnamed') {
    return limit;
  }
  if (reset === null || (reset.kind === 'calendar' && reset.day === null)) {
    return 'session';
  }
  const { resetsAt } = resolveReset(reset, context);
  return resetsAt === null || resetsAt - context.now > MAX_SESSION_LEAD_MS
    ? 'weekly'
    : 'session';
}

/** Merges the frames of one limit. The later one wins, and keeps what it lacks unless it is unused. */
function mergeFrames(earlier: Block, later: Block): Block {
  if (later.isIdle || later.percent?.value === 0) {
    return later;
  }
  return {
    ...later,
    percent: later.percent ?? earlier.percent,
    reset: later.reset ?? earlier.reset,
  };
}

function readLimit(
  frames: Block[],
  context: ParseContext,
): LimitReading | null {
  if (frames.length === 0) {
    return null;
  }
  const { percent, reset, isIdle } = frames.reduce(mergeFrames);
  const reading: LimitReading = {
    pct: percent?.value ?? null,
    ...resolveReset(reset, context),
    ...(isIdle && { isIdle }),
  };
  return reading.pct === null && reading.resetsAt === null && !isIdle
    ? null
    : reading;
}

function readModels(blocks: Block[]): ModelReading[] {
  const pctByModel = new Map<string, number>();
  for (const block of blocks) {
    if (block.limit === 'model' && block.percent !== null) {
      pctByModel.set(block.model, block.percent.value);
    }
  }
  return [...pctByModel].map(([model, pct]) => ({ model, pct }));
}

/** Reads the limits from an assistant's usage panel or limit message. docs/usage-text.md lists the wordings. */
export function parseUsageText(
  text: string,
  context: ParseContext,
): UsageTextResult {
  if (text.length > MAX_USAGE_TEXT_LENGTH) {
    return { ok: false, error: 'text_too_long' };
  }
  const candidates = assembleBlocks(tokenize(normalizeText(text))).filter(
    hasValues,
  );
  const blocks = candidates.some(
    block => !isFallback(block) && block.origin !== 'shortLabel',
  )
    ? candidates.filter(block => !isFallback(block))
    : candidates;
  if (
    blocks.some(
      ({ percent }) => percent && (percent.value < 0 || percent.value > 100),
    )
  ) {
    return { ok: false, error: 'pct_out_of_range' };
  }

  const limits = blocks.map(block => getLimit(block, context));
  const [session, weekly] = ['session', 'weekly'].map(limit =>
    readLimit(
      blocks.filter((_block, index) => limits[index] === limit),
      context,
    ),
  );
  const models = readModels(blocks);
  if (session === null && weekly === null && models.length === 0) {
    return { ok: false, error: 'no_usage_found' };
  }

  const warnings: UsageTextWarning[] = [];
  if (isSessionStale(session, context.now)) {
    warnings.push('stale_session_reset');
  }
  if ((weekly?.resetsAt ?? Infinity) <= context.now) {
    warnings.push('stale_weekly_reset');
  }
  if (blocks.some(block => hasUnknownZone(block.reset))) {
    warnings.push('unknown_time_zone');
  }
  return { ok: true, session, weekly, models, warnings };
}
