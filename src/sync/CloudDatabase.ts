import type { PulledRecord, SyncStore } from '../services/SyncStore';

export type CloudFailure = {
  /** Raw values of `CKError.Code`: the request's, or one for each record that failed. */
  errorCodes: number[];
  retryAfterSeconds: number;
};

export type CloudReply<Value = unknown> = { value: Value } | CloudFailure;

export type CloudChangePage = {
  records: PulledRecord[];
  changeToken: string;
  moreComing: boolean;
};

/** The calls of `ios/Shared/Cloud/CloudDatabase.swift`. A failure resolves to a `CloudFailure`. */
export interface CloudDatabase {
  /** Resolves to the raw value of `CKAccountStatus`. */
  getAccountStatus(): Promise<CloudReply<number>>;
  getUserId(): Promise<CloudReply<string>>;
  createZone(): Promise<CloudReply>;
  deleteZone(): Promise<CloudReply>;
  /** An empty `changeToken` starts at the first record. */
  fetchChanges(changeToken: string): Promise<CloudReply<CloudChangePage>>;
  /** Saves all of the records or none. `payloads[index]` belongs to `keys[index]`. */
  saveRecords(keys: string[], payloads: string[]): Promise<CloudReply>;
  deleteRecords(names: string[]): Promise<CloudReply>;
  subscribe: SyncStore['subscribe'];
}

/** Raw values of `CKAccountStatus`. */
export const ACCOUNT_STATUS = { available: 1, restricted: 2, noAccount: 3 };

/** Raw values of `CKError.Code`. */
export const CLOUD_ERROR = {
  networkUnavailable: 3,
  networkFailure: 4,
  requestRateLimited: 7,
  notAuthenticated: 9,
  changeTokenExpired: 21,
  quotaExceeded: 25,
  zoneNotFound: 26,
  limitExceeded: 27,
  userDeletedZone: 28,
  managedAccountRestricted: 32,
};
