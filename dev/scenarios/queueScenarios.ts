import type { Scenario } from './applyScenario';

export const QUEUE_SCENARIOS: Record<string, Scenario> = {};
