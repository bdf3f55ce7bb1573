import type { Calendar } from '../services/Calendar';
import NativeCalendar from './specs/NativeCalendar';

export const systemCalendar: Calendar = {
  async getBusyBlocks(from, to) {
    const busyBlocks = await NativeCalendar.getBusyBlocks(from, to);
    return busyBlocks
      ? { ok: true, busyBlocks }
      : { ok: false, error: 'denied' };
  },
  requestAccess: () => NativeCalendar.requestAccess(),
};
