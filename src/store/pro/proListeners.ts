import type { ListenerContext } from '../storeTypes';

export function startProListeners(_context: ListenerContext): void {}
