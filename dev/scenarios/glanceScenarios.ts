import type { Scenario } from './applyScenario';

export const GLANCE_SCENARIOS: Record<string, Scenario> = {};
