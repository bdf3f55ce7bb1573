import { MINUTE_MS } from '../time/durations';
import { addToTotals, type TotalsByModel } from './tokenTotals';
import type { ResponseRow } from './transcriptTypes';

/** Every time zone's midnight is a multiple of this, so no bucket spans two weeks. */
export const BUCKET_DURATION_MS = 15 * MINUTE_MS;

type Bucket = {
  responses: Set<ResponseRow>;
  /** Null after a change. */
  cachedTotals: TotalsByModel | null;
};

export type BucketTotals = { start: number; totalsByModel: TotalsByModel };

/** The counted responses, indexed by time so that no query visits them all. */
export type UsageTimeline = {
  add(response: ResponseRow): void;
  remove(response: ResponseRow): void;
  /** Returns the responses with `from <= time <= to`, in no particular order. */
  getResponses(from: number, to: number): ResponseRow[];
  /** Returns the earliest response time at or after `from`, or null. */
  findFirstTime(from: number): number | null;
  getBucketTotals(): BucketTotals[];
};

export function getBucketStart(time: number): number {
  return Math.floor(time / BUCKET_DURATION_MS) * BUCKET_DURATION_MS;
}

function sumResponses(responses: Set<ResponseRow>): TotalsByModel {
  const totalsByModel: TotalsByModel = new Map();
  responses.forEach(({ model, tokens }) =>
    addToTotals(totalsByModel, model, tokens, 1),
  );
  return totalsByModel;
}

export function createUsageTimeline(): UsageTimeline {
  const bucketsByStart = new Map<number, Bucket>();
  let cachedEntries: [number, Bucket][] | null = null;

  function getSortedEntries(): [number, Bucket][] {
    cachedEntries ??= [...bucketsByStart].sort(([a], [b]) => a - b);
    return cachedEntries;
  }

  /** Returns the buckets that can hold a time at or after `from`, oldest first. */
  function getEntriesFrom(from: number): [number, Bucket][] {
    const entries = getSortedEntries();
    const index = entries.findIndex(
      entry => entry[0] + BUCKET_DURATION_MS > from,
    );
    return index === -1 ? [] : entries.slice(index);
  }

  return {
    add(response) {
      const start = getBucketStart(response.time);
      let bucket = bucketsByStart.get(start);
      if (bucket === undefined) {
        bucket = { responses: new Set(), cachedTotals: null };
        bucketsByStart.set(start, bucket);
        cachedEntries = null;
      }
      bucket.responses.add(response);
      bucket.cachedTotals = null;
    },

    remove(response) {
      const start = getBucketStart(response.time);
      const bucket = bucketsByStart.get(start);
      if (!bucket?.responses.delete(response)) {
        return;
      }
      bucket.cachedTotals = null;
      if (bucket.responses.size === 0) {
        bucketsByStart.delete(start);
        cachedEntries = null;
      }
    },

    getResponses(from, to) {
      return getEntriesFrom(from)
        .filter(([start]) => start <= to)
        .flatMap(([, bucket]) => [...bucket.responses])
        .filter(({ time }) => time >= from && time <= to);
    },

    findFirstTime(from) {
      for (const [, bucket] of getEntriesFrom(from)) {
        let firstTime = Infinity;
        for (const { time } of bucket.responses) {
          if (time >= from && time < firstTime) {
            firstTime = time;
          }
        }
        if (firstTime !== Infinity) {
          return firstTime;
        }
      }
      return null;
    },

    getBucketTotals() {
      return getSortedEntries().map(([start, bucket]) => {
        bucket.cachedTotals ??= sumResponses(bucket.responses);
        return { start, totalsByModel: bucket.cachedTotals };
      });
    },
  };
}
