import type { Scenario } from './applyScenario';

export const FOCUS_SCENARIOS: Record<string, Scenario> = {};
