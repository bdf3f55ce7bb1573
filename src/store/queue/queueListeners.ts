import type { ListenerContext } from '../storeTypes';

export function startQueueListeners(_context: ListenerContext): void {}
