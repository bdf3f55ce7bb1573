import type { TFunction } from 'i18next';
import { buildStartLink } from '../links/links';
import { formatReadingPct, getUsageLevel } from '../usageWindow/percent';
import type { BatPose } from '../usageWindow/windowState';
import { getBatImageNames } from './batImageNames';
import type { ActionLink, BatArtwork, TimedLabel } from './displaySchemas';
import type { GlanceState } from './glanceState';
import type { Meter } from './widgetSnapshotSchema';

const SYMBOL_BY_POSE: Record<BatPose, string> = {
  asleep: 'moon.zzz.fill',
  stirring: 'sunrise.fill',
  awake: 'sun.max.fill',
};

export function buildBatArtwork(
  { faceId, t }: GlanceState,
  pose: BatPose,
): BatArtwork {
  return {
    ...getBatImageNames(faceId, pose),
    symbolName: SYMBOL_BY_POSE[pose],
    isHanging: pose !== 'awake',
    accessibilityLabel: t('home.bat.label', { pose: t(`home.pose.${pose}`) }),
  };
}

export function buildPlainLabel(text: string): TimedLabel {
  return { text, instant: null, hasWeekday: false };
}

export function buildTimeLabel(text: string, instant: number): TimedLabel {
  return { text, instant, hasWeekday: false };
}

export function buildWeekdayLabel(text: string, instant: number): TimedLabel {
  return { text, instant, hasWeekday: true };
}

export function buildStartAction(accountId: string, t: TFunction): ActionLink {
  return { title: t('glance.start'), link: buildStartLink(accountId) };
}

export function buildMeter(
  title: string,
  pct: number | null,
  t: TFunction,
  isEstimated: boolean = false,
): Meter {
  const value =
    pct === null
      ? t('glance.meter.unknown')
      : formatReadingPct(pct, isEstimated);
  return {
    title,
    value,
    unit: pct === null ? '' : t('glance.meter.used'),
    summary: t('glance.meter.summary', { title, value }),
    fraction: (pct ?? 0) / 100,
    level: getUsageLevel(pct),
  };
}
