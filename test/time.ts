import { moment } from '../src/domain/time/moment';

export const TIME_ZONE = 'America/New_York';

/** Parses "14:00" on Wednesday 13 January 2027, or "2027-03-14 00:30", in New York. */
export function parseTime(text) {
  return moment
    .tz(text.includes('-') ? text : `2027-01-13 ${text}`, TIME_ZONE)
    .valueOf();
}
