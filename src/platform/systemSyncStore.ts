import type { SyncStore } from '../services/SyncStore';

export const systemSyncStore: SyncStore = {};
