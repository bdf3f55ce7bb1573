import { grantPro } from '../dev/scenarios/grantPro';
import { buildUsageWindow } from '../dev/scenarios/rowBuilders';
import { getLiveRows } from '../src/domain/tables/tables';
import { startFocusChain } from '../src/store/focus/focusThunks';
import { launchStore } from './launchStore';
import { parseTime } from './time';

/** Starts a chain at 10:00 for a Pro user whose window ends at 12:00. `rows` replace the default rows. */
export async function launchChain(rows = {}) {
  const app = await launchStore(
    async (_now, services) => {
      await grantPro(services);
      return {
        usageWindows: [buildUsageWindow({ end: parseTime('12:00') })],
        ...rows,
      };
    },
    { time: '10:00' },
  );
  await app.dispatch(startFocusChain());
  return app;
}

export function getSessionStates({ store }) {
  return getLiveRows(store.getState().tables.focusSessions).map(
    session => session.state,
  );
}
