import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  getDisplayPrice(): Promise<string>;
  /** Resolves to `owned`, `pending` or `cancelled`. */
  buy(): Promise<string>;
  /** Resolves to `synced` or `cancelled`. */
  syncTransactions(): Promise<string>;
  /** Rejects if the only transaction of the product fails verification. */
  isOwned(): Promise<boolean>;
  startObserving(): void;
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
