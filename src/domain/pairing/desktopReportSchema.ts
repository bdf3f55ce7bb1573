import { z } from 'zod';
import { modelUsageSchema, tokenCountsSchema } from '../cost/modelUsageSchema';
import { idSchema, instantSchema, rowSchema } from '../tables/rowSchema';
import { pctSchema } from '../usageWindow/percent';

const reportedWindowSchema = z.object({
  end: instantSchema,
  /** True if `end` is inferred from transcript times. `readAt` is then the window's first response. */
  isEstimate: z.boolean(),
  readAt: instantSchema,
  usage: z
    .object({ pct: pctSchema, isEstimated: z.boolean(), readAt: instantSchema })
    .nullable(),
  samples: z.array(z.object({ at: instantSchema, pct: pctSchema })),
});

const directoryReportSchema = z.object({
  /** Identifies one directory of one Mac without revealing its path. */
  directoryId: idSchema,
  accountId: idSchema,
  /** Oldest first. */
  windows: z.array(reportedWindowSchema),
  week: z
    .object({
      pct: pctSchema.nullable(),
      resetsAt: instantSchema,
      readAt: instantSchema,
    })
    .nullable(),
  totals: z.array(
    modelUsageSchema
      .pick({ weekStart: true, model: true })
      .extend({ tokens: tokenCountsSchema }),
  ),
});

/** Everything that a Mac sends. */
export const macReportSchema = z.object({
  macName: z.string(),
  sentAt: instantSchema,
  directories: z.array(directoryReportSchema),
});

/** A signed `MacReport`. Each Mac writes only its own rows, one for each `ReportKind`. */
export const desktopReportSchema = rowSchema.extend({
  macId: idSchema,
  /** The report as JSON. */
  payload: z.string(),
  signature: z.string(),
});

export type ReportedWindow = z.infer<typeof reportedWindowSchema>;
export type DirectoryReport = z.infer<typeof directoryReportSchema>;
export type MacReport = z.infer<typeof macReportSchema>;
export type DesktopReport = z.infer<typeof desktopReportSchema>;

/** `current` has the limits and the last two weeks. `history` has the older weeks, which seldom change. */
export const REPORT_KINDS = ['history', 'current'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export function getReportId(macId: string, kind: ReportKind): string {
  return `${macId}/${kind}`;
}
