import fc from 'fast-check';
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import { DAY_MS } from '../../../src/domain/time/durations';
import {
  CLAUDE_FILE,
  createScannerFixture,
  sumOutputTokens,
} from '../../../test/scannerFixture';
import { parseTime } from '../../../test/time';
import {
  buildAssistantRow,
  buildUserRow,
  toJsonLines,
} from '../../../test/transcriptRows';

const OTHER_FILE = 'projects/app/session-2.jsonl';
const ROW_A = buildAssistantRow({ id: 'a', output: 100 });
const ROW_B = buildAssistantRow({ id: 'b', output: 200 });
const ROW_C = buildAssistantRow({ id: 'c', output: 400 });

/** More than one step reads. */
const PADDING_ROWS = Array(90).fill(buildUserRow('x'.repeat(100_000)));

const buildRows = (count, time) =>
  Array.from({ length: count }, (_, index) =>
    buildAssistantRow({ id: `${time}-${index}`, time, output: 1 }),
  );

async function createScannedFixture(rows) {
  const fixture = createScannerFixture();
  fixture.write(CLAUDE_FILE, rows);
  await fixture.scan();
  return fixture;
}

async function runFirstStep(fixture) {
  const scanner = await fixture.getScanner();
  scanner.refresh();
  await scanner.runStep();
  return scanner.getReport({});
}

describe('order', () => {
  test('knows the window before the history is read', async () => {
    const fixture = createScannerFixture();
    fixture.write(CLAUDE_FILE, [ROW_A]);
    fixture.write(OTHER_FILE, PADDING_ROWS, '2027-01-12 10:00');

    expect(await runFirstStep(fixture)).toMatchObject({
      usageWindow: { start: parseTime('10:00') },
      progress: { isComplete: false, fileCount: 2, pendingFileCount: 1 },
    });
  });

  test('gives no window while an unread file can move it', async () => {
    const fixture = createScannerFixture();
    fixture.write(CLAUDE_FILE, [ROW_A]);
    fixture.write(OTHER_FILE, PADDING_ROWS, '09:00');

    expect(await runFirstStep(fixture)).toMatchObject({
      isWindowKnown: false,
      usageWindow: null,
    });
  });
});

describe('changes', () => {
  test('reads only what was appended', async () => {
    const fixture = await createScannedFixture([ROW_A]);
    const readSpy = jest.spyOn(fixture.host, 'readMarkedLines');
    fixture.append(CLAUDE_FILE, [ROW_B]);

    expect(sumOutputTokens(await fixture.scan())).toBe(300);
    expect(readSpy.mock.calls).toMatchObject([
      [{ offset: toJsonLines([ROW_A]).length }],
    ]);
  });

  test('lists only the changed transcripts', async () => {
    const fixture = await createScannedFixture([ROW_A]);
    const listSpy = jest.spyOn(fixture.host, 'listFiles');
    fixture.write(OTHER_FILE, [ROW_B]);
    fixture.write('plugins/sample.jsonl', [ROW_C]);

    const report = await fixture.scan([OTHER_FILE, 'plugins/sample.jsonl']);

    expect(sumOutputTokens(report)).toBe(300);
    expect(listSpy).toHaveBeenCalledTimes(1);
  });

  test('finds the files of a changed directory', async () => {
    const fixture = await createScannedFixture([ROW_A]);
    fixture.write('projects/new/session.jsonl', [ROW_B]);

    expect(sumOutputTokens(await fixture.scan(['projects/new/']))).toBe(300);
  });

  test.each([
    ['shrinks', [ROW_C]],
    ['is rewritten at the same size', [ROW_C, ROW_B]],
    ['is rewritten and grows', [ROW_C, ROW_A, ROW_B]],
  ])('reads a file again that %s', async (_name, rows) => {
    const fixture = await createScannedFixture([ROW_A, ROW_B]);
    fixture.write(CLAUDE_FILE, rows, '12:01');

    expect(sumOutputTokens(await fixture.scan())).toBe(700);
  });

  test('reads a replaced file again although it ends the same', async () => {
    const lastRow = buildUserRow('x'.repeat(5000));
    const fixture = await createScannedFixture([ROW_A, lastRow]);
    fixture.write(OTHER_FILE, [ROW_B, lastRow]);
    fs.renameSync(fixture.getPath(OTHER_FILE), fixture.getPath(CLAUDE_FILE));

    expect(sumOutputTokens(await fixture.scan())).toBe(300);
  });

  test('keeps the totals of a deleted file', async () => {
    const fixture = await createScannedFixture([ROW_A]);
    fixture.remove(CLAUDE_FILE);

    const report = await fixture.scan([CLAUDE_FILE]);

    expect(sumOutputTokens(report)).toBe(100);
    expect(report.progress.fileCount).toBe(0);
  });

  test('counts a complete last row that has no newline', async () => {
    const fixture = await createScannedFixture(JSON.stringify(ROW_A));

    expect(sumOutputTokens(await fixture.scan())).toBe(100);
  });

  test('gives the same totals wherever writes and restarts cut the file', async () => {
    const rows = [ROW_A, buildUserRow('日本語'), ROW_B, ROW_A, ROW_C];
    const bytes = Buffer.from(toJsonLines(rows));
    const cutsArbitrary = fc.array(fc.nat(bytes.length), { maxLength: 6 });

    await fc.assert(
      fc.asyncProperty(cutsArbitrary, async cuts => {
        const fixture = createScannerFixture();
        let start = 0;
        for (const end of [...cuts.sort((a, b) => a - b), bytes.length]) {
          fixture.append(CLAUDE_FILE, bytes.subarray(start, end));
          await fixture.scan();
          fixture.restart();
          start = end;
        }
        const report = await fixture.scan();
        expect(sumOutputTokens(report)).toBe(700);
        expect(report.skipCounts.badLineCount).toBe(0);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('what cannot be read', () => {
  test('skips and counts a bad line', async () => {
    const fixture = createScannerFixture();
    fixture.write(CLAUDE_FILE, `{"type":"assistant",\n${toJsonLines([ROW_A])}`);

    const report = await fixture.scan();

    expect(sumOutputTokens(report)).toBe(100);
    expect(report.skipCounts.badLineCount).toBe(1);
  });

  test('skips and counts a line over 64 MB', async () => {
    const fixture = createScannerFixture();
    fixture.write(CLAUDE_FILE, '{"type":"assistant"');
    fs.truncateSync(fixture.getPath(CLAUDE_FILE), 64 * 1024 * 1024 + 1);
    fixture.append(CLAUDE_FILE, `\n${toJsonLines([ROW_A])}`);

    const report = await fixture.scan();

    expect(sumOutputTokens(report)).toBe(100);
    expect(report.skipCounts).toMatchObject({
      oversizedLineCount: 1,
      badLineCount: 0,
    });
  });

  test('counts an unreadable file and tries it again at the next refresh', async () => {
    const fixture = createScannerFixture();
    fixture.write(CLAUDE_FILE, [ROW_A]);
    jest.spyOn(fixture.host, 'readMarkedLines').mockReturnValueOnce(null);

    expect((await fixture.scan()).skipCounts.unreadableFileCount).toBe(1);
    expect(sumOutputTokens(await fixture.scan([]))).toBe(100);
  });

  test('reports a missing directory and keeps its totals', async () => {
    const fixture = await createScannedFixture([ROW_A]);
    fixture.remove('.');

    const report = await fixture.scan();

    expect(report.progress.isDirectoryReadable).toBe(false);
    expect(sumOutputTokens(report)).toBe(100);
  });
});

describe('stored state', () => {
  test('restores the report without reading a file', async () => {
    const fixture = await createScannedFixture([ROW_A]);
    fixture.append(CLAUDE_FILE, [ROW_B]);
    const report = await fixture.scan();
    fixture.restart();
    const readSpy = jest.spyOn(fixture.host, 'readMarkedLines');

    expect(await fixture.scan()).toEqual(report);
    expect(readSpy).not.toHaveBeenCalled();
  });

  test("remembers a parent, so that a later sidechain's replay is dropped", async () => {
    const resumedRow = { ...ROW_A, sessionId: 'session-2' };
    const fixture = await createScannedFixture([ROW_A, resumedRow]);
    fixture.restart();
    fixture.write(OTHER_FILE, [
      { ...resumedRow, isSidechain: true, requestId: 'req_replay' },
    ]);

    expect(sumOutputTokens(await fixture.scan())).toBe(100);
  });

  test('resumes a scan that was interrupted', async () => {
    const fixture = createScannerFixture();
    const rows = [...buildRows(1500, '10:07'), ...PADDING_ROWS, ROW_A];
    fixture.write(CLAUDE_FILE, rows);
    await runFirstStep(fixture);
    fixture.restart();
    const readSpy = jest.spyOn(fixture.host, 'readMarkedLines');

    expect(sumOutputTokens(await fixture.scan())).toBe(1600);
    expect(readSpy.mock.calls[0][0].offset).toBeGreaterThan(4_000_000);
  });

  test('writes little after an append to a long history', async () => {
    const fixture = await createScannedFixture(buildRows(1500, '10:07'));
    const writeSpy = jest.spyOn(fixture.store, 'setItem');
    fixture.append(CLAUDE_FILE, [ROW_A]);

    await fixture.scan();

    expect(writeSpy).toHaveBeenCalledTimes(1);
    expect(writeSpy.mock.calls[0][1].length).toBeLessThan(1000);
  });

  test('is saved by the next step after a failed write', async () => {
    const fixture = createScannerFixture();
    fixture.write(CLAUDE_FILE, [ROW_A]);
    fixture.store.faults.isWriteFailing = true;
    await expect(fixture.scan()).rejects.toThrow('write failure');
    fixture.store.faults.isWriteFailing = false;
    fixture.write(OTHER_FILE, [ROW_B]);
    await fixture.scan();
    fixture.remove('projects');
    fixture.restart();

    expect(sumOutputTokens(await fixture.scan())).toBe(300);
  });

  test('is rebuilt from the files when it is corrupt', async () => {
    const fixture = await createScannedFixture([ROW_A]);
    fixture.append(CLAUDE_FILE, [ROW_B]);
    await fixture.scan();
    const snapshotKey = [...fixture.storedItems.keys()].find(key =>
      key.endsWith('snapshot'),
    );
    fixture.storedItems.set(snapshotKey, '{"version":1,');
    fixture.restart();

    expect(sumOutputTokens(await fixture.scan())).toBe(300);
  });

  test('holds only weekly totals for old responses', async () => {
    const oldRows = buildRows(1500, '2026-11-04 10:00');
    const fixture = await createScannedFixture([...oldRows, ROW_A]);
    fixture.restart();

    expect(sumOutputTokens(await fixture.scan())).toBe(1600);
    expect([...fixture.storedItems.values()].join().length).toBeLessThan(2000);
  });

  test('counts an archived response once when it is copied', async () => {
    const oldRows = buildRows(5, '2026-11-04 10:00');
    const fixture = await createScannedFixture([...oldRows, ROW_A]);
    fixture.write(OTHER_FILE, oldRows);

    expect(sumOutputTokens(await fixture.scan())).toBe(105);
  });

  test('counts the old responses of a file that was unreadable at first', async () => {
    const fixture = createScannerFixture();
    fixture.write(
      CLAUDE_FILE,
      [...buildRows(5, '2026-11-04 10:00'), ROW_A],
      '11:00',
    );
    fixture.write(OTHER_FILE, buildRows(2, '2026-11-05 10:00'));
    jest.spyOn(fixture.host, 'readMarkedLines').mockReturnValueOnce(null);
    await fixture.scan();

    expect(sumOutputTokens(await fixture.scan())).toBe(107);
  });

  test('still counts new responses after the clock was a year ahead', async () => {
    const fixture = createScannerFixture();
    fixture.write(CLAUDE_FILE, [ROW_A]);
    fixture.clock.advance(365 * DAY_MS);
    await fixture.scan();
    fixture.clock.freezeAt(parseTime('12:00'));
    fixture.append(CLAUDE_FILE, [ROW_B]);

    expect(sumOutputTokens(await fixture.scan())).toBe(300);
  });
});
