// Usage: jsc jscCoreEntry.js -- BUNDLE_PATH
import type { startOnNativeHost } from '../../src/companion/native/startOnNativeHost';
import { runCoreScenario } from './runCoreScenario';

type JscShell = {
  arguments: string[];
  load(path: string): void;
  print(text: string): void;
  BatnapCompanion: { startOnNativeHost: typeof startOnNativeHost };
};

const shell = globalThis as unknown as JscShell;
const startShellTimer = setTimeout;

// The Mac app's JSContext has none of these.
['console', 'setTimeout', 'performance', 'atob', 'btoa'].forEach(name =>
  Reflect.deleteProperty(globalThis, name),
);
shell.load(shell.arguments[0]);
runCoreScenario(
  shell.BatnapCompanion.startOnNativeHost,
  () => new Promise(resolve => startShellTimer(resolve, 0)),
).then(result => shell.print(JSON.stringify(result)));
