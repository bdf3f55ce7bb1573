import type { ListenerContext } from '../storeTypes';

export function startFocusListeners(_context: ListenerContext): void {}
