import type { TokenCounts } from '../cost/modelUsageSchema';

/** What is kept of one usage row. Its ids are hashed. */
export type ResponseRow = {
  /** Equal for all rows of one response, in any file. */
  responseKey: number;
  /** Equal for a message and for a sidechain's replay of it in the same session. */
  messageKey: number;
  isSidechain: boolean;
  time: number;
  /** The model id, with `:long` and `:fast` where they change the price. */
  model: string;
  tokens: TokenCounts;
};

export type LimitKind = 'session' | 'weekly';

export type ReadingSource = 'statusLine' | 'codex' | 'limitRow';

/** A limit as a row states it. */
export type StatedLimit = {
  kind: LimitKind;
  pct: number | null;
  resetsAt: number | null;
};

/** One statement by the assistant about a limit. */
export type TranscriptReading = {
  kind: LimitKind;
  source: ReadingSource;
  resetsAt: number;
  pct: number | null;
  readAt: number;
  /** True if the report lists no other limit. A plan with only a week has no window. */
  isOnlyLimit: boolean;
};

/** What one row adds. */
export type RowContent = {
  response: ResponseRow | null;
  readings: TranscriptReading[];
};

/** Null stands for a row that is not understood. */
export type RowResult = RowContent | null;

export const EMPTY_ROW: RowContent = { response: null, readings: [] };
