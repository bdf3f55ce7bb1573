import {
  createDirectoryReader,
  type SkipCounts,
} from '../../src/companion/scanner/createDirectoryReader';
import { createScanState } from '../../src/companion/scanner/scanState';
import { getTokenCost } from '../../src/domain/cost/tokenCost';
import {
  detectLimit,
  detectWindow,
  type DetectedLimit,
  type DetectedWindow,
} from '../../src/domain/transcripts/detectLimits';
import {
  getWindowUsage,
  type WindowUsage,
} from '../../src/domain/transcripts/estimatePct';
import type { ParseLimitMessage } from '../../src/domain/transcripts/limitRows';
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
  windowDetails: (Pick<DetectedWindow, 'source'> & WindowUsage) | null;
  /** This and the following are absent from a scan that stopped at the window. */
  weeklyLimit?: DetectedLimit | null;
  totalsByModel?: Record<string, ModelTotals>;
  fileCount?: number;
  skipCounts?: SkipCounts;
};

/** Loads the parser and its time-zone data at the first message, since most scans meet none. */
const parseLimitMessage: ParseLimitMessage = (text, time) => {
  const limitMessages: typeof import('../../src/domain/transcripts/limitMessages') = require('../../src/domain/transcripts/limitMessages');
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return limitMessages.parseLimitMessage(text, time, timeZone);
};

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
  const { timeline } = history.ledger;
  const host = createNodeTranscriptHost();
  const reader = createDirectoryReader(directory, {
    host,
    state,
    parseLimitMessage,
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
      ...getWindowUsage(usageWindow, timeline, now, ({ model, tokens }) =>
        getTokenCost(model, tokens, {}),
      ),
    },
  };
  return isWindowOnly
    ? windowOutput
    : {
        ...windowOutput,
        weeklyLimit: detectLimit(history, 'weekly', now),
        totalsByModel: getTotalsByModel(timeline),
        fileCount,
        skipCounts: reader.getSkipCounts(),
      };
}
