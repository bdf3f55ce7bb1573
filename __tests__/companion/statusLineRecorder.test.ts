import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { STATUS_LINE_FILE_NAME } from '../../src/domain/transcripts/statusLineRows';
import { buildStatusLineSetting } from '../../src/domain/transcripts/statusLineSetting';
import {
  createScannerFixture,
  createTemporaryDirectory,
} from '../../test/scannerFixture';
import { parseTime } from '../../test/time';
import { buildStatusLineLimit, CANARY } from '../../test/transcriptRows';

const RECORDER_PATH = path.resolve(
  'ios/BatnapMac/Resources/record-rate-limits.pl',
);
const RATE_LIMITS = { five_hour: buildStatusLineLimit(42.5, '14:00') };
const INPUT = JSON.stringify(
  { cwd: `/café/${CANARY}`, rate_limits: RATE_LIMITS },
  null,
  2,
);

/** Runs the command of the copied setting in a shell, as Claude Code does. */
function runRecorder(directory, input, existingCommand = '') {
  const setting = buildStatusLineSetting({
    recorderPath: RECORDER_PATH,
    directory,
    existingCommand,
  });
  const { command } = JSON.parse(`{${setting}}`).statusLine;
  return spawnSync(command, { shell: true, input, encoding: 'utf8' });
}

const getSavedPath = directory => path.join(directory, STATUS_LINE_FILE_NAME);

// Every Mac has this Perl, and .ci/run installs it.
const hasPerl = spawnSync('/usr/bin/perl', ['-MJSON::PP', '-e1']).status === 0;
const describeWithPerl = hasPerl ? describe : describe.skip;

describeWithPerl('the status-line recorder', () => {
  test('saves only the rate limits and prints nothing', () => {
    const directory = createTemporaryDirectory();

    const { stdout, stderr } = runRecorder(directory, INPUT);

    expect(stdout + stderr).toBe('');
    expect(fs.readdirSync(directory)).toEqual([STATUS_LINE_FILE_NAME]);
    expect(JSON.parse(fs.readFileSync(getSavedPath(directory)))).toEqual({
      rate_limits: RATE_LIMITS,
    });
  });

  test('writes a file that the scanner reads', async () => {
    const fixture = createScannerFixture();

    runRecorder(fixture.directory, INPUT);

    expect((await fixture.scan()).usageWindow).toMatchObject({
      end: parseTime('14:00'),
      pct: 42.5,
    });
  });

  test("passes its input on and returns the command's status", () => {
    const result = runRecorder(
      createTemporaryDirectory(),
      INPUT,
      `printf '%s ' "it's"; cat; exit 3`,
    );

    expect(result).toMatchObject({ stdout: `it's ${INPUT}`, status: 3 });
  });

  test('replaces the file instead of writing into it', () => {
    const directory = createTemporaryDirectory();
    runRecorder(directory, INPUT);
    const { ino } = fs.statSync(getSavedPath(directory));

    runRecorder(directory, INPUT.replace('42.5', '43'));

    expect(fs.statSync(getSavedPath(directory)).ino).not.toBe(ino);
  });

  test.each([
    ['a repeat', INPUT],
    ['input with no limits', '{"cwd":"/"}'],
    ['null limits', '{"rate_limits":null}'],
    ['invalid JSON', `{"cwd":${CANARY}`],
    ['no input', ''],
  ])('leaves the file alone after %s', (_name, input) => {
    const directory = createTemporaryDirectory();
    runRecorder(directory, INPUT);
    fs.utimesSync(getSavedPath(directory), 1, 1);

    const result = runRecorder(directory, input, 'cat');

    expect(result).toMatchObject({ stdout: input, stderr: '' });
    expect(fs.statSync(getSavedPath(directory)).mtimeMs).toBe(1000);
  });

  test('still runs the command when it cannot save', () => {
    const directory = path.join(createTemporaryDirectory(), "Sam's missing");

    expect(runRecorder(directory, INPUT, 'cat')).toMatchObject({
      stdout: INPUT,
      stderr: expect.stringContaining(`cannot create ${directory}`),
    });
  });
});
