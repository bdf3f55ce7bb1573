import type { Unsubscribe } from './Subscription';

export type SyncErrorCode =
  | 'offline'
  | 'signed_out'
  /** Screen Time or a device profile forbids iCloud. */
  | 'restricted'
  | 'quota_exceeded'
  /** The user deleted the app's data from iCloud. */
  | 'cloud_deleted'
  | 'cursor_expired'
  /** Any other failure, rate limiting included. */
  | 'unavailable';

export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    message: string,
    /** The server accepts no request before this delay has passed. */
    readonly retryAfterMs: number = 0,
  ) {
    super(message);
  }
}

/** A record replaces the one that this device pushed with the same `key`, and no other device's. */
export type PushedRecord = { key: string; payload: string };

export type PulledRecord = { name: string; payload: string };

/** The user's cloud storage. Each method rejects with a `SyncError`. */
export interface SyncStore {
  /** Resolves to an opaque id of the signed-in user. */
  getStatus(): Promise<{ userId: string }>;
  /** Creates the storage and its change notifications, unless they exist. */
  createStorage(): Promise<void>;
  deleteStorage(): Promise<void>;
  push(changes: readonly PushedRecord[]): Promise<void>;
  /** Resolves to the records that changed after the cursor `since`, or to all of them if it is null. */
  pull(
    since: string | null,
  ): Promise<{ records: PulledRecord[]; cursor: string }>;
  deleteRecords(names: readonly string[]): Promise<void>;
  /**
   * Calls `onChange` when another device has pushed or the signed-in user has changed.
   * The system keeps the app running in the background until its promise settles.
   */
  subscribe(onChange: () => Promise<void>): Unsubscribe;
}
