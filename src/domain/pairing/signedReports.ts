import { bytesToHex } from '@noble/hashes/utils.js';
import { parseJson } from '../tables/parseRow';
import type { RowFields } from '../tables/rowSchema';
import {
  macReportSchema,
  type DesktopReport,
  type MacReport,
} from './desktopReportSchema';
import { computeDigest } from './digest';

function computeSignature(
  code: string,
  macId: string,
  payload: string,
): string {
  return bytesToHex(computeDigest(code, `${macId}\n${payload}`));
}

export function signReport(
  report: MacReport,
  macId: string,
  code: string,
): RowFields<DesktopReport> {
  const payload = JSON.stringify(report);
  return { macId, payload, signature: computeSignature(code, macId, payload) };
}

// A row is immutable, so it is verified once per row object and code.
const resultsByRow = new WeakMap<
  DesktopReport,
  { code: string; report: MacReport | null }
>();

/** Returns the report in `row`, or null unless it is valid and signed with `code`. */
export function verifyReport(
  row: DesktopReport,
  code: string,
): MacReport | null {
  const cachedResult = resultsByRow.get(row);
  if (cachedResult?.code === code) {
    return cachedResult.report;
  }
  const { macId, payload, signature } = row;
  const report =
    signature === computeSignature(code, macId, payload)
      ? (macReportSchema.safeParse(parseJson(payload)).data ?? null)
      : null;
  resultsByRow.set(row, { code, report });
  return report;
}
