export interface NoisePlayer {}
