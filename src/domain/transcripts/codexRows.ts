import { SECOND_MS } from '../time/durations';
import { hashText } from './hashText';
import {
  readId,
  readIsoTime,
  readModelId,
  readNonNegativeNumber,
  readObject,
  readTokenCount,
  readUnixTime,
  type JsonObject,
} from './jsonFields';
import { createReadings } from './limitReadings';
import {
  EMPTY_ROW,
  type LimitKind,
  type ResponseRow,
  type RowResult,
  type StatedLimit,
} from './transcriptTypes';

export const CODEX_MARKERS = [
  '"token_count"',
  '"turn_context"',
  '"session_meta"',
];

const UNKNOWN_MODEL = 'unknown';
const ACCOUNT_LIMIT_ID = 'codex';
const LIMIT_KINDS_BY_MINUTES = new Map<unknown, LimitKind>([
  [300, 'session'],
  [10_080, 'weekly'],
]);

/** A fork writes its parent's rows with their old times, or with the time of the fork. */
const REPLAY_DURATION_MS = SECOND_MS;

/** `input` includes `cachedInput`. */
type CodexUsage = { input: number; cachedInput: number; output: number };

/** What earlier rows of a file say about the next one. */
export type CodexContext = {
  /** The hashed id of the session that a fork descends from, else of the session itself. */
  lineageKey: number;
  /** Rows before this time are replayed from the parent. Null if the session is no fork. */
  replayEnd: number | null;
  model: string;
  total: CodexUsage;
};

export function createCodexContext(fileName: string): CodexContext {
  return {
    lineageKey: hashText(fileName),
    replayEnd: null,
    model: UNKNOWN_MODEL,
    total: { input: 0, cachedInput: 0, output: 0 },
  };
}

/** Reads one row of a Codex rollout and updates `context`. Reading a row twice in a row adds nothing. */
export function readCodexRow(
  row: JsonObject,
  context: CodexContext,
): RowResult {
  const payload = readObject(row.payload);
  const time = readIsoTime(row.timestamp);
  if (row.type === 'session_meta' && payload !== null) {
    readSessionMeta(payload, time, context);
  } else if (row.type === 'turn_context') {
    context.model = readModelId(payload?.model) ?? context.model;
  } else if (row.type === 'event_msg' && payload?.type === 'token_count') {
    return time === null ? null : readTokenCountEvent(payload, time, context);
  }
  return EMPTY_ROW;
}

function readSessionMeta(
  payload: JsonObject,
  time: number | null,
  context: CodexContext,
): void {
  // A fork also replays the metadata of its ancestors, so the last one names the root.
  const parentId = readId(payload.forked_from_id);
  const lineageId = parentId ?? readId(payload.id);
  if (lineageId !== null) {
    context.lineageKey = hashText(lineageId);
  }
  if (parentId !== null && time !== null) {
    context.replayEnd ??= time + REPLAY_DURATION_MS;
  }
}

function readTokenCountEvent(
  payload: JsonObject,
  time: number,
  context: CodexContext,
): RowResult {
  const info = readObject(payload.info);
  let response: ResponseRow | null = null;
  if (info !== null) {
    const total = readUsage(info.total_token_usage);
    if (total === null) {
      return null;
    }
    const lastUsage = readUsage(info.last_token_usage);
    const usage = getNewUsage(context.total, total, lastUsage);
    context.total = total;
    response = usage && createResponse(usage, time, context);
  }
  if (context.replayEnd !== null && time < context.replayEnd) {
    return EMPTY_ROW;
  }
  const limits = readLimits(readObject(payload.rate_limits));
  return { response, readings: createReadings(limits, 'codex', time) };
}

function readUsage(value: unknown): CodexUsage | null {
  const usage = readObject(value);
  const input = readTokenCount(usage?.input_tokens);
  const cachedInput = readTokenCount(usage?.cached_input_tokens);
  const output = readTokenCount(usage?.output_tokens);
  return usage === null || Number.isNaN(input + cachedInput + output)
    ? null
    : { input, cachedInput, output };
}

function sumUsage({ input, output }: CodexUsage): number {
  return input + output;
}

/** Returns the usage that took the cumulative count from `previousTotal` to `total`, or null if there is none. */
function getNewUsage(
  previousTotal: CodexUsage,
  total: CodexUsage,
  lastUsage: CodexUsage | null,
): CodexUsage | null {
  const advance = sumUsage(total) - sumUsage(previousTotal);
  if (advance > 0) {
    return (
      lastUsage ?? {
        input: Math.max(0, total.input - previousTotal.input),
        cachedInput: Math.max(0, total.cachedInput - previousTotal.cachedInput),
        output: Math.max(0, total.output - previousTotal.output),
      }
    );
  }
  const hasCounterRestarted =
    advance < 0 &&
    lastUsage !== null &&
    sumUsage(total) > 0 &&
    sumUsage(total) === sumUsage(lastUsage);
  return hasCounterRestarted ? lastUsage : null;
}

function createResponse(
  usage: CodexUsage,
  time: number,
  { lineageKey, model, total }: CodexContext,
): ResponseRow {
  // Rows have no id, but a replayed or archived row repeats its cumulative count.
  const key = hashText(
    `${lineageKey} ${total.input} ${total.cachedInput} ${total.output}`,
  );
  const cacheRead = Math.min(usage.cachedInput, usage.input);
  return {
    responseKey: key,
    messageKey: key,
    isSidechain: false,
    time,
    model,
    tokens: {
      input: usage.input - cacheRead,
      output: usage.output,
      cacheRead,
      cacheWrite5m: 0,
      cacheWrite1h: 0,
    },
  };
}

function readLimits(rateLimits: JsonObject | null): StatedLimit[] {
  // Any other id names the separate limit of one model.
  const limitId = readId(rateLimits?.limit_id) ?? ACCOUNT_LIMIT_ID;
  if (rateLimits === null || limitId !== ACCOUNT_LIMIT_ID) {
    return [];
  }
  return [rateLimits.primary, rateLimits.secondary].flatMap(value => {
    const limit = readObject(value);
    const kind = LIMIT_KINDS_BY_MINUTES.get(limit?.window_minutes);
    if (kind === undefined) {
      return [];
    }
    return {
      kind,
      pct: readNonNegativeNumber(limit?.used_percent),
      resetsAt: readUnixTime(limit?.resets_at),
    };
  });
}
