// Usage: npm run test:jsc
// Runs the Mac app's bundle in JavaScriptCore and compares its result with Node's.
import { buildSync } from 'esbuild';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import which from 'which';
import { createNodeTranscriptHost } from '../../dev/companion/createNodeTranscriptHost';
import { openScanner } from '../../src/companion/scanner/openScanner';
import type { TranscriptHost } from '../../src/companion/scanner/TranscriptHost';
import { buildCompanion, COMPANION_BUNDLE_PATH } from './buildCompanion';
import { generateHistory } from './generateHistory';
import type { Recording } from './jscEntry';
import { runScanScenario } from './runScanScenario';

const WORK_DIRECTORY = path.resolve('build/jsc');
const SAMPLE_DIRECTORY = path.resolve('test/fixtures/transcripts');

function createRecordingHost({ resultsByCall }: Recording): TranscriptHost {
  const host = createNodeTranscriptHost();
  function recordCalls<Arguments extends unknown[], Result>(
    call: (...callArguments: Arguments) => Result,
  ) {
    return (...callArguments: Arguments) => {
      const result = call(...callArguments);
      resultsByCall[JSON.stringify(callArguments)] = result;
      return result;
    };
  }
  return {
    listFiles: recordCalls(host.listFiles),
    readMarkedLines: recordCalls(host.readMarkedLines),
  };
}

function runInJsc(jscPath: string, recording: Recording): { error?: string } {
  const entryPath = path.join(WORK_DIRECTORY, 'jscEntry.js');
  const recordingPath = path.join(WORK_DIRECTORY, 'recording.json');
  buildSync({
    entryPoints: [path.join(__dirname, 'jscEntry.ts')],
    outfile: entryPath,
    bundle: true,
  });
  writeFileSync(recordingPath, JSON.stringify(recording));
  const output = execFileSync(
    jscPath,
    [entryPath, '--', COMPANION_BUNDLE_PATH, recordingPath],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  return JSON.parse(output);
}

async function checkInJsc(): Promise<void> {
  const jscPath = which.sync('jsc', { nothrow: true });
  if (jscPath === null) {
    throw new Error(
      'jsc is not on PATH. Debian has it in libjavascriptcoregtk-4.0-bin, and macOS in /System/Library/Frameworks/JavaScriptCore.framework/Versions/Current/Helpers.',
    );
  }
  buildCompanion();
  const history = generateHistory(path.join(WORK_DIRECTORY, 'history'), 100);
  const recording: Recording = {
    scenario: {
      directories: [
        history.directory,
        path.join(SAMPLE_DIRECTORY, 'claude'),
        path.join(SAMPLE_DIRECTORY, 'codex'),
      ],
      now: Date.parse(history.endTime),
    },
    resultsByCall: {},
  };
  const nodeResult = await runScanScenario(
    openScanner,
    createRecordingHost(recording),
    recording.scenario,
  );
  assert.ok(
    nodeResult.reports.every(report => report.usageWindow !== null),
    'Every directory of the scenario must have a running window.',
  );
  const jscResult = runInJsc(jscPath, recording);
  assert.equal(jscResult.error, undefined);
  assert.deepEqual(jscResult, nodeResult);
  console.log(
    `jsc and Node agree on ${nodeResult.reports.length} reports and on the stored state.`,
  );
}

checkInJsc().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
