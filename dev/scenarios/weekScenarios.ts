import type { Scenario } from './applyScenario';

export const WEEK_SCENARIOS: Record<string, Scenario> = {};
