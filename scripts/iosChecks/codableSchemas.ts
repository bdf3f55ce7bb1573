import type { z } from 'zod';
import {
  panelHeroSchema,
  panelMenuBarSchema,
  panelModelSchema,
  panelOptionSchema,
  panelRowKindSchema,
  panelRowSchema,
  panelSectionSchema,
  panelToneSchema,
} from '../../src/companion/panel/panelSchema';
import {
  activityAttributesSchema,
  activityFrameSchema,
  activityFramesSchema,
  liveActivitySchema,
} from '../../src/domain/liveActivities/liveActivitySchema';
import {
  actionLinkSchema,
  batArtworkSchema,
  countdownSchema,
  timedLabelSchema,
} from '../../src/domain/widgets/displaySchemas';
import {
  meterLevelSchema,
  meterSchema,
  widgetAccountSchema,
  widgetEntrySchema,
  widgetSnapshotSchema,
} from '../../src/domain/widgets/widgetSnapshotSchema';

export type CodableSchemas = Record<string, z.ZodObject | z.ZodEnum>;

/** The schema of each Codable Swift type, by the type's name. */
export const CODABLE_SCHEMAS: CodableSchemas = {
  ActionLink: actionLinkSchema,
  BatArtwork: batArtworkSchema,
  Countdown: countdownSchema,
  TimedLabel: timedLabelSchema,

  Meter: meterSchema,
  MeterLevel: meterLevelSchema,
  WidgetAccount: widgetAccountSchema,
  WidgetEntry: widgetEntrySchema,
  WidgetSnapshot: widgetSnapshotSchema,

  ActivityFrame: activityFrameSchema,
  ActivityFrames: activityFramesSchema,
  CountdownAttributes: activityAttributesSchema,
  LiveActivityRequest: liveActivitySchema,

  PanelHero: panelHeroSchema,
  PanelMenuBar: panelMenuBarSchema,
  PanelModel: panelModelSchema,
  PanelOption: panelOptionSchema,
  PanelRow: panelRowSchema,
  PanelRowKind: panelRowKindSchema,
  PanelSection: panelSectionSchema,
  PanelTone: panelToneSchema,
};
