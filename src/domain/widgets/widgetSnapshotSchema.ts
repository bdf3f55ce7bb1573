// ios/Shared/Snapshot/WidgetSnapshot.swift mirrors these schemas.
import { z } from 'zod';
import { instantSchema } from '../tables/rowSchema';
import {
  actionLinkSchema,
  batArtworkSchema,
  countdownSchema,
  timedLabelSchema,
} from './displaySchemas';

/** Raise it with `WidgetSnapshot.supportedVersion` when an older watch app would misread a snapshot. */
export const WIDGET_SNAPSHOT_VERSION = 1;

export const meterLevelSchema = z.enum(['normal', 'warning', 'exhausted']);

export const meterSchema = z.object({
  title: z.string(),
  /** "42%", or a dash while the percent is unknown. */
  value: z.string(),
  /** "used", or empty while the percent is unknown. */
  unit: z.string(),
  /** `title` and `value` in one line: "Week 18%". */
  summary: z.string(),
  fraction: z.number().min(0).max(1),
  level: meterLevelSchema,
});

export const widgetEntrySchema = z.object({
  /** The entry applies from this instant until the next entry's. The first one has 0. */
  startsAt: instantSchema,
  bat: batArtworkSchema,
  /** The state in one or two words: "Asleep", "Limit reached". */
  status: z.string(),
  countdown: countdownSchema.nullable(),
  /** Takes the place of a null `countdown`. */
  headline: z.string(),
  caption: timedLabelSchema,
  windowMeter: meterSchema.nullable(),
  weekMeter: meterSchema,
  weekCaption: timedLabelSchema.nullable(),
  startAction: actionLinkSchema.nullable(),
});

export const widgetAccountSchema = z.object({
  id: z.string(),
  name: z.string(),
  isNameShown: z.boolean(),
  link: z.string(),
  entries: z.array(widgetEntrySchema).min(1),
});

export const widgetSnapshotSchema = z.object({
  version: z.int(),
  /** The default account comes first. A widget without a chosen account shows it. */
  accounts: z.array(widgetAccountSchema),
});

export type Meter = z.infer<typeof meterSchema>;
export type WidgetEntry = z.infer<typeof widgetEntrySchema>;
export type WidgetAccount = z.infer<typeof widgetAccountSchema>;
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
