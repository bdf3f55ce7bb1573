import type { Unsubscribe } from '../../src/services/Subscription';

export type Emitter<Value> = {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
  getListenerCount(): number;
};

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getListenerCount: () => listeners.size,
  };
}
