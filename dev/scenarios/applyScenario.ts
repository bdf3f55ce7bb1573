import {
  TABLE_NAMES,
  type RowOf,
  type TableName,
} from '../../src/domain/tables/tables';
import type { FakeServices } from '../fakes/createFakeServices';
import { buildAccount } from './rowBuilders';

export type ScenarioRows = { [Name in TableName]?: RowOf<Name>[] };

/** Sets up the fakes and returns the stored rows. `accounts` defaults to one default account. */
export type Scenario = (
  now: number,
  services: FakeServices,
) => ScenarioRows | Promise<ScenarioRows>;

/** Stores the rows of `scenario`. Call it before the store is created. */
export async function applyScenario(
  scenario: Scenario,
  services: FakeServices,
): Promise<void> {
  const { clock, repo } = services;
  const rows = await scenario(clock.getNow(), services);
  const rowsByTable: ScenarioRows = { accounts: [buildAccount()], ...rows };
  for (const name of TABLE_NAMES) {
    const tableRows = rowsByTable[name];
    if (tableRows !== undefined && tableRows.length > 0) {
      await repo.loadTable(name);
      await repo.saveTable(name, tableRows);
    }
  }
}
