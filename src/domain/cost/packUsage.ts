import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import type { RowFields } from '../tables/rowSchema';
import type { CostArchive } from './costArchiveSchema';
import type { ModelUsage, TokenCounts } from './modelUsageSchema';
import { TOKEN_KINDS } from './tokenCost';

export type UsageRecord = RowFields<ModelUsage>;

const RECORD_SEPARATOR = ';';
const FIELD_SEPARATOR = ',';
const RADIX = 36;

/**
 * Packs each record as `MM-DD,seriesIndex,pct,readAt,tokenCount...`. An unknown `pct` is
 * empty and unknown token counts are absent. `readAt` and the counts are in base 36.
 */
export function packUsage(
  records: readonly UsageRecord[],
): Pick<CostArchive, 'series' | 'packedUsage'> {
  const series: CostArchive['series'] = [];
  const packedRecords = records.map(record => {
    const { model, source, deviceId, tokens } = record;
    const existingIndex = series.findIndex(
      other =>
        other.model === model &&
        other.source === source &&
        other.deviceId === deviceId,
    );
    if (existingIndex === -1) {
      series.push({ model, source, deviceId });
    }
    const integers = [
      Math.ceil(record.readAt),
      ...(tokens === null ? [] : TOKEN_KINDS.map(kind => tokens[kind])),
    ];
    return [
      record.weekStart.slice('YYYY-'.length),
      existingIndex === -1 ? series.length - 1 : existingIndex,
      record.pct ?? '',
      ...integers.map(integer => integer.toString(RADIX)),
    ].join(FIELD_SEPARATOR);
  });
  return { series, packedUsage: packedRecords.join(RECORD_SEPARATOR) };
}

function unpackRecord(archive: CostArchive, packedRecord: string): UsageRecord {
  const [monthAndDay, seriesIndex, pct, ...integers] =
    packedRecord.split(FIELD_SEPARATOR);
  const [readAt, ...counts] = integers.map(text => parseInt(text, RADIX));
  const tokens = Object.fromEntries(
    counts.map((count, index) => [TOKEN_KINDS[index], count]),
  ) as TokenCounts;
  return {
    ...archive.series[Number(seriesIndex)],
    accountId: archive.accountId,
    weekStart: `${archive.year}-${monthAndDay}`,
    pct: pct === '' ? null : Number(pct),
    tokens: counts.length === 0 ? null : tokens,
    readAt,
  };
}

/** The same `archive` gives the same array. */
export const unpackUsage = memoizeByIdentity(
  (archive: CostArchive): readonly UsageRecord[] =>
    archive.packedUsage
      .split(RECORD_SEPARATOR)
      .map(packedRecord => unpackRecord(archive, packedRecord)),
);
