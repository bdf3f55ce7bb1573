import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import {
  CLAUDE_FILE,
  CODEX_FILE,
  createScannerFixture,
} from '../../../test/scannerFixture';
import { parseTime } from '../../../test/time';
import {
  buildAssistantRow,
  buildErrorRow,
  buildSessionMetaRow,
  buildTokenCountRow,
  buildTurnContextRow,
  CANARY,
} from '../../../test/transcriptRows';

function createGeneratedFixture() {
  const fixture = createScannerFixture();
  execFileSync(process.execPath, [
    'scripts/companion/generateTranscripts.mjs',
    ...['--output-directory', fixture.directory, '--size-mb', '12'],
    ...['--end-time', '2027-01-13T17:00:00Z'],
  ]);
  const expected = JSON.parse(
    fs.readFileSync(fixture.getPath('expected.json')),
  );
  return { ...fixture, expected };
}

function runCommand(...commandArguments) {
  return spawnSync(
    process.execPath,
    ['dev/companion/runScan.js', ...commandArguments],
    { encoding: 'utf8' },
  );
}

function runJsonScan({ directory }, ...options) {
  const { stdout } = runCommand(
    ...['--directory', directory, '--json', '--now', '2027-01-13T17:00:00Z'],
    ...options,
  );
  return JSON.parse(stdout);
}

/** Writes `value` with its keys reversed and with spaces around its punctuation. */
function stringifyReordered(value) {
  if (Array.isArray(value)) {
    return `[ ${value.map(stringifyReordered).join(' , ')} ]`;
  }
  if (typeof value !== 'object' || value === null) {
    return JSON.stringify(value);
  }
  const entries = Object.entries(value).map(
    ([key, field]) => `"${key}"\t: ${stringifyReordered(field)}`,
  );
  return ` { ${entries.reverse().join(' , ')} } `;
}

test('the command prints the totals of expected.json', () => {
  const fixture = createGeneratedFixture();

  expect(runJsonScan(fixture).totalsByModel).toEqual(
    fixture.expected.totalsByModel,
  );
});

test('key order and spacing do not change the totals', () => {
  const fixture = createGeneratedFixture();
  for (const { path } of fixture.host.listFiles(fixture.directory, [
    '.jsonl',
  ])) {
    const lines = fs.readFileSync(path, 'utf8').split('\n').slice(0, -1);
    const rows = lines.map(line => `${stringifyReordered(JSON.parse(line))}\n`);
    fs.writeFileSync(path, rows.join(''));
  }

  expect(runJsonScan(fixture).totalsByModel).toEqual(
    fixture.expected.totalsByModel,
  );
});

test('--window-only prints the window of a full scan and no totals', () => {
  const fixture = createGeneratedFixture();
  const { usageWindow, windowDetails } = runJsonScan(fixture);

  expect(usageWindow).not.toBeNull();
  expect(runJsonScan(fixture, '--window-only')).toEqual({
    usageWindow,
    windowDetails,
  });
});

test('the command reads a limit message', () => {
  const fixture = createScannerFixture();
  fixture.write(CLAUDE_FILE, [
    buildErrorRow('11:00', "You've hit your limit · resets 7pm (UTC)"),
  ]);

  expect(runJsonScan(fixture).usageWindow).toEqual({
    start: parseTime('09:00'),
    end: parseTime('14:00'),
  });
});

test.each([
  [[], '--directory is required'],
  [['--directory', 'no-such-directory'], 'is missing or unreadable'],
  [['--directory', 'docs', '--now', 'noon'], '--now must be an ISO 8601 time'],
  [['--directory', 'docs', '--fast'], "Unknown option '--fast'"],
])('the command refuses %j', (commandArguments, expectedMessage) => {
  expect(runCommand(...commandArguments)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('no text, id or path reaches a report, the stored state or the output', async () => {
  const fixture = createGeneratedFixture();
  fixture.write(`projects/${CANARY}/${CANARY}.jsonl`, [
    buildAssistantRow({ id: CANARY, sessionId: CANARY }),
    buildErrorRow('11:00', `5-hour limit reached ∙ resets 1pm\n${CANARY}`),
  ]);
  fixture.write(CLAUDE_FILE, `{"type":"assistant","text":${CANARY}\n`);
  fixture.write(CODEX_FILE, [
    buildSessionMetaRow('10:00', CANARY),
    buildTurnContextRow('gpt-5.5'),
    buildTokenCountRow('10:01', { total: [10, 0, 1] }),
  ]);

  const everything = JSON.stringify([
    await fixture.scan(),
    [...fixture.storedItems],
    runCommand('--directory', fixture.directory).output,
    runCommand('--directory', fixture.directory, '--json').output,
  ]);

  expect(everything).toContain('gpt-5.5');
  expect(everything).not.toContain(CANARY);
});
