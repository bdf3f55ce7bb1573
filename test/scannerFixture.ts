import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createNodeTranscriptHost } from '../dev/companion/createNodeTranscriptHost';
import { createFakeClock } from '../dev/fakes/createFakeClock';
import { createFakeKeyValueStore } from '../dev/fakes/createFakeKeyValueStore';
import { openScanner } from '../src/companion/scanner/openScanner';
import { STATUS_LINE_FILE_NAME } from '../src/domain/transcripts/statusLineRows';
import { createMemoryHost } from './createMemoryHost';
import { parseTime } from './time';
import { toJsonLines } from './transcriptRows';

export const CLAUDE_FILE = 'projects/app/session-1.jsonl';
export const CODEX_FILE = 'sessions/2027/01/13/rollout-1.jsonl';

const temporaryDirectories = [];

afterAll(() =>
  temporaryDirectories.forEach(directory =>
    fs.rmSync(directory, { recursive: true, force: true }),
  ),
);

export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'batnap-'));
  temporaryDirectories.push(directory);
  return directory;
}

/** Returns a scanner over an empty temporary directory, with the real Node host and a clock stopped at `now`. */
export function createScannerFixture(now = '12:00') {
  const directory = createTemporaryDirectory();
  const device = createMemoryHost();
  const clock = createFakeClock(device);
  clock.freezeAt(parseTime(now));
  const store = createFakeKeyValueStore(device);
  const host = createNodeTranscriptHost();
  const getPath = name => path.join(directory, name);
  let scanner = null;

  function writeFile(name, content, modifiedAt, flag) {
    fs.mkdirSync(path.dirname(getPath(name)), { recursive: true });
    const data = Array.isArray(content) ? toJsonLines(content) : content;
    fs.writeFileSync(getPath(name), data, { flag });
    const seconds = parseTime(modifiedAt) / 1000;
    fs.utimesSync(getPath(name), seconds, seconds);
  }

  async function getScanner() {
    scanner ??= await openScanner({ directory, host, store, clock });
    return scanner;
  }

  return {
    directory,
    clock,
    store,
    host,
    storedItems: device.deviceStorage.items,
    getPath,
    getScanner,
    write: (name, content, modifiedAt = now) =>
      writeFile(name, content, modifiedAt, 'w'),
    append: (name, content, modifiedAt = now) =>
      writeFile(name, content, modifiedAt, 'a'),
    writeStatusLine: (time, rateLimits) =>
      writeFile(
        STATUS_LINE_FILE_NAME,
        [{ rate_limits: rateLimits }],
        time,
        'w',
      ),
    remove: name => fs.rmSync(getPath(name), { recursive: true }),
    restart() {
      scanner = null;
    },
    async scan(changedNames) {
      await getScanner();
      scanner.refresh(changedNames?.map(getPath));
      while (!scanner.isComplete()) {
        await scanner.runStep();
      }
      return scanner.getReport({});
    },
  };
}

/** Scans `rowsByFile` at `now`. Later files count as newer, so they are read first. */
export function scanFiles(rowsByFile, now = '12:00') {
  const fixture = createScannerFixture(now);
  Object.entries(rowsByFile).forEach(([name, rows], index) =>
    fixture.write(name, rows, `2028-01-01 00:0${index}`),
  );
  return fixture.scan();
}

export function sumOutputTokens({ weeklyTotals }) {
  return weeklyTotals.reduce((sum, { tokens }) => sum + tokens.output, 0);
}
