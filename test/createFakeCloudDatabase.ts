import {
  createStoredState,
  type FakeCloud,
  type StoredState,
  type TextStorage,
} from '../dev/fakes/FakeHost';
import {
  ACCOUNT_STATUS,
  CLOUD_ERROR,
  type CloudDatabase,
  type CloudReply,
} from '../src/sync/CloudDatabase';

type Zone = {
  /** Differs each time the zone is created, which expires the older change tokens. */
  generation: number;
  lastSequence: number;
  /** Null while the zone does not exist. */
  records: Record<string, { payload: string; sequence: number }> | null;
};

export const DEFAULT_CLOUD_CONDITIONS = {
  /** The signed-in iCloud user, or null. */
  userId: 'user-1' as string | null,
  isFull: false,
  /** A `CKError.Code` that fails every request. */
  errorCode: null as number | null,
  retryAfterSeconds: 0,
  /** A push is stored, and then reports a network failure. */
  isReplyLost: false,
  delayMs: 0,
  /** A pull returns the newest record first. */
  isReordering: false,
  /** A pull also returns the records from before its cursor. */
  isRepeating: false,
  pageSize: 200,
  maxBatchSize: 400,
};

export type CloudConditions = typeof DEFAULT_CLOUD_CONDITIONS;

export type FakeCloudDatabase = CloudDatabase & {
  conditions: StoredState<CloudConditions>;
  /** The name of each call so far. */
  calls: string[];
  /** The key of each record that this device has pushed. */
  pushedKeys: string[];
  /** Returns the payloads in the signed-in user's zone. */
  getPayloads(): string[];
};

type FakeCloudOptions = {
  cloud: FakeCloud;
  deviceStorage: TextStorage;
  writerId: string;
  isOffline: () => boolean;
  startTimer: (delayMs: number, onTimeout: () => void) => unknown;
};

/** Returns one device's connection to an in-memory CloudKit that can fail, delay, reorder and repeat. */
export function createFakeCloudDatabase({
  cloud,
  deviceStorage,
  writerId,
  isOffline,
  startTimer,
}: FakeCloudOptions): FakeCloudDatabase {
  const conditions = createStoredState(
    deviceStorage,
    'cloudConditions',
    DEFAULT_CLOUD_CONDITIONS,
  );
  const calls: string[] = [];
  const pushedKeys: string[] = [];

  function getZone(): StoredState<Zone> {
    const key = `zone.${conditions.get().userId}`;
    return createStoredState<Zone>(cloud.storage, key, {
      generation: 0,
      lastSequence: 0,
      records: null,
    });
  }

  function buildFailure(code: number): CloudReply<never> {
    const { retryAfterSeconds } = conditions.get();
    return { errorCodes: [code], retryAfterSeconds };
  }

  async function handleRequest<Value>(
    name: string,
    getReply: (current: CloudConditions) => CloudReply<Value>,
  ): Promise<CloudReply<Value>> {
    calls.push(name);
    const { delayMs } = conditions.get();
    if (delayMs > 0) {
      await new Promise<void>(resolve => startTimer(delayMs, resolve));
    }
    const current = conditions.get();
    if (isOffline()) {
      return buildFailure(CLOUD_ERROR.networkUnavailable);
    }
    if (current.userId === null) {
      return buildFailure(CLOUD_ERROR.notAuthenticated);
    }
    return current.errorCode === null
      ? getReply(current)
      : buildFailure(current.errorCode);
  }

  function saveZone(fields: Partial<Zone>): CloudReply {
    getZone().update(fields);
    cloud.notifyOtherDevices();
    return { value: true };
  }

  return {
    conditions,
    calls,
    pushedKeys,
    subscribe: cloud.subscribe,
    getPayloads: () =>
      Object.values(getZone().get().records ?? {}).map(row => row.payload),

    async getAccountStatus() {
      calls.push('getAccountStatus');
      const { available, noAccount } = ACCOUNT_STATUS;
      return {
        value: conditions.get().userId === null ? noAccount : available,
      };
    },

    getUserId: () =>
      handleRequest('getUserId', ({ userId }) => ({ value: userId! })),

    createZone: () =>
      handleRequest('createZone', () => {
        const { generation, records } = getZone().get();
        return records === null
          ? saveZone({ generation: generation + 1, records: {} })
          : { value: true };
      }),

    deleteZone: () =>
      handleRequest('deleteZone', () =>
        getZone().get().records === null
          ? buildFailure(CLOUD_ERROR.zoneNotFound)
          : saveZone({ records: null }),
      ),

    fetchChanges: changeToken =>
      handleRequest('fetchChanges', current => {
        const { generation, records } = getZone().get();
        const [tokenGeneration, since] = JSON.parse(
          changeToken || `[${generation},0]`,
        );
        if (records === null) {
          return buildFailure(CLOUD_ERROR.zoneNotFound);
        }
        if (tokenGeneration !== generation) {
          return buildFailure(CLOUD_ERROR.changeTokenExpired);
        }
        const all = Object.entries(records)
          .map(([name, record]) => ({ name, ...record }))
          .sort((a, b) => a.sequence - b.sequence);
        const startIndex = all.filter(row => row.sequence <= since).length;
        const endIndex = Math.min(startIndex + current.pageSize, all.length);
        const page = all.slice(current.isRepeating ? 0 : startIndex, endIndex);
        const sequence = Math.max(since, all[endIndex - 1]?.sequence ?? 0);
        return {
          value: {
            records: current.isReordering ? page.reverse() : page,
            changeToken: JSON.stringify([generation, sequence]),
            moreComing: endIndex < all.length,
          },
        };
      }),

    saveRecords: (keys, payloads) =>
      handleRequest('saveRecords', current => {
        const { lastSequence, records } = getZone().get();
        if (records === null) {
          return buildFailure(CLOUD_ERROR.zoneNotFound);
        }
        if (current.isFull) {
          return buildFailure(CLOUD_ERROR.quotaExceeded);
        }
        if (keys.length > current.maxBatchSize) {
          return buildFailure(CLOUD_ERROR.limitExceeded);
        }
        keys.forEach((key, index) => {
          const sequence = lastSequence + index + 1;
          records[`${writerId}/${key}`] = {
            payload: payloads[index],
            sequence,
          };
        });
        pushedKeys.push(...keys);
        const reply = saveZone({
          records,
          lastSequence: lastSequence + keys.length,
        });
        return current.isReplyLost
          ? buildFailure(CLOUD_ERROR.networkFailure)
          : reply;
      }),

    deleteRecords: names =>
      handleRequest('deleteRecords', () => {
        const { records } = getZone().get();
        if (records === null) {
          return buildFailure(CLOUD_ERROR.zoneNotFound);
        }
        names.forEach(name => delete records[name]);
        return saveZone({ records });
      }),
  };
}
