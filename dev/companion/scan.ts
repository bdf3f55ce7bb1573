// The command behind `npm run companion:scan`. It keeps no state between runs.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { formatScanOutput } from './formatScanOutput';
import { scanDirectory, type ScanOptions } from './scanDirectory';

const USAGE = `Usage: npm run -s companion:scan -- --directory DIR [options]

  --directory DIR  ~/.claude, ~/.codex or any directory with transcripts below it
  --json           Print JSON, with instants in epoch milliseconds
  --now ISO        Set the clock, for example to 2027-01-13T14:00:00Z
  --window-only    Stop once the window is known, and print no totals
  --help           Print this text`;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}/;

function parseNow(text: string): number {
  const now = ISO_DATE_PATTERN.test(text) ? Date.parse(text) : NaN;
  if (Number.isNaN(now)) {
    throw new Error(
      `--now must be an ISO 8601 time such as 2027-01-13T14:00:00Z; got "${text}".`,
    );
  }
  return now;
}

function runCommand(): string {
  const { values } = parseArgs({
    options: {
      directory: { type: 'string' },
      json: { type: 'boolean' },
      now: { type: 'string' },
      'window-only': { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    return USAGE;
  }
  if (!values.directory) {
    throw new Error(`--directory is required.\n\n${USAGE}`);
  }
  const options: ScanOptions = {
    // npm runs scripts in the project's root, and INIT_CWD is where it was called.
    directory: path.resolve(process.env.INIT_CWD ?? '', values.directory),
    now: values.now === undefined ? Date.now() : parseNow(values.now),
    isWindowOnly: values['window-only'] === true,
  };
  const output = scanDirectory(options);
  return values.json
    ? JSON.stringify(output, null, 2)
    : formatScanOutput(output);
}

try {
  process.stdout.write(`${runCommand()}\n`);
} catch (error) {
  process.stderr.write(`${(error as Error).message}\n`);
  process.exitCode = 1;
}
