import { z } from 'zod';
import { instantSchema, rowSchema } from '../tables/rowSchema';
import { FACE_IDS } from './faceIds';

export const NOISES = ['off', 'rain', 'brown', 'cafe'] as const;
export type Noise = (typeof NOISES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** Settings that follow the user. Each field has a default, so a new field needs no migration. */
export const settingsSchema = rowSchema.extend({
  faceId: z.enum(FACE_IDS).default('classic'),
  focusMin: z.int().min(1).max(180).default(25),
  shortBreakMin: z.int().min(1).max(60).default(5),
  longBreakMin: z.int().min(1).max(60).default(15),
  longEvery: z.int().min(1).max(12).default(4),
  noise: z.enum(NOISES).default('off'),
  /** The weekly pace counts Monday to Friday only. */
  isPaceOnWorkdays: z.boolean().default(false),
});

/** Settings that stay on this device. */
export const deviceSettingsSchema = rowSchema.extend({
  /** Empty until the first launch creates it. */
  deviceId: z.string().default(''),
  /** Null means the default account. */
  selectedAccountId: z.string().nullable().default(null),
  headsUp: z.boolean().default(true),
  resetAlert: z.boolean().default(true),
  weeklyAlert: z.boolean().default(true),
  burnAlert: z.boolean().default(true),
  /** The burn alert of each recent window. One whose `fireAt` has passed is never scheduled again. */
  burnAlertTimes: z
    .array(z.object({ windowId: z.string(), fireAt: instantSchema }))
    .default([]),
  liveActivitiesOn: z.boolean().default(true),
  /** The windows whose reset rings an alarm. */
  alarmWindowIds: z.array(z.string()).default([]),
  syncOn: z.boolean().default(false),
  calendarOn: z.boolean().default(false),
  theme: z.enum(THEME_PREFERENCES).default('system'),
  /** A reset at or before this instant has been seen on this device. */
  resetAcknowledgedAt: instantSchema.default(0),
});

export type Settings = z.infer<typeof settingsSchema>;
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
