// The parts that widgets and Live Activities share. ios/Shared/Snapshot/DisplayModels.swift mirrors them.
import { z } from 'zod';
import { instantSchema } from '../tables/rowSchema';

/** The asset names of one face in one pose. A glyph is the one-color version. */
export const batArtworkSchema = z.object({
  imageName: z.string(),
  smallImageName: z.string(),
  glyphName: z.string(),
  smallGlyphName: z.string(),
  /** An SF Symbol for the pose, where only text and symbols can be shown. */
  symbolName: z.string(),
  isHanging: z.boolean(),
  accessibilityLabel: z.string(),
});

export const countdownSchema = z.object({
  start: instantSchema,
  end: instantSchema,
});

/** `text`, followed by `instant` in the time zone and clock style of the device that draws it. */
export const timedLabelSchema = z.object({
  text: z.string(),
  instant: instantSchema.nullable(),
  hasWeekday: z.boolean(),
});

export const actionLinkSchema = z.object({
  title: z.string(),
  link: z.string(),
});

export type BatArtwork = z.infer<typeof batArtworkSchema>;
export type TimedLabel = z.infer<typeof timedLabelSchema>;
export type ActionLink = z.infer<typeof actionLinkSchema>;
