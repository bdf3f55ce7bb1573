import { ANALYTICS_SCENARIOS } from './analyticsScenarios';
import type { Scenario } from './applyScenario';
import { FOCUS_SCENARIOS } from './focusScenarios';
import { GLANCE_SCENARIOS } from './glanceScenarios';
import { PAIRING_SCENARIOS } from './pairingScenarios';
import { PRO_SCENARIOS } from './proScenarios';
import { QUEUE_SCENARIOS } from './queueScenarios';
import { SYNC_SCENARIOS } from './syncScenarios';
import { WEEK_SCENARIOS } from './weekScenarios';
import { WINDOW_SCENARIOS } from './windowScenarios';

export const SCENARIOS: Record<string, Scenario> = {
  ...WINDOW_SCENARIOS,
  ...WEEK_SCENARIOS,
  ...QUEUE_SCENARIOS,
  ...PRO_SCENARIOS,
  ...FOCUS_SCENARIOS,
  ...GLANCE_SCENARIOS,
  ...ANALYTICS_SCENARIOS,
  ...SYNC_SCENARIOS,
  ...PAIRING_SCENARIOS,
};

export function getScenario(name: string): Scenario {
  const scenario: Scenario | undefined = SCENARIOS[name];
  if (scenario === undefined) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  return scenario;
}
