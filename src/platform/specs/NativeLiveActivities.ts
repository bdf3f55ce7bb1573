import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isEnabled(): Promise<boolean>;
  getKeys(): Promise<string[]>;
  /** `json` follows `liveActivitySchema`. */
  start(json: string): Promise<void>;
  update(json: string): Promise<void>;
  end(key: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLiveActivities');
