import { execFileSync } from 'node:child_process';
import { appendFileSync, mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/domain/time/durations';
import { STATUS_LINE_FILE_NAME } from '../../src/domain/transcripts/statusLineRows';
import { WINDOW_DURATION_MS } from '../../src/domain/usageWindow/windowState';
import type { SampleMessage } from './previewProtocol';

const GENERATOR_PATH = path.join(
  __dirname,
  '../../scripts/companion/generateTranscripts.mjs',
);
const HISTORY_SIZE_MB = 8;
const WEEK_LEAD_MS = 4 * DAY_MS;

/** Writes `message` at `now`, and returns the paths that changed. */
export type WriteMessage = (message: SampleMessage, now: number) => string[];

/** Fills `directory` with a history whose last window has ended by `startTime`. */
export function createSampleTranscripts(
  directory: string,
  startTime: number,
): WriteMessage {
  execFileSync(process.execPath, [
    GENERATOR_PATH,
    ...['--output-directory', directory, '--size-mb', String(HISTORY_SIZE_MB)],
    ...[
      '--end-time',
      new Date(startTime - WINDOW_DURATION_MS - HOUR_MS).toISOString(),
    ],
  ]);
  const transcriptPath = path.join(directory, 'projects/preview/session.jsonl');
  const statusLinePath = path.join(directory, STATUS_LINE_FILE_NAME);
  mkdirSync(path.dirname(transcriptPath), { recursive: true });
  let messageCount = 0;
  let windowEnd = 0;
  let weekEnd = 0;

  return ({ windowPct, weekPct }, now) => {
    messageCount++;
    windowEnd = now < windowEnd ? windowEnd : now + WINDOW_DURATION_MS;
    weekEnd = now < weekEnd ? weekEnd : now + WEEK_LEAD_MS;
    const row = {
      type: 'assistant',
      timestamp: new Date(now).toISOString(),
      requestId: `req_preview_${messageCount}`,
      message: {
        id: `msg_preview_${messageCount}`,
        model: 'claude-opus-4-6',
        usage: { input_tokens: 200_000, output_tokens: 40_000 },
      },
    };
    const toLimit = (pct: number, end: number) => ({
      used_percentage: pct,
      resets_at: Math.floor(end / SECOND_MS),
    });
    const rateLimits = {
      five_hour: toLimit(windowPct, windowEnd),
      seven_day: toLimit(weekPct, weekEnd),
    };
    appendFileSync(transcriptPath, `${JSON.stringify(row)}\n`);
    writeFileSync(
      statusLinePath,
      `${JSON.stringify({ rate_limits: rateLimits })}\n`,
    );
    const changedPaths = [transcriptPath, statusLinePath];
    changedPaths.forEach(changedPath =>
      utimesSync(changedPath, new Date(now), new Date(now)),
    );
    return changedPaths;
  };
}
