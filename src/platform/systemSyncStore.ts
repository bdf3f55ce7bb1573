import type { SyncStore } from '../services/SyncStore';
import type { CloudReply } from '../sync/CloudDatabase';
import { createCloudSyncStore } from '../sync/createCloudSyncStore';
import NativeCloudStore from './specs/NativeCloudStore';

/** Codegen has no unions of objects, so the spec leaves the replies untyped. */
function castReply<Value>(reply: Promise<object>): Promise<CloudReply<Value>> {
  return reply as Promise<CloudReply<Value>>;
}

export const systemSyncStore: SyncStore = createCloudSyncStore({
  getAccountStatus: () => castReply(NativeCloudStore.getAccountStatus()),
  getUserId: () => castReply(NativeCloudStore.getUserId()),
  createZone: () => castReply(NativeCloudStore.createZone()),
  deleteZone: () => castReply(NativeCloudStore.deleteZone()),
  fetchChanges: changeToken =>
    castReply(NativeCloudStore.fetchChanges(changeToken)),
  saveRecords: (keys, payloads) =>
    castReply(NativeCloudStore.saveRecords(keys, payloads)),
  deleteRecords: names => castReply(NativeCloudStore.deleteRecords(names)),
  subscribe(onChange) {
    const subscription = NativeCloudStore.onRemoteChange(changeId =>
      onChange().finally(() => NativeCloudStore.finishRemoteChange(changeId)),
    );
    NativeCloudStore.startObserving();
    return () => subscription.remove();
  },
});
