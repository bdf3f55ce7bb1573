import type { Unsubscribe } from './Subscription';

/** The batnap:// links that other apps, widgets, alerts and Shortcuts open. */
export interface LinkSource {
  /** Calls `onLink` once per link, beginning with those that arrived before this call. */
  subscribe(onLink: (link: string) => void): Unsubscribe;
}
