import { countTokens } from './tokenTotals';
import type { ResponseRow } from './transcriptTypes';
import { createUsageTimeline, type UsageTimeline } from './usageTimeline';

/** Counts each response once, whatever the order and the number of its rows. */
export type ResponseLedger = {
  timeline: UsageTimeline;
  /** Takes ownership of `row`. Returns the held row that has changed, or null if `row` added nothing. */
  addRow(row: ResponseRow): ResponseRow | null;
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
  // Each parsed row has its own copy of the model's name. One is kept.
  const modelNames = new Map<string, string>();

  function internModelName(model: string): string {
    if (!modelNames.has(model)) {
      modelNames.set(model, model);
    }
    return modelNames.get(model) ?? model;
  }

  function insertResponse(row: ResponseRow): void {
    row.model = internModelName(row.model);
    responsesByKey.set(row.responseKey, row);
    timeline.add(row);
    if (row.isSidechain) {
      const sidechains = sidechainsByMessageKey.get(row.messageKey);
      if (sidechains === undefined) {
        sidechainsByMessageKey.set(row.messageKey, [row]);
      } else {
        sidechains.push(row);
      }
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
      response.model = internModelName(row.model);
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
        const isMerged = mergeIntoResponse(response, row);
        if (isNewParent) {
          return row;
        }
        return isMerged ? response : null;
      }
      if (row.isSidechain && parentsByMessageKey.has(row.messageKey)) {
        return null;
      }
      insertResponse(row);
      return row;
    },

    getRows() {
      const rows = [...responsesByKey.values()];
      // A copy in a resumed session is no response, but it is the parent of replays there.
      parentsByMessageKey.forEach(parent => {
        if (responsesByKey.get(parent.responseKey) !== parent) {
          rows.push(parent);
        }
      });
      return rows;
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
