// Usage: npm run test:jsc
// Starts the Mac app's core in JavaScriptCore, and compares its panels, alerts and reports with Node's.
import { buildSync } from 'esbuild';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { startOnNativeHost } from '../../src/companion/native/startOnNativeHost';
import { buildCompanion, COMPANION_BUNDLE_PATH } from './buildCompanion';
import { runCoreScenario } from './runCoreScenario';

const ENTRY_PATH = 'build/jsc/jscCoreEntry.js';

async function checkCoreInJsc(): Promise<void> {
  buildCompanion();
  buildSync({
    entryPoints: [path.join(__dirname, 'jscCoreEntry.ts')],
    outfile: ENTRY_PATH,
    bundle: true,
  });
  const nodeResult = await runCoreScenario(startOnNativeHost, setImmediate);
  const { logs, panels, lastRequests } = nodeResult;
  assert.deepEqual(logs, []);
  assert.match(panels.join(), /42% used/);
  assert.match(
    String(lastRequests['notifier.schedule']),
    /Your window has reset/,
  );
  assert.match(String(lastRequests['cloud.saveRecords']), /claude-opus-4-6/);
  const output = execFileSync(
    'jsc',
    [ENTRY_PATH, '--', COMPANION_BUNDLE_PATH],
    { encoding: 'utf8' },
  );
  assert.deepEqual(JSON.parse(output), JSON.parse(JSON.stringify(nodeResult)));
  console.log(
    `jsc and Node agree on ${panels.length} panels, the alerts and the signed reports.`,
  );
}

checkCoreInJsc().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
