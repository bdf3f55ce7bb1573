import type { Calendar } from '../services/Calendar';
import NativeCalendar, { type CalendarEvent } from './specs/NativeCalendar';

function isBusyEvent(event: CalendarEvent): boolean {
  return !(
    event.isAllDay ||
    event.isFree ||
    event.isCancelled ||
    event.isDeclined
  );
}

export const systemCalendar: Calendar = {
  async getBusyBlocks(from, to) {
    const events = await NativeCalendar.getEvents(from, to);
    if (events === null) {
      return { ok: false, error: 'denied' };
    }
    return {
      ok: true,
      busyBlocks: events
        .filter(isBusyEvent)
        .map(({ start, end }) => ({ start, end })),
    };
  },
  requestAccess: () => NativeCalendar.requestAccess(),
};
