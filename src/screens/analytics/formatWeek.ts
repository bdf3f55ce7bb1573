import { moment } from '../../domain/time/moment';

/** Formats the date `weekStart` as "Jan 11". */
export function formatWeekStart(weekStart: string): string {
  return moment.utc(weekStart).format('MMM D');
}

/** Formats the week as "Jan 11 – 17" or "Dec 28 – Jan 3", with the year if it ended before that of `currentWeekStart`. */
export function formatWeekRange(
  weekStart: string,
  currentWeekStart: string,
): string {
  const firstDay = moment.utc(weekStart);
  const lastDay = moment.utc(weekStart).add(6, 'days');
  const dayFormat = lastDay.month() === firstDay.month() ? 'D' : 'MMM D';
  const isPastYear = lastDay.year() < moment.utc(currentWeekStart).year();
  const lastDayText = lastDay.format(
    isPastYear ? `${dayFormat}, YYYY` : dayFormat,
  );
  return `${formatWeekStart(weekStart)} – ${lastDayText}`;
}
