import { syncRequested } from '../../src/store/sync/syncSlice';
import { createBrowserHost } from '../createBrowserHost';
import { createFakeSyncStore } from '../fakes/createFakeSyncStore';
import type { Preview } from '../startPreview';
import { COMPANION_ENDPOINT } from './companionEndpoint.mjs';
import type { MacReply, MacRequest } from './previewProtocol';

/** It is stored with the default device, so applying a scenario starts a new Mac. */
const MAC_ID_KEY = 'phone/macId';

export type MacAction = Pick<MacRequest, 'command' | 'message'>;

declare global {
  interface Window {
    /** For the Chromium tests, which have no control panel. */
    requestMac: typeof requestMac;
  }
}

export function isMacStarted(): boolean {
  return localStorage.getItem(MAC_ID_KEY) !== null;
}

/** Brings the Node host up to the preview's time, runs `action` there, and stores what it pushed in the preview's iCloud. */
export async function requestMac(
  { services: { clock }, store }: Preview,
  action: MacAction = {},
): Promise<MacReply> {
  const macId = localStorage.getItem(MAC_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(MAC_ID_KEY, macId);
  const cloud = createFakeSyncStore(
    createBrowserHost('mac', { isReset: false }),
    clock,
  );
  const request: MacRequest = {
    ...action,
    macId,
    now: clock.getNow(),
    timeFormat: clock.getTimeFormat(),
    cloudPayloads: cloud.database.getPayloads(),
  };
  const response = await fetch(COMPANION_ENDPOINT, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(request),
  });
  if (!response.ok) {
    throw new Error(
      `The Node host answered ${response.status}: ${await response.text()}`,
    );
  }
  const reply: MacReply = await response.json();
  if (reply.pushedRecords.length > 0) {
    await cloud.createStorage();
    await cloud.push(reply.pushedRecords);
    store.dispatch(syncRequested());
  }
  return reply;
}

window.requestMac = requestMac;
