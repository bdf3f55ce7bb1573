import type { TFunction } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { moment } from './moment';
import { getWallDate } from './wallClock';

export type TimeFormat = { timeZone: string; is24Hour: boolean };

/** Formats `instant` as "3:15 PM", with a no-break space, or as "15:15". */
export function formatClockTime(
  instant: number,
  { timeZone, is24Hour }: TimeFormat,
): string {
  return moment
    .tz(instant, timeZone)
    .format(is24Hour ? 'HH:mm' : 'h:mm\u00a0A');
}

/** Formats `instant` as "Mon 9:00 AM" or "Mon 09:00". */
export function formatWeekdayTime(
  instant: number,
  timeFormat: TimeFormat,
): string {
  const weekday = moment.tz(instant, timeFormat.timeZone).format('ddd');
  return `${weekday} ${formatClockTime(instant, timeFormat)}`;
}

/** Formats `instant` as "today 3:15 PM", "tomorrow 3:15 PM", "Mon 9:00 AM" or "Jan 4, 9:00 AM". */
export function formatDayTime(
  instant: number,
  now: number,
  timeFormat: TimeFormat,
  t: TFunction,
): string {
  const { timeZone } = timeFormat;
  const time = formatClockTime(instant, timeFormat);
  const dayOffset =
    (getWallDate(instant, timeZone) - getWallDate(now, timeZone)) / DAY_MS;
  if (dayOffset === 0 || dayOffset === 1) {
    return t(dayOffset === 0 ? 'week.today' : 'week.tomorrow', { time });
  }
  return dayOffset > 0 && dayOffset < 7
    ? formatWeekdayTime(instant, timeFormat)
    : `${moment.tz(instant, timeZone).format('MMM D')}, ${time}`;
}

/** Formats `totalSeconds` as "2:34:08". */
export function formatCountdown(totalSeconds: number): string {
  const duration = moment.duration(totalSeconds, 'seconds');
  const hours = Math.floor(duration.asHours());
  return `${hours}:${moment.utc(duration.asMilliseconds()).format('mm:ss')}`;
}

/** Formats `durationMs`, rounded up to a minute, as "5d 20h", "2h 46m" or "12 min". */
export function formatDuration(durationMs: number, t: TFunction): string {
  const roundedMs = Math.max(0, Math.ceil(durationMs / MINUTE_MS)) * MINUTE_MS;
  const days = Math.floor(roundedMs / DAY_MS);
  const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
  const minutes = (roundedMs % HOUR_MS) / MINUTE_MS;
  if (days > 0) {
    return t('common.duration.daysHours', { days, hours });
  }
  if (hours === 0) {
    return t('common.duration.minutes', { minutes });
  }
  return minutes === 0
    ? t('common.duration.hours', { hours })
    : t('common.duration.hoursMinutes', { hours, minutes });
}

/** Formats the time from `instant` to `now`, rounded down, as "just now" or "12 min ago". */
export function formatAge(instant: number, now: number, t: TFunction): string {
  const ageMs = now - instant;
  if (ageMs < MINUTE_MS) {
    return t('common.age.justNow');
  }
  if (ageMs < HOUR_MS) {
    return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  }
  if (ageMs < DAY_MS) {
    return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  }
  return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
}
