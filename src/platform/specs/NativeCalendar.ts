import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** All that JavaScript learns of an event. Instants are in epoch milliseconds. */
export type CalendarEvent = {
  start: number;
  end: number;
  isAllDay: boolean;
  isFree: boolean;
  isCancelled: boolean;
  isDeclined: boolean;
};

export interface Spec extends TurboModule {
  /** Resolves to null without full calendar access. */
  getEvents(start: number, end: number): Promise<CalendarEvent[] | null>;
  requestAccess(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCalendar');
