import { randomUUID } from 'node:crypto';
import { mkdtempSync, realpathSync, rmSync, watch } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { PushedRecord, SyncStore } from '../../src/services/SyncStore';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeHost, TextStorage } from '../fakes/FakeHost';
import { grantPro } from '../scenarios/grantPro';
import { createSimulatedMac } from './createSimulatedMac';
import type { MacReply, MacRequest } from './previewProtocol';
import { createSampleTranscripts } from './sampleTranscripts';

export type PreviewMac = {
  handleRequest(request: MacRequest): Promise<MacReply>;
  close(): void;
};

/** Returns a host whose state lasts as long as the server. The relay store takes the place of its cloud. */
function createProcessHost(): FakeHost {
  const items = new Map<string, string>();
  const storage: TextStorage = {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
  };
  return {
    deviceName: 'mac',
    deviceStorage: storage,
    cloud: { storage, notifyOtherDevices() {}, subscribe: () => () => {} },
    timeZone: 'UTC',
    createId: randomUUID,
    onError: console.warn,
  };
}

/** Returns a SyncStore that pulls what the browser last sent, and keeps pushes for the browser to store. */
function createRelayStore() {
  const relay = {
    payloads: [] as string[],
    pushedRecords: [] as PushedRecord[],
    onChange: async () => {},
  };
  const syncStore: SyncStore = {
    getStatus: async () => ({ userId: 'preview' }),
    createStorage: async () => {},
    deleteStorage: async () => {},
    deleteRecords: async () => {},
    push: async records => void relay.pushedRecords.push(...records),
    pull: async () => ({
      records: relay.payloads.map((payload, index) => ({
        name: String(index),
        payload,
      })),
      cursor: 'latest',
    }),
    subscribe(onChange) {
      relay.onChange = onChange;
      return () => {};
    },
  };
  return { relay, syncStore };
}

/** Starts a Mac with Pro that reads `namedDirectory` or, without one, generated transcripts. */
export async function startPreviewMac(
  firstRequest: MacRequest,
  namedDirectory: string | undefined,
): Promise<PreviewMac> {
  const directory = realpathSync(
    namedDirectory || mkdtempSync(path.join(os.tmpdir(), 'batnap-')),
  );
  const writeMessage = namedDirectory
    ? null
    : createSampleTranscripts(directory, firstRequest.now);
  const { relay, syncStore } = createRelayStore();
  const services = createFakeServices(createProcessHost());
  const { clock } = services;
  clock.freezeAt(firstRequest.now);
  clock.setTimeFormat(firstRequest.timeFormat);
  await grantPro(services);
  const mac = await createSimulatedMac(
    { ...services, syncStore },
    'Preview Mac',
  );
  await mac.addDirectory(directory);
  const watcher = namedDirectory
    ? watch(directory, { recursive: true }, (_event, name) =>
        mac.reportFileChanges([path.join(directory, name ?? '')]),
      )
    : null;

  return {
    async handleRequest({ now, timeFormat, cloudPayloads, command, message }) {
      if (cloudPayloads.join() !== relay.payloads.join()) {
        relay.payloads = cloudPayloads;
        await relay.onChange();
      }
      const changedPaths = message && writeMessage?.(message, now);
      clock.advance(now - clock.getNow());
      clock.setTimeFormat(timeFormat);
      await mac.reportFileChanges(changedPaths ?? []);
      if (command !== undefined) {
        await mac.runCommand(command.name, command.target, command.value);
      }
      return {
        panel: mac.state.panel!,
        hasSampleTranscripts: writeMessage !== null,
        pushedRecords: relay.pushedRecords.splice(0),
      };
    },
    close() {
      watcher?.close();
      if (writeMessage !== null) {
        rmSync(directory, { recursive: true, force: true });
      }
    },
  };
}
