// Usage: node BUNDLE DIRECTORY STATE_DIRECTORY NOW_ISO
// Runs the scanner as the Mac app does, with its state in files, and prints `ResidentDurations`.
import fs from 'node:fs';
import path from 'node:path';
import { createNodeTranscriptHost } from '../../dev/companion/createNodeTranscriptHost';
import {
  openScanner,
  type Scanner,
  type ScannerOptions,
} from '../../src/companion/scanner/openScanner';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import { getMedian } from '../bench/Benchmark';

export type ResidentDurations = {
  /** From opening the scanner to a complete report. */
  launchMs: number;
  changedPathRefreshMs: number;
  fullListingRefreshMs: number;
};

/** Enough to fill the journal, so that the run includes a new snapshot. */
const CHANGED_PATH_REFRESH_COUNT = 1100;
/** The app lists every file only at launch and after it has missed events. */
const FULL_LISTING_REFRESH_COUNT = 11;

const [directory, stateDirectory, nowText] = process.argv.slice(2);
const sessionPath = path.join(directory, 'projects', 'appended.jsonl');
let appendedCount = 0;

const store: KeyValueStore = {
  async getItem(key) {
    const filePath = path.join(stateDirectory, key);
    return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : null;
  },
  async setItem(key, value) {
    const filePath = path.join(stateDirectory, key);
    fs.writeFileSync(`${filePath}.tmp`, value);
    fs.renameSync(`${filePath}.tmp`, filePath);
  },
};

const clock: ScannerOptions['clock'] = {
  getNow: () => Date.parse(nowText),
  getTimeFormat: () => ({ timeZone: 'America/New_York', is24Hour: false }),
};

function appendResponse(): void {
  const id = `appended-${process.pid}-${appendedCount++}`;
  const message = {
    id,
    model: 'claude-opus-4-6',
    content: [{ type: 'text', text: 'x'.repeat(2000) }],
    usage: { input_tokens: 5, output_tokens: 500 },
  };
  const row = { type: 'assistant', timestamp: nowText, requestId: id, message };
  fs.appendFileSync(sessionPath, `${JSON.stringify(row)}\n`);
}

/** Returns the duration of a refresh, which includes saving and a report, and the responses in the window. */
async function runRefresh(scanner: Scanner, changedPaths?: string[]) {
  const start = performance.now();
  scanner.refresh(changedPaths);
  while (!scanner.isComplete()) {
    await scanner.runStep();
  }
  const responseCount = scanner.getReport({}).usageWindow?.responseCount ?? 0;
  return { durationMs: performance.now() - start, responseCount };
}

async function measureScanner(): Promise<ResidentDurations> {
  const host = createNodeTranscriptHost();
  const start = performance.now();
  const scanner = await openScanner({ directory, host, store, clock });
  const firstScan = await runRefresh(scanner);
  const launchMs = performance.now() - start;

  async function measureAppends(
    count: number,
    changedPaths?: string[],
  ): Promise<number> {
    const durations: number[] = [];
    while (durations.length < count) {
      appendResponse();
      const refresh = await runRefresh(scanner, changedPaths);
      if (refresh.responseCount !== firstScan.responseCount + appendedCount) {
        throw new Error(`The refresh missed response ${appendedCount}.`);
      }
      durations.push(refresh.durationMs);
    }
    return getMedian(durations);
  }

  return {
    launchMs,
    changedPathRefreshMs: await measureAppends(CHANGED_PATH_REFRESH_COUNT, [
      sessionPath,
    ]),
    fullListingRefreshMs: await measureAppends(FULL_LISTING_REFRESH_COUNT),
  };
}

void measureScanner()
  .then(durations => console.log(JSON.stringify(durations)))
  .finally(() => fs.rmSync(sessionPath, { force: true }));
