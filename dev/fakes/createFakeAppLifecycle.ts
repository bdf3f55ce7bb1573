import type { AppLifecycle } from '../../src/services/AppLifecycle';
import { createEmitter } from './createEmitter';

export type FakeAppLifecycle = AppLifecycle & {
  setForeground(isForeground: boolean): void;
};

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground(value) {
      isForeground = value;
      changes.emit(value);
    },
  };
}
