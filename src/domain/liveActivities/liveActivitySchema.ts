// ios/Shared/Activities/CountdownAttributes.swift mirrors these schemas.
import { z } from 'zod';
import { instantSchema } from '../tables/rowSchema';
import {
  actionLinkSchema,
  batArtworkSchema,
  countdownSchema,
  timedLabelSchema,
} from '../widgets/displaySchemas';

/** One appearance of a Live Activity. The window and the focus chain share this layout. */
export const activityFrameSchema = z.object({
  bat: batArtworkSchema,
  /** An SF Symbol that takes the bat's place in the closed Dynamic Island. */
  symbolName: z.string().nullable(),
  countdown: countdownSchema.nullable(),
  /** Takes the place of a null `countdown`. */
  headline: z.string(),
  /** `headline` for the closed Dynamic Island. */
  shortHeadline: z.string(),
  /** Beside the countdown. */
  detail: timedLabelSchema,
  /** Below the countdown. */
  caption: timedLabelSchema,
  action: actionLinkSchema.nullable(),
});

/** While the app is suspended, an activity changes once: to `staleFrame`, at its stale date. */
export const activityFramesSchema = z.object({
  frame: activityFrameSchema,
  staleFrame: activityFrameSchema,
});

export const activityAttributesSchema = z.object({
  /** Identifies the activity across launches. */
  key: z.string(),
  link: z.string(),
});

export const liveActivitySchema = z.object({
  attributes: activityAttributesSchema,
  frames: activityFramesSchema,
  staleAt: instantSchema.nullable(),
  /** The Dynamic Island shows the activity with the highest score. */
  relevanceScore: z.number(),
});

export type ActivityFrame = z.infer<typeof activityFrameSchema>;
export type LiveActivity = z.infer<typeof liveActivitySchema>;

export type PlannedActivity = {
  activity: LiveActivity;
  /** False for a final state, which only updates an activity that is already shown. */
  canStart: boolean;
};
