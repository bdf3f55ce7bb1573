import {
  insertRow,
  updateRow,
  type Edit,
  type EditContext,
} from '../tables/edits';
import { getLiveRows, type Tables } from '../tables/tables';
import { SAMPLE_MERGE_INTERVAL_MS } from './burnRate';

/** Stores `pct` as a sample of the window at `now`. It replaces a sample from the last 60 seconds. */
export function recordBurnSample(
  tables: Tables,
  windowId: string,
  pct: number,
  { now, createId }: EditContext,
): Edit[] {
  const recentSample = getLiveRows(tables.burnSamples).find(
    sample =>
      sample.windowId === windowId &&
      Math.abs(now - sample.at) <= SAMPLE_MERGE_INTERVAL_MS,
  );
  return [
    recentSample
      ? updateRow('burnSamples', recentSample.id, { at: now, pct })
      : insertRow('burnSamples', createId(), { windowId, at: now, pct }),
  ];
}
