import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Starts `onOutputDisconnect`. Call it after subscribing. */
  startObserving(): void;
  /** The audio device in use, such as a pair of headphones, has disconnected. */
  readonly onOutputDisconnect: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioRoute');
