import type { Scenario } from './applyScenario';
import { WINDOW_SCENARIOS } from './windowScenarios';

export const SCENARIOS: Record<string, Scenario> = { ...WINDOW_SCENARIOS };

export function getScenario(name: string): Scenario {
  const scenario: Scenario | undefined = SCENARIOS[name];
  if (scenario === undefined) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  return scenario;
}
