import type { ListenerContext } from '../storeTypes';

export function startPairingListeners(_context: ListenerContext): void {}
