import type { DetectedWindow } from '../../src/domain/transcripts/detectLimits';
import type { ModelTotals, ScanOutput } from './scanDirectory';

const SOURCE_NAMES: Record<DetectedWindow['source'], string> = {
  statusLine: 'from the status line',
  codex: 'reported by Codex',
  limitRow: 'from a limit message',
  estimate: 'estimated',
};

const COLUMN_TITLES: Record<keyof ModelTotals, string> = {
  responseCount: 'Responses',
  inputTokens: 'Input',
  outputTokens: 'Output',
  cacheWrite5mTokens: 'Write 5 min',
  cacheWrite1hTokens: 'Write 1 h',
  cacheReadTokens: 'Cache read',
};

function formatInstant(instant: number): string {
  return new Date(instant).toLocaleString('en-US', {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
}

function formatReset(
  resetsAt: number,
  { source, reported }: Pick<DetectedWindow, 'source' | 'reported'>,
): string {
  const usage = reported === null ? '' : `, ${reported.pct}% used`;
  return `resets ${formatInstant(resetsAt)} (${SOURCE_NAMES[source]})${usage}`;
}

function formatWindow({ usageWindow, windowDetails }: ScanOutput): string {
  return usageWindow && windowDetails
    ? `Window: ${formatReset(usageWindow.end, windowDetails)}`
    : 'Window: none running';
}

function formatWeek({ weeklyLimit }: ScanOutput): string {
  return weeklyLimit
    ? `Week: ${formatReset(weeklyLimit.resetsAt, weeklyLimit)}`
    : 'Week: not reported';
}

function formatTotals(totalsByModel: Record<string, ModelTotals>): string[] {
  const fields = Object.keys(COLUMN_TITLES) as (keyof ModelTotals)[];
  const rows = [
    ['Model', ...Object.values(COLUMN_TITLES)],
    ...Object.entries(totalsByModel).map(([model, totals]) => [
      model,
      ...fields.map(field => totals[field].toLocaleString('en-US')),
    ]),
  ];
  const widths = rows[0].map((_, column) =>
    Math.max(...rows.map(row => row[column].length)),
  );
  return rows.map(row =>
    row
      .map((cell, column) =>
        column === 0 ? cell.padEnd(widths[0]) : cell.padStart(widths[column]),
      )
      .join('  '),
  );
}

export function formatScanOutput(output: ScanOutput): string {
  const { totalsByModel, skipCounts, fileCount } = output;
  if (totalsByModel === undefined || skipCounts === undefined) {
    return formatWindow(output);
  }
  return [
    formatWindow(output),
    formatWeek(output),
    '',
    ...formatTotals(totalsByModel),
    '',
    `Files: ${fileCount} found, ${skipCounts.unreadableFileCount} unreadable, ${skipCounts.compressedFileCount} compressed and skipped`,
    `Lines skipped: ${skipCounts.badLineCount} not understood, ${skipCounts.oversizedLineCount} over 64 MB`,
  ].join('\n');
}
