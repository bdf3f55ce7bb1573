import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to "unsupported", "undetermined", "granted" or "denied". */
  getPermission(): Promise<string>;
  requestPermission(): Promise<void>;
  /** `fireAt` is in epoch milliseconds. */
  getAlarms(): Promise<Array<{ id: string; fireAt: number }>>;
  schedule(fireAt: number, title: string): Promise<void>;
  cancel(identifier: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAlarms');
