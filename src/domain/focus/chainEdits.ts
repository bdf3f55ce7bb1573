import { getDeviceSettings } from '../settings/settings';
import {
  insertRow,
  purgeRow,
  updateRow,
  upsertRow,
  type Edit,
} from '../tables/edits';
import type { Tables } from '../tables/tables';
import { createFocusChain, type ChainOptions } from './focusChain';
import type { FocusChain } from './focusChainSchema';
import { getLocalDate } from './focusTotals';

/** Removes the stored chain. Its sessions stay. */
export function clearChain(tables: Tables): Edit[] {
  return Object.keys(tables.focusChains).map(id => purgeRow('focusChains', id));
}

export function startChain(
  tables: Tables,
  id: string,
  options: ChainOptions,
): Edit[] {
  return [
    ...clearChain(tables),
    insertRow('focusChains', id, createFocusChain(options)),
  ];
}

/**
 * Stores `chain`, with a session for each focus that finished since it was last stored.
 * A session's id derives from its cycle, so a replay after a kill adds no second row.
 */
export function saveChain(
  tables: Tables,
  chain: FocusChain,
  timeZone: string,
): Edit[] {
  const { id } = chain;
  const storedPhaseCount = tables.focusChains[id].finishedPhases.length;
  const sessionEdits = chain.finishedPhases
    .slice(storedPhaseCount)
    .filter(phase => phase.kind === 'focus')
    .flatMap(phase =>
      upsertRow(tables, 'focusSessions', `${id}:${phase.cycleIndex}`, {
        chainId: id,
        deviceId: getDeviceSettings(tables).deviceId,
        queueItemId: chain.queueItemId,
        plannedMin: chain.lengths.focusMin,
        startedAt: phase.start,
        endedAt: phase.end,
        localDate: getLocalDate(phase.end, timeZone),
        state: phase.state,
      }),
    );
  return [...sessionEdits, updateRow('focusChains', id, chain)];
}
