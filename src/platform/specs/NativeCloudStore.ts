import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** `CloudDatabase` in src/sync describes these calls and their replies. */
export interface Spec extends TurboModule {
  getAccountStatus(): Promise<CodegenTypes.UnsafeObject>;
  getUserId(): Promise<CodegenTypes.UnsafeObject>;
  createZone(): Promise<CodegenTypes.UnsafeObject>;
  deleteZone(): Promise<CodegenTypes.UnsafeObject>;
  fetchChanges(changeToken: string): Promise<CodegenTypes.UnsafeObject>;
  saveRecords(
    keys: string[],
    payloads: string[],
  ): Promise<CodegenTypes.UnsafeObject>;
  deleteRecords(names: string[]): Promise<CodegenTypes.UnsafeObject>;
  /** Starts `onRemoteChange`, with the changes that launched the app. Call it after subscribing. */
  startObserving(): void;
  /** Lets iOS suspend the app. */
  finishRemoteChange(changeId: string): void;
  /** Its value is the `changeId`. */
  readonly onRemoteChange: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCloudStore');
