import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `fireAt` is in epoch milliseconds. */
  schedule(
    identifier: string,
    fireAt: number,
    title: string,
    body: string,
    isTimeSensitive: boolean,
  ): Promise<void>;
  cancel(identifiers: string[]): Promise<void>;
  getPendingIds(): Promise<string[]>;
  /** Resolves to the raw value of `UNAuthorizationStatus`. */
  getAuthorizationStatus(): Promise<number>;
  requestAuthorization(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeNotifier');
