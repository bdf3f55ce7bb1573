import type { ListenerContext } from '../storeTypes';

export function startAnalyticsListeners(_context: ListenerContext): void {}
