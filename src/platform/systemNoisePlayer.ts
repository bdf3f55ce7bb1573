import type { NoisePlayer } from '../services/NoisePlayer';

export const systemNoisePlayer: NoisePlayer = {};
