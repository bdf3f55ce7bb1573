import { z } from 'zod';
import { tokenCountsSchema } from '../../domain/cost/modelUsageSchema';
import { parseJsonObject } from '../../domain/transcripts/jsonFields';
import type {
  ResponseRow,
  TranscriptReading,
} from '../../domain/transcripts/transcriptTypes';
import type { UsageArchive } from '../../domain/transcripts/usageHistory';
import { packedResponsesSchema, packResponses } from './packedResponses';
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
  responses: packedResponsesSchema,
  readings: z.array(readingSchema),
  archive: archiveSchema.nullable(),
});

export function serializeScanRecord(record: ScanRecord): string {
  return JSON.stringify({
    version: FORMAT_VERSION,
    ...record,
    responses: packResponses(record.responses),
  });
}

/** Returns null if `text` is absent, corrupt or of another version. */
export function parseScanRecord(text: string | null): ScanRecord | null {
  return recordSchema.safeParse(text && parseJsonObject(text)).data ?? null;
}
