import type { Calendar } from '../services/Calendar';

export const systemCalendar: Calendar = {};
