export interface SyncStore {}
