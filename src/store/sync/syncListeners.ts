import type { ListenerContext } from '../storeTypes';

export function startSyncListeners(_context: ListenerContext): void {}
