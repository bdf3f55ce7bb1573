import { screen } from '@testing-library/react-native';
import { TABLE_NAMES } from '../../src/domain/tables/tables';
import { openTab } from '../../src/store/ui/openTab';
import { setSyncOn } from '../../src/store/sync/syncThunks';
import { CORRUPTIONS, corruptTable } from '../../test/faults/corruptTable';
import {
  createHost,
  runUserScript,
  takeSnapshot,
} from '../../test/faults/createDevice';
import { renderApp } from '../../test/renderApp';

let snapshot;
let snapshotTime;

beforeAll(async () => {
  const app = await runUserScript();
  await app.dispatch(setSyncOn(false));
  snapshot = takeSnapshot(app.host);
  snapshotTime = app.services.clock.getNow();
});

test.each(TABLE_NAMES)(
  'every tab renders after the loss of %s and its backup',
  async name => {
    const host = createHost(
      corruptTable(snapshot, name, CORRUPTIONS.truncated, {
        includesBackup: true,
      }),
    );
    const app = await renderApp(
      (_now, { clock }) => {
        clock.freezeAt(snapshotTime);
        return { accounts: [] };
      },
      { host },
    );

    expect(screen.getByText('Paste usage')).toBeOnTheScreen();
    for (const tab of ['Queue', 'Focus', 'Analytics', 'Settings']) {
      await app.dispatch(openTab(tab));
      expect(
        screen.getByRole('heading', { name: new RegExp(`^${tab}`) }),
      ).toBeOnTheScreen();
    }
    expect(host.errors).toEqual([]);
  },
);
