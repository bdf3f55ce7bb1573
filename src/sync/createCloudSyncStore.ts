import { splitIntoBatches } from '../domain/collections/splitIntoBatches';
import { SECOND_MS } from '../domain/time/durations';
import {
  SyncError,
  type PulledRecord,
  type SyncErrorCode,
  type SyncStore,
} from '../services/SyncStore';
import {
  ACCOUNT_STATUS,
  CLOUD_ERROR,
  type CloudDatabase,
  type CloudReply,
} from './CloudDatabase';

/** CloudKit accepts about 400 records a request. */
export const BATCH_SIZE = 200;

const CODES_BY_CLOUD_ERROR: Record<number, SyncErrorCode | undefined> = {
  [CLOUD_ERROR.networkUnavailable]: 'offline',
  [CLOUD_ERROR.networkFailure]: 'offline',
  [CLOUD_ERROR.notAuthenticated]: 'signed_out',
  [CLOUD_ERROR.managedAccountRestricted]: 'restricted',
  [CLOUD_ERROR.changeTokenExpired]: 'cursor_expired',
  [CLOUD_ERROR.quotaExceeded]: 'quota_exceeded',
  [CLOUD_ERROR.zoneNotFound]: 'cloud_deleted',
  [CLOUD_ERROR.userDeletedZone]: 'cloud_deleted',
};

const CODES_BY_ACCOUNT_STATUS: Record<number, SyncErrorCode | undefined> = {
  [ACCOUNT_STATUS.restricted]: 'restricted',
  [ACCOUNT_STATUS.noAccount]: 'signed_out',
};

/** Returns the value of `reply`, or throws its failure as a `SyncError`. */
function unwrapReply<Value>(reply: CloudReply<Value>): Value {
  if ('value' in reply) {
    return reply.value;
  }
  const errorCodes = [...new Set(reply.errorCodes)];
  throw new SyncError(
    errorCodes.map(code => CODES_BY_CLOUD_ERROR[code]).find(Boolean) ??
      'unavailable',
    `CloudKit failed with CKError.Code ${errorCodes.join(', ')}`,
    reply.retryAfterSeconds * SECOND_MS,
  );
}

/** Sends `items` in order, and halves a batch that CloudKit finds too large. */
async function sendInBatches<Item>(
  items: readonly Item[],
  sendBatch: (batch: Item[]) => Promise<CloudReply>,
  batchSize: number = BATCH_SIZE,
): Promise<void> {
  for (const batch of splitIntoBatches(items, batchSize)) {
    const reply = await sendBatch(batch);
    const isTooLarge =
      'errorCodes' in reply &&
      reply.errorCodes.includes(CLOUD_ERROR.limitExceeded);
    if (isTooLarge && batch.length > 1) {
      await sendInBatches(batch, sendBatch, Math.ceil(batch.length / 2));
    } else {
      unwrapReply(reply);
    }
  }
}

/** Returns the SyncStore on the user's private CloudKit database. */
export function createCloudSyncStore(database: CloudDatabase): SyncStore {
  return {
    async getStatus() {
      const status = unwrapReply(await database.getAccountStatus());
      if (status !== ACCOUNT_STATUS.available) {
        throw new SyncError(
          CODES_BY_ACCOUNT_STATUS[status] ?? 'unavailable',
          `CKAccountStatus is ${status}`,
        );
      }
      return { userId: unwrapReply(await database.getUserId()) };
    },
    async createStorage() {
      unwrapReply(await database.createZone());
    },
    async deleteStorage() {
      try {
        unwrapReply(await database.deleteZone());
      } catch (error) {
        if (!(error instanceof SyncError && error.code === 'cloud_deleted')) {
          throw error;
        }
      }
    },
    push: changes =>
      sendInBatches(changes, batch =>
        database.saveRecords(
          batch.map(record => record.key),
          batch.map(record => record.payload),
        ),
      ),
    async pull(since) {
      const records: PulledRecord[] = [];
      let cursor = since ?? '';
      let hasNextPage = true;
      while (hasNextPage) {
        const page = unwrapReply(await database.fetchChanges(cursor));
        records.push(...page.records);
        cursor = page.changeToken;
        hasNextPage = page.moreComing;
      }
      return { records, cursor };
    },
    deleteRecords: names =>
      sendInBatches(names, batch => database.deleteRecords(batch)),
    subscribe: onChange => database.subscribe(onChange),
  };
}
