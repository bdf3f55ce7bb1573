import { parseTime } from './time';

export const CANARY = 'CANARY_CONVERSATION_TEXT';
export const OPUS = 'claude-opus-5-6';

const toIsoTime = time => new Date(parseTime(time)).toISOString();

export const toUnixTime = time => parseTime(time) / 1000;

/** Returns a Claude Code usage row. Its request id follows its `id`. */
export function buildAssistantRow({
  id = 'a',
  time = '10:07',
  model = OPUS,
  output = 100,
  usage = {},
  text = CANARY,
  ...fields
} = {}) {
  return {
    type: 'assistant',
    timestamp: toIsoTime(time),
    sessionId: 'session-1',
    requestId: `req_${id}`,
    isSidechain: false,
    message: {
      id: `msg_${id}`,
      model,
      role: 'assistant',
      content: [{ type: 'text', text }],
      usage: { input_tokens: 0, output_tokens: output, ...usage },
    },
    ...fields,
  };
}

export function buildUserRow(content, fields = {}) {
  return { type: 'user', message: { role: 'user', content }, ...fields };
}

export function buildErrorRow(time, text, fields = {}) {
  return buildAssistantRow({
    id: `error-${time}`,
    time,
    text,
    model: '<synthetic>',
    output: 0,
    isApiErrorMessage: true,
    ...fields,
  });
}

export function buildRejectedRow(time, resetTime, rateLimitType = 'five_hour') {
  return buildErrorRow(time, 'Request rejected', {
    quotaLimits: {
      status: 'rejected',
      rateLimitType,
      resetsAt: toUnixTime(resetTime),
    },
  });
}

export function buildStatusLineLimit(pct, resetTime) {
  return { used_percentage: pct, resets_at: toUnixTime(resetTime) };
}

export function buildSessionMetaRow(time, id, parentId) {
  return {
    timestamp: toIsoTime(time),
    type: 'session_meta',
    payload: { id, forked_from_id: parentId, instructions: CANARY },
  };
}

export function buildTurnContextRow(model) {
  return { type: 'turn_context', payload: { model, cwd: CANARY } };
}

const toCodexUsage = ([input, cachedInput, output]) => ({
  input_tokens: input,
  cached_input_tokens: cachedInput,
  output_tokens: output,
});

/** `total` and `last` are [input, cached input, output]. */
export function buildTokenCountRow(time, { total, last = total, rateLimits }) {
  return {
    timestamp: toIsoTime(time),
    type: 'event_msg',
    payload: {
      type: 'token_count',
      info: total && {
        total_token_usage: toCodexUsage(total),
        last_token_usage: last && toCodexUsage(last),
      },
      rate_limits: rateLimits,
    },
  };
}

export function buildCodexLimit(minutes, pct, resetTime) {
  return {
    window_minutes: minutes,
    used_percent: pct,
    resets_at: toUnixTime(resetTime),
  };
}

export function toJsonLines(rows) {
  return rows.map(row => `${JSON.stringify(row)}\n`).join('');
}
