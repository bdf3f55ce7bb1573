import { DEFAULT_PRICES } from '../cost/defaultPrices';
import { FAST_SUFFIX, LONG_SUFFIX, parseModelId } from '../cost/modelId';
import type { TokenCounts } from '../cost/modelUsageSchema';
import { hashText } from './hashText';
import {
  readId,
  readIsoTime,
  readModelId,
  readObject,
  readTokenCount,
  type JsonObject,
} from './jsonFields';
import { readLimitRow } from './limitRows';
import { countPromptTokens, countTokens } from './tokenTotals';
import { EMPTY_ROW, type RowResult } from './transcriptTypes';

/** Quotes inside a JSON string are escaped, so conversation text never contains a marker. */
export const CLAUDE_MARKERS = ['"assistant"'];

const SYNTHETIC_MODEL = '<synthetic>';
const LONG_PROMPT_TOKEN_COUNT = 100_000;

/** Reads one row of a Claude Code transcript. */
export function readClaudeRow(
  row: JsonObject,
  getTimeZone: () => string,
): RowResult {
  if (row.type !== 'assistant' || isCopiedFromFork(row)) {
    return EMPTY_ROW;
  }
  const time = readIsoTime(row.timestamp);
  if (time === null) {
    return null;
  }
  if (row.isApiErrorMessage === true) {
    const readings = readLimitRow(row, time, getTimeZone);
    return { response: null, readings };
  }
  const message = readObject(row.message);
  if (message?.model === SYNTHETIC_MODEL) {
    return EMPTY_ROW;
  }
  const messageId = readId(message?.id) ?? readId(row.uuid);
  const modelId = readModelId(message?.model);
  const usage = readObject(message?.usage);
  const tokens = usage && readTokens(usage);
  if (messageId === null || modelId === null || tokens === null) {
    return null;
  }
  const requestId = readId(row.requestId);
  const messageKey = hashText(`${messageId} in ${readId(row.sessionId)}`);
  const response = {
    responseKey:
      requestId === null ? messageKey : hashText(`${messageId} ${requestId}`),
    messageKey,
    isSidechain: row.isSidechain === true,
    time,
    model: addPriceSuffixes(modelId, tokens, usage?.speed === 'fast'),
    tokens,
  };
  return { response, readings: [] };
}

function isCopiedFromFork(row: JsonObject): boolean {
  const originSessionId = readId(readObject(row.forkedFrom)?.sessionId);
  return originSessionId !== null && originSessionId !== row.sessionId;
}

function readTokens(usage: JsonObject): TokenCounts | null {
  const cacheWrite = readTokenCount(usage.cache_creation_input_tokens);
  const cacheWrite1h = Math.min(
    cacheWrite,
    readTokenCount(readObject(usage.cache_creation)?.ephemeral_1h_input_tokens),
  );
  const tokens = {
    input: readTokenCount(usage.input_tokens),
    output: readTokenCount(usage.output_tokens),
    cacheRead: readTokenCount(usage.cache_read_input_tokens),
    cacheWrite5m: cacheWrite - cacheWrite1h,
    cacheWrite1h,
  };
  return Number.isNaN(countTokens(tokens)) ? null : tokens;
}

function addPriceSuffixes(
  modelId: string,
  tokens: TokenCounts,
  isFast: boolean,
): string {
  const isLong =
    countPromptTokens(tokens) > LONG_PROMPT_TOKEN_COUNT &&
    DEFAULT_PRICES.has(parseModelId(modelId).baseId + LONG_SUFFIX);
  return modelId + (isLong ? LONG_SUFFIX : '') + (isFast ? FAST_SUFFIX : '');
}
