import {
  createDevice,
  createHost,
  runUserScript,
} from '../../test/faults/createDevice';
import { leaveApp, USER_STEPS } from '../../test/faults/userScript';

/** Drops the fields that an edit stamps even if it changes nothing else. */
function removeStamps(text) {
  return text?.replace(/"updatedAt":\d+|"clock":"[^"]*"/g, '');
}

test('no action writes a table that it did not change', async () => {
  const host = createHost();
  const redundantWrites = [];
  let stepName;
  const app = createDevice(host, ({ keyValueStore }) => {
    const { setItem } = keyValueStore;
    keyValueStore.setItem = (key, text) => {
      if (
        removeStamps(text) === removeStamps(host.deviceStorage.getItem(key))
      ) {
        redundantWrites.push(`${stepName}: ${key}`);
      }
      return setItem(key, text);
    };
  });

  for (stepName of Object.keys(USER_STEPS)) {
    await USER_STEPS[stepName](app);
  }

  expect(redundantWrites).toEqual([]);
});

test('a foreground writes only the time of the last sync', async () => {
  const app = await runUserScript();
  const saveTable = jest.spyOn(app.services.repo, 'saveTable');

  await leaveApp(app, 1000);

  expect(saveTable.mock.calls.map(([name]) => name)).toEqual(['syncState']);
});
