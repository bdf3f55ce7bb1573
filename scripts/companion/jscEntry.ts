// Runs in jsc, which cannot list files, so the host replays the Node host's answers.
// Usage: jsc jscEntry.js -- BUNDLE_PATH RECORDING_PATH
import type { openScanner } from '../../src/companion/scanner/openScanner';
import type { TranscriptHost } from '../../src/companion/scanner/TranscriptHost';
import { runScanScenario, type ScanScenario } from './runScanScenario';

export type Recording = {
  scenario: ScanScenario;
  /** The result of each call to the host, by the JSON of its arguments. */
  resultsByCall: Record<string, unknown>;
};

type JscShell = {
  arguments: string[];
  load(path: string): void;
  readFile(path: string): string;
  print(text: string): void;
  BatnapCompanion: { openScanner: typeof openScanner };
};

/** The shell defines these, and the Mac app's JSContext does not. */
const SHELL_ONLY_GLOBALS = [
  'console',
  'setTimeout',
  'performance',
  'atob',
  'btoa',
];

const shell = globalThis as unknown as JscShell;
const [bundlePath, recordingPath] = shell.arguments;
const { scenario, resultsByCall }: Recording = JSON.parse(
  shell.readFile(recordingPath),
);

function replayCall<Result>(...callArguments: unknown[]): Result {
  const call = JSON.stringify(callArguments);
  if (!(call in resultsByCall)) {
    throw new Error(`The scan in Node made no host call with ${call}`);
  }
  return resultsByCall[call] as Result;
}

const host: TranscriptHost = {
  listFiles: replayCall,
  readMarkedLines: replayCall,
};

SHELL_ONLY_GLOBALS.forEach(name => Reflect.deleteProperty(globalThis, name));
shell.load(bundlePath);
runScanScenario(shell.BatnapCompanion.openScanner, host, scenario).then(
  result => shell.print(JSON.stringify(result)),
  error => shell.print(JSON.stringify({ error: `${error}\n${error.stack}` })),
);
