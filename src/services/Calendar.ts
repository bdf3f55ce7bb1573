import type { BusyBlock } from '../domain/focus/focusChainSchema';

export type BusyBlocksResult =
  { ok: true; busyBlocks: BusyBlock[] } | { ok: false; error: 'denied' };

export interface Calendar {
  /**
   * Returns the times of the events that intersect `from` to `to`, without all-day,
   * free, declined and cancelled events. It never prompts for access.
   */
  getBusyBlocks(from: number, to: number): Promise<BusyBlocksResult>;
  /** Shows the system prompt unless the user has answered it. Resolves to true if access is granted. */
  requestAccess(): Promise<boolean>;
}
