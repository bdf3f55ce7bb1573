import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Instants are in epoch milliseconds. Resolves to null without full calendar access. */
  getBusyBlocks(
    start: number,
    end: number,
  ): Promise<{ start: number; end: number }[] | null>;
  requestAccess(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCalendar');
