import type { Scenario } from './applyScenario';

export const PAIRING_SCENARIOS: Record<string, Scenario> = {};
