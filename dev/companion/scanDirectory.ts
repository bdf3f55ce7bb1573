import {
  createDirectoryReader,
  type SkipCounts,
} from '../../src/companion/scanner/createDirectoryReader';
import { createScanState } from '../../src/companion/scanner/scanState';
import {
  detectLimit,
  detectWindow,
  type DetectedLimit,
  type DetectedWindow,
} from '../../src/domain/transcripts/detectLimits';
import {
  addToTotals,
  type TotalsByModel,
} from '../../src/domain/transcripts/tokenTotals';
import type { UsageTimeline } from '../../src/domain/transcripts/usageTimeline';
import { createNodeTranscriptHost } from './createNodeTranscriptHost';

export type ScanOptions = {
  directory: string;
  now: number;
  isWindowOnly: boolean;
};

/** The field names are those of the transcript generator's expected.json. */
export type ModelTotals = {
  responseCount: number;
  inputTokens: number;
  outputTokens: number;
  cacheWrite5mTokens: number;
  cacheWrite1hTokens: number;
  cacheReadTokens: number;
};

export type ScanOutput = {
  usageWindow: { start: number; end: number } | null;
  windowDetails: Omit<DetectedWindow, 'start' | 'end'> | null;
  /** This and the following are absent from a scan that stopped at the window. */
  weeklyLimit?: DetectedLimit | null;
  totalsByModel?: Record<string, ModelTotals>;
  fileCount?: number;
  skipCounts?: SkipCounts;
};

function getSystemTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function getTotalsByModel(
  timeline: UsageTimeline,
): Record<string, ModelTotals> {
  const totalsByModel: TotalsByModel = new Map();
  for (const bucket of timeline.getBucketTotals()) {
    bucket.totalsByModel.forEach(({ tokens, responseCount }, model) =>
      addToTotals(totalsByModel, model, tokens, responseCount),
    );
  }
  return Object.fromEntries(
    [...totalsByModel].map(([model, { responseCount, tokens }]) => [
      model,
      {
        responseCount,
        inputTokens: tokens.input,
        outputTokens: tokens.output,
        cacheWrite5mTokens: tokens.cacheWrite5m,
        cacheWrite1hTokens: tokens.cacheWrite1h,
        cacheReadTokens: tokens.cacheRead,
      },
    ]),
  );
}

/** Scans `directory` from cold. Throws if it cannot be read. */
export function scanDirectory({
  directory,
  now,
  isWindowOnly,
}: ScanOptions): ScanOutput {
  const state = createScanState();
  const { history } = state;
  const host = createNodeTranscriptHost();
  const reader = createDirectoryReader(directory, {
    host,
    state,
    getTimeZone: getSystemTimeZone,
  });
  reader.refresh();
  const { isDirectoryReadable, fileCount } = reader.getProgress();
  if (!isDirectoryReadable) {
    throw new Error(`The directory "${directory}" is missing or unreadable.`);
  }
  do {
    reader.runStep();
  } while (isWindowOnly ? !reader.isWindowKnown(now) : !reader.isComplete());

  const usageWindow = detectWindow(history, now);
  const windowOutput = {
    usageWindow: usageWindow && {
      start: usageWindow.start,
      end: usageWindow.end,
    },
    windowDetails: usageWindow && {
      source: usageWindow.source,
      readAt: usageWindow.readAt,
      reported: usageWindow.reported,
    },
  };
  return isWindowOnly
    ? windowOutput
    : {
        ...windowOutput,
        weeklyLimit: detectLimit(history, 'weekly', now),
        totalsByModel: getTotalsByModel(history.ledger.timeline),
        fileCount,
        skipCounts: reader.getSkipCounts(),
      };
}
