import type { Noise } from '../domain/settings/settingsSchema';

export type NoiseLoop = Exclude<Noise, 'off'>;

export interface NoisePlayer {
  /** Replaces the playing loop. It plays until `stop`, also while the phone is locked. */
  play(loop: NoiseLoop): Promise<void>;
  stop(): void;
}
