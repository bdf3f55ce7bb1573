import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `fireAt` is in epoch milliseconds. A `startLink` adds the Start button. */
  schedule(
    identifier: string,
    fireAt: number,
    title: string,
    body: string,
    isTimeSensitive: boolean,
    tapLink: string | null,
    startLink: string | null,
  ): Promise<void>;
  cancel(identifiers: string[]): Promise<void>;
  getPendingIds(): Promise<string[]>;
  /** Resolves to the raw value of `UNAuthorizationStatus`. */
  getAuthorizationStatus(): Promise<number>;
  requestAuthorization(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeNotifier');
