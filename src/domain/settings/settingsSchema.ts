import { z } from 'zod';
import { instantSchema, rowSchema } from '../tables/rowSchema';

export const FACE_IDS = ['classic'] as const;
export type FaceId = (typeof FACE_IDS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** Settings that follow the user. Each field has a default, so a new field needs no migration. */
export const settingsSchema = rowSchema.extend({
  faceId: z.enum(FACE_IDS).default('classic'),
});

/** Settings that stay on this device. */
export const deviceSettingsSchema = rowSchema.extend({
  headsUp: z.boolean().default(true),
  resetAlert: z.boolean().default(true),
  theme: z.enum(THEME_PREFERENCES).default('system'),
  /** A reset at or before this instant has been seen on this device. */
  resetAcknowledgedAt: instantSchema.default(0),
});

export type Settings = z.infer<typeof settingsSchema>;
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
