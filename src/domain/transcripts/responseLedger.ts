import { countTokens } from './tokenTotals';
import type { ResponseRow } from './transcriptTypes';
import { createUsageTimeline, type UsageTimeline } from './usageTimeline';

/** Counts each response once, whatever the order and the number of its rows. */
export type ResponseLedger = {
  timeline: UsageTimeline;
  /** Takes ownership of `row`. Returns false if it added nothing. */
  addRow(row: ResponseRow): boolean;
  /** Returns rows from which `addRow` rebuilds this ledger. */
  getRows(): ResponseRow[];
  removeRowsBefore(time: number): void;
};

export function createResponseLedger(): ResponseLedger {
  const timeline = createUsageTimeline();
  const responsesByKey = new Map<number, ResponseRow>();
  const parentsByMessageKey = new Map<number, ResponseRow>();
  // Newest files are read first, so a replay can be seen before its parent.
  const sidechainsByMessageKey = new Map<number, ResponseRow[]>();

  function insertResponse(row: ResponseRow): void {
    responsesByKey.set(row.responseKey, row);
    timeline.add(row);
    if (row.isSidechain) {
      const sidechains = sidechainsByMessageKey.get(row.messageKey) ?? [];
      sidechainsByMessageKey.set(row.messageKey, [...sidechains, row]);
    }
  }

  function removeResponse(response: ResponseRow): void {
    responsesByKey.delete(response.responseKey);
    timeline.remove(response);
  }

  /** Keeps the most tokens and the earliest time. Returns false if `row` has neither. */
  function mergeIntoResponse(response: ResponseRow, row: ResponseRow): boolean {
    const hasMoreTokens =
      countTokens(row.tokens) > countTokens(response.tokens);
    if (!hasMoreTokens && row.time >= response.time) {
      return false;
    }
    timeline.remove(response);
    response.time = Math.min(response.time, row.time);
    if (hasMoreTokens) {
      response.model = row.model;
      response.tokens = row.tokens;
    }
    timeline.add(response);
    return true;
  }

  /** Removes the replays of the message of `row`. Returns false if that was done before. */
  function registerParent(row: ResponseRow): boolean {
    if (parentsByMessageKey.has(row.messageKey)) {
      return false;
    }
    parentsByMessageKey.set(row.messageKey, row);
    sidechainsByMessageKey
      .get(row.messageKey)
      ?.filter(sidechain => sidechain.responseKey !== row.responseKey)
      .forEach(removeResponse);
    sidechainsByMessageKey.delete(row.messageKey);
    return true;
  }

  return {
    timeline,

    addRow(row) {
      const isNewParent = !row.isSidechain && registerParent(row);
      const response = responsesByKey.get(row.responseKey);
      if (response !== undefined) {
        return mergeIntoResponse(response, row) || isNewParent;
      }
      if (row.isSidechain && parentsByMessageKey.has(row.messageKey)) {
        return false;
      }
      insertResponse(row);
      return true;
    },

    getRows() {
      return [
        ...new Set([
          ...responsesByKey.values(),
          ...parentsByMessageKey.values(),
        ]),
      ];
    },

    removeRowsBefore(time) {
      for (const response of timeline.getResponses(0, time - 1)) {
        removeResponse(response);
        sidechainsByMessageKey.delete(response.messageKey);
      }
      parentsByMessageKey.forEach((parent, messageKey) => {
        if (!responsesByKey.has(parent.responseKey)) {
          parentsByMessageKey.delete(messageKey);
        }
      });
    },
  };
}
