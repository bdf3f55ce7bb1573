import type { Scenario } from './applyScenario';

export const ANALYTICS_SCENARIOS: Record<string, Scenario> = {};
