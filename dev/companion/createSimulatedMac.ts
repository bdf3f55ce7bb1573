import { setImmediate } from 'node:timers/promises';
import type { CompanionServices } from '../../src/companion/CompanionServices';
import type { CommandName } from '../../src/companion/createCommands';
import type { PanelModel } from '../../src/companion/panel/panelSchema';
import { startCompanion } from '../../src/companion/startCompanion';
import { createEmitter } from '../fakes/createEmitter';
import type { FakeServices } from '../fakes/createFakeServices';
import { createNodeTranscriptHost } from './createNodeTranscriptHost';

type SimulatedMacServices = Omit<FakeServices, 'syncStore'> &
  Pick<CompanionServices, 'syncStore'>;

/** Starts the real core on the real file reader, with `services` for the rest. Their clock must be frozen. */
export async function createSimulatedMac(
  services: SimulatedMacServices,
  macName: string,
) {
  const { clock } = services;
  const fileChanges = createEmitter<string[]>();
  const state = {
    panel: null as PanelModel | null,
    pickedPath: null as string | null,
    copiedText: '',
    isLaunchedAtLogin: false,
  };
  let hasPendingStep = false;

  const companion = await startCompanion({
    ...services,
    macName,
    recorderPath:
      '/Applications/Batnap.app/Contents/Resources/record-rate-limits.pl',
    transcriptHost: createNodeTranscriptHost(),
    clock: {
      ...clock,
      startTimer(delayMs, onTimeout) {
        hasPendingStep ||= delayMs === 0;
        return clock.startTimer(delayMs, onTimeout);
      },
    },
    directoryAccess: {
      choose: async () =>
        state.pickedPath === null
          ? null
          : { path: state.pickedPath, bookmark: state.pickedPath },
      open: async bookmark => ({ path: bookmark, bookmark }),
      close: async () => {},
      subscribe: fileChanges.subscribe,
    },
    loginItem: {
      isEnabled: async () => state.isLaunchedAtLogin,
      setEnabled: async isEnabled => void (state.isLaunchedAtLogin = isEnabled),
    },
    copyText: async text => void (state.copiedText = text),
    showPanel: panel => (state.panel = panel),
  });

  /** Resolves when the core has read every file and has nothing more to do. */
  async function waitUntilIdle(): Promise<void> {
    do {
      hasPendingStep = false;
      clock.advance(0);
      await setImmediate();
    } while (hasPendingStep);
  }

  async function runCommand(
    name: CommandName,
    target?: string,
    value?: string,
  ): Promise<void> {
    await companion.runCommand(name, target, value);
    await waitUntilIdle();
  }

  await waitUntilIdle();
  return {
    state,
    runCommand,
    waitUntilIdle,
    async addDirectory(path: string): Promise<void> {
      state.pickedPath = path;
      await runCommand('addDirectory');
    },
    async reportFileChanges(changedPaths: string[]): Promise<void> {
      fileChanges.emit(changedPaths);
      await waitUntilIdle();
    },
  };
}
