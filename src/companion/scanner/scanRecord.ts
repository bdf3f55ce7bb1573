import { z } from 'zod';
import { tokenCountsSchema } from '../../domain/cost/modelUsageSchema';
import { parseJsonObject } from '../../domain/transcripts/jsonFields';
import type {
  ResponseRow,
  TranscriptReading,
} from '../../domain/transcripts/transcriptTypes';
import type { UsageArchive } from '../../domain/transcripts/usageHistory';
import type { FileCursor } from './scanState';

const FORMAT_VERSION = 1;

/** A snapshot of a scan, or the journal of the changes since one. */
export type ScanRecord = {
  /** A journal belongs to the snapshot of the same generation. */
  generation: number;
  cursors: FileCursor[];
  responses: ResponseRow[];
  readings: TranscriptReading[];
  /** Null in a journal. */
  archive: UsageArchive | null;
};

const numberSchema = z.number();

const cursorSchema = z.object({
  pathKey: numberSchema,
  fileId: numberSchema,
  offset: z.int().min(0),
  checksum: numberSchema,
  completedVersion: z
    .object({ size: numberSchema, modifiedAt: numberSchema })
    .nullable(),
  badLineCount: numberSchema,
  oversizedLineCount: numberSchema,
  codexContext: z
    .object({
      lineageKey: numberSchema,
      replayEnd: numberSchema.nullable(),
      model: z.string(),
      total: z.object({
        input: numberSchema,
        cachedInput: numberSchema,
        output: numberSchema,
      }),
    })
    .nullable(),
});

/** Responses are the bulk of a record, so they are stored without field names. */
const packedResponseSchema = z.tuple([
  numberSchema,
  numberSchema,
  z.boolean(),
  numberSchema,
  z.string(),
  numberSchema,
  numberSchema,
  numberSchema,
  numberSchema,
  numberSchema,
]);

type PackedResponse = z.infer<typeof packedResponseSchema>;

function packResponse(row: ResponseRow): PackedResponse {
  return [
    row.responseKey,
    row.messageKey,
    row.isSidechain,
    row.time,
    row.model,
    row.tokens.input,
    row.tokens.output,
    row.tokens.cacheRead,
    row.tokens.cacheWrite5m,
    row.tokens.cacheWrite1h,
  ];
}

function unpackResponse([
  responseKey,
  messageKey,
  isSidechain,
  time,
  model,
  input,
  output,
  cacheRead,
  cacheWrite5m,
  cacheWrite1h,
]: PackedResponse): ResponseRow {
  const tokens = { input, output, cacheRead, cacheWrite5m, cacheWrite1h };
  return { responseKey, messageKey, isSidechain, time, model, tokens };
}

const readingSchema = z.object({
  kind: z.enum(['session', 'weekly']),
  source: z.enum(['statusLine', 'codex', 'limitRow']),
  resetsAt: numberSchema,
  pct: numberSchema.nullable(),
  readAt: numberSchema,
  isOnlyLimit: z.boolean(),
});

const archiveSchema = z.object({
  end: numberSchema,
  weeklyTotals: z.array(
    z.object({
      weekStart: z.string(),
      model: z.string(),
      responseCount: numberSchema,
      tokens: tokenCountsSchema,
    }),
  ),
});

const recordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  generation: numberSchema,
  cursors: z.array(cursorSchema),
  responses: z.array(packedResponseSchema.transform(unpackResponse)),
  readings: z.array(readingSchema),
  archive: archiveSchema.nullable(),
});

export function serializeScanRecord(record: ScanRecord): string {
  return JSON.stringify({
    version: FORMAT_VERSION,
    ...record,
    responses: record.responses.map(packResponse),
  });
}

/** Returns null if `text` is absent, corrupt or of another version. */
export function parseScanRecord(text: string | null): ScanRecord | null {
  return recordSchema.safeParse(text && parseJsonObject(text)).data ?? null;
}
