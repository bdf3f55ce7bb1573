import type {
  openScanner,
  ScanReport,
} from '../../src/companion/scanner/openScanner';
import type { TranscriptHost } from '../../src/companion/scanner/TranscriptHost';

export type ScanScenario = { directories: string[]; now: number };

export type ScenarioResult = {
  reports: ScanReport[];
  storedItems: Record<string, string>;
};

/** Scans each directory, restarts and scans it again. It runs unchanged in Node and in jsc. */
export async function runScanScenario(
  open: typeof openScanner,
  host: TranscriptHost,
  { directories, now }: ScanScenario,
): Promise<ScenarioResult> {
  const reports: ScanReport[] = [];
  const storedItems: Record<string, string> = {};
  const store = {
    getItem: async (key: string) => storedItems[key] ?? null,
    setItem: async (key: string, value: string) => {
      storedItems[key] = value;
    },
  };
  const clock = {
    getNow: () => now,
    getTimeFormat: () => ({ timeZone: 'America/New_York', is24Hour: false }),
  };
  for (const directory of [...directories, ...directories]) {
    const scanner = await open({ directory, host, store, clock });
    scanner.refresh();
    while (!scanner.isComplete()) {
      await scanner.runStep();
    }
    reports.push(scanner.getReport({}));
  }
  return { reports, storedItems };
}
