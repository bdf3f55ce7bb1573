import type { Unsubscribe } from './Subscription';

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(onChange: (isForeground: boolean) => void): Unsubscribe;
}
