import type { Scenario } from './applyScenario';

export const SYNC_SCENARIOS: Record<string, Scenario> = {};
