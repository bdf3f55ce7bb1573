export const COMPANION_ENDPOINT = '/__companion';
