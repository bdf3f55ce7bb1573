import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Emits the links that have arrived so far, then each new one. Call it after subscribing. */
  startObserving(): void;
  readonly onLink: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLinks');
