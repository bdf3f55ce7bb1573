// What the Mac app draws. ios/BatnapMac/Panel/PanelModel.swift mirrors it.
import { z } from 'zod';
import { instantSchema } from '../../domain/tables/rowSchema';

export const panelToneSchema = z.enum(['normal', 'muted', 'warning', 'danger']);

export const panelRowKindSchema = z.enum([
  'text',
  'value',
  'meter',
  'progress',
  'code',
  'snippet',
  'button',
  'primaryButton',
  'toggle',
  'picker',
  'field',
]);

export const panelOptionSchema = z.object({
  value: z.string(),
  label: z.string(),
});

export const panelRowSchema = z.object({
  /** Unique in its section, and stable across updates. */
  id: z.string(),
  kind: panelRowKindSchema,
  label: z.string(),
  /** The text beside the label, or the control's value: "true" or "false" for a toggle. */
  value: z.string(),
  caption: z.string().nullable(),
  tone: panelToneSchema,
  /** The filled part of a meter or a progress bar. */
  fraction: z.number().min(0).max(1),
  options: z.array(panelOptionSchema),
  /** What a control passes to `runCommand`, with `target`. Null disables it. */
  command: z.string().nullable(),
  target: z.string(),
});

export const panelHeroSchema = z.object({
  imageName: z.string(),
  imageLabel: z.string(),
  /** With `countdownEnd`, the range that is counted down in place of `title`. */
  countdownStart: instantSchema.nullable(),
  countdownEnd: instantSchema.nullable(),
  title: z.string(),
  caption: z.string(),
});

export const panelSectionSchema = z.object({
  id: z.string(),
  title: z.string().nullable(),
  hero: panelHeroSchema.nullable(),
  rows: z.array(panelRowSchema),
});

export const panelMenuBarSchema = z.object({
  glyphName: z.string(),
  /** "2h 34m", or empty while no window runs. */
  title: z.string(),
  accessibilityLabel: z.string(),
});

export const panelModelSchema = z.object({
  menuBar: panelMenuBarSchema,
  sections: z.array(panelSectionSchema),
  /** The button that switches between the usage and the settings. */
  navigation: panelRowSchema.nullable(),
  quitLabel: z.string(),
});

export type PanelTone = z.infer<typeof panelToneSchema>;
export type PanelRow = z.infer<typeof panelRowSchema>;
export type PanelHero = z.infer<typeof panelHeroSchema>;
export type PanelSection = z.infer<typeof panelSectionSchema>;
export type PanelModel = z.infer<typeof panelModelSchema>;
