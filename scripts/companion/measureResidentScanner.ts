// Usage: node BUNDLE DIRECTORY NOW_ISO
// Runs the scanner as the Mac app does, with its state in files, and prints `ResidentDurations`.
import fs from 'node:fs';
import os from 'node:os';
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
  coldScanMs: number;
  changedPathRefreshMs: number;
  fullListingRefreshMs: number;
};

const APPEND_COUNT = 200;

const [directory, nowText] = process.argv.slice(2);
const sessionPath = path.join(directory, 'projects', 'appended.jsonl');
const stateDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'batnap-bench-'));
let appendedCount = 0;

const store: KeyValueStore = {
  getItem: async () => null,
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
  const id = `appended-${appendedCount++}`;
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
  const scanner = await openScanner({ directory, host, store, clock });
  const coldScan = await runRefresh(scanner);

  async function measureAppends(changedPaths?: string[]): Promise<number> {
    const durations: number[] = [];
    while (durations.length < APPEND_COUNT) {
      appendResponse();
      const refresh = await runRefresh(scanner, changedPaths);
      if (refresh.responseCount !== coldScan.responseCount + appendedCount) {
        throw new Error(`The refresh missed response ${appendedCount}.`);
      }
      durations.push(refresh.durationMs);
    }
    return getMedian(durations);
  }

  return {
    coldScanMs: coldScan.durationMs,
    changedPathRefreshMs: await measureAppends([sessionPath]),
    fullListingRefreshMs: await measureAppends(),
  };
}

void measureScanner()
  .then(durations => console.log(JSON.stringify(durations)))
  .finally(() => {
    fs.rmSync(sessionPath, { force: true });
    fs.rmSync(stateDirectory, { recursive: true });
  });
