import {
  getReportId,
  type DesktopReport,
} from '../../src/domain/pairing/desktopReportSchema';
import { signReport } from '../../src/domain/pairing/signedReports';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import type { Scenario } from './applyScenario';
import { grantPro } from './grantPro';
import { ACCOUNT_ID, buildDeviceSettings, buildRow } from './rowBuilders';

const SAMPLE_CODE = 'K7QM20P1';
const MAC_ID = 'mac-1';

type Options = {
  pairedCode?: string;
  reportAgeMs?: number;
  macName?: string;
  syncOn?: boolean;
};

function buildReportRow(sentAt: number, macName: string): DesktopReport {
  const samples = [18, 30, 42].map((pct, index) => ({
    at: sentAt - (2 - index) * 30 * MINUTE_MS,
    pct,
  }));
  const usage = { pct: 42, isEstimated: false, readAt: sentAt };
  const directory = {
    directoryId: 'directory-1',
    accountId: ACCOUNT_ID,
    windows: [
      {
        end: sentAt + 3 * HOUR_MS,
        isEstimate: false,
        readAt: sentAt,
        usage,
        samples,
      },
    ],
    week: { pct: 31, resetsAt: sentAt + 100 * HOUR_MS, readAt: sentAt },
    totals: [],
  };
  return {
    ...buildRow(getReportId(MAC_ID, 'current')),
    ...signReport(
      { macName, sentAt, directories: [directory] },
      MAC_ID,
      SAMPLE_CODE,
    ),
  };
}

/** Returns a Pro device that has the report of a Mac whose code is `SAMPLE_CODE`. */
function createPairingScenario({
  pairedCode,
  reportAgeMs = 4 * MINUTE_MS,
  macName = 'MacBook Pro',
  syncOn = true,
}: Options): Scenario {
  return async (now, services) => {
    await grantPro(services);
    if (pairedCode !== undefined) {
      const macs = [{ macId: MAC_ID, name: macName, code: pairedCode }];
      await services.keychain.setSecret('pairingSecret', JSON.stringify(macs));
    }
    return {
      desktopReports: [buildReportRow(now - reportAgeMs, macName)],
      deviceSettings: [buildDeviceSettings({ syncOn })],
    };
  };
}

export const PAIRING_SCENARIOS: Record<string, Scenario> = {
  'mac-not-paired': createPairingScenario({}),
  'mac-paired': createPairingScenario({ pairedCode: SAMPLE_CODE }),
  'mac-silent': createPairingScenario({
    pairedCode: SAMPLE_CODE,
    reportAgeMs: 50 * HOUR_MS,
    macName: 'Design studio MacBook Pro (16-inch, November 2026) by the window',
  }),
  'mac-wrong-code': createPairingScenario({ pairedCode: '00000000' }),
  'mac-sync-off': createPairingScenario({
    pairedCode: SAMPLE_CODE,
    syncOn: false,
  }),
};
