import type { ListenerContext } from '../storeTypes';

export function startGlanceListeners(_context: ListenerContext): void {}
