import { MINUTE_MS } from '../time/durations';
import { addToTotals, type TotalsByModel } from './tokenTotals';
import type { ResponseRow } from './transcriptTypes';

/** Every time zone's midnight is a multiple of this, so no bucket spans two weeks. */
const BUCKET_DURATION_MS = 15 * MINUTE_MS;

export type BucketTotals = { start: number; totalsByModel: TotalsByModel };

type Bucket = BucketTotals & {
  responses: Set<ResponseRow>;
  /** True if `responses` has changed since `totalsByModel` was computed. */
  isStale: boolean;
};

/** The counted responses, indexed by time so that no query visits them all. */
export type UsageTimeline = {
  add(response: ResponseRow): void;
  remove(response: ResponseRow): void;
  /** Returns the responses with `from <= time <= to`, in no particular order. */
  getResponses(from: number, to: number): ResponseRow[];
  /** Returns the earliest response time at or after `from`, or null. */
  findFirstTime(from: number): number | null;
  /** Returns the totals of each bucket, oldest first. They are valid until the next change. */
  getBucketTotals(): readonly BucketTotals[];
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
  let sortedBuckets: Bucket[] | null = null;

  function getSortedBuckets(): Bucket[] {
    sortedBuckets ??= [...bucketsByStart.values()].sort(
      (a, b) => a.start - b.start,
    );
    return sortedBuckets;
  }

  /** Returns the buckets that can hold a time at or after `from`, oldest first. */
  function getBucketsFrom(from: number): Bucket[] {
    const buckets = getSortedBuckets();
    const index = buckets.findIndex(
      ({ start }) => start + BUCKET_DURATION_MS > from,
    );
    return index === -1 ? [] : buckets.slice(index);
  }

  return {
    add(response) {
      const start = getBucketStart(response.time);
      let bucket = bucketsByStart.get(start);
      if (bucket === undefined) {
        bucket = {
          start,
          responses: new Set(),
          totalsByModel: new Map(),
          isStale: true,
        };
        bucketsByStart.set(start, bucket);
        sortedBuckets = null;
      }
      bucket.responses.add(response);
      bucket.isStale = true;
    },

    remove(response) {
      const start = getBucketStart(response.time);
      const bucket = bucketsByStart.get(start);
      if (!bucket?.responses.delete(response)) {
        return;
      }
      bucket.isStale = true;
      if (bucket.responses.size === 0) {
        bucketsByStart.delete(start);
        sortedBuckets = null;
      }
    },

    getResponses(from, to) {
      return getBucketsFrom(from)
        .filter(({ start }) => start <= to)
        .flatMap(bucket => [...bucket.responses])
        .filter(({ time }) => time >= from && time <= to);
    },

    findFirstTime(from) {
      for (const bucket of getBucketsFrom(from)) {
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
      const buckets = getSortedBuckets();
      for (const bucket of buckets.filter(({ isStale }) => isStale)) {
        bucket.totalsByModel = sumResponses(bucket.responses);
        bucket.isStale = false;
      }
      return buckets;
    },
  };
}
