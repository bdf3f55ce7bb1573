import { z } from 'zod';
import { parseJson } from '../tables/parseRow';
import { getLiveRow, getLiveRows, type Table } from '../tables/tables';
import { DAY_MS } from '../time/durations';
import { getReportId, type DesktopReport } from './desktopReportSchema';
import { verifyReport } from './signedReports';

const pairedMacSchema = z.object({
  macId: z.string(),
  /** The Mac's name when it was paired. */
  name: z.string(),
  code: z.string(),
});

export type PairedMac = z.infer<typeof pairedMacSchema>;

export type MacStatus = {
  /** `wrong_code` means that the Mac now signs with another code. */
  state: 'paired' | 'silent' | 'wrong_code';
  name: string;
  lastHeardAt: number | null;
};

/** Reads the keychain's `pairingSecret`. A missing or damaged `text` means that no Mac is paired. */
export function parsePairedMacs(text: string | null): PairedMac[] {
  return z.array(pairedMacSchema).safeParse(parseJson(text ?? '')).data ?? [];
}

/** Returns the Mac whose current report is signed with `code`, or null. */
export function findMacByCode(
  desktopReports: Table<DesktopReport>,
  code: string,
): PairedMac | null {
  for (const row of getLiveRows(desktopReports)) {
    const isCurrent = row.id === getReportId(row.macId, 'current');
    const report = isCurrent ? verifyReport(row, code) : null;
    if (report !== null) {
      return { macId: row.macId, name: report.macName, code };
    }
  }
  return null;
}

export function getMacStatus(
  desktopReports: Table<DesktopReport>,
  { macId, name, code }: PairedMac,
  now: number,
): MacStatus {
  const row = getLiveRow(desktopReports, getReportId(macId, 'current'));
  if (row === null) {
    return { state: 'silent', name, lastHeardAt: null };
  }
  const report = verifyReport(row, code);
  if (report === null) {
    return { state: 'wrong_code', name, lastHeardAt: null };
  }
  return {
    state: now - report.sentAt > DAY_MS ? 'silent' : 'paired',
    name: report.macName,
    lastHeardAt: report.sentAt,
  };
}
