import type { Scenario } from './applyScenario';

export const PRO_SCENARIOS: Record<string, Scenario> = {};
