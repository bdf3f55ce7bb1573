import { getDayTotals } from '../../src/domain/focus/focusTotals';
import {
  createDevice,
  createHost,
  launchSnapshot,
  takeSnapshot,
} from '../../test/faults/createDevice';
import { expectConsistentState } from '../../test/faults/expectConsistentState';
import { getIdeaTexts, USER_STEPS } from '../../test/faults/userScript';

/** For each step, the device before each of its writes, and the ideas that it had before and after. */
const recordsByStepName = new Map();

function getFocusDays(app) {
  const { focusTotals, focusSessions } = app.store.getState().tables;
  return getDayTotals(focusTotals, focusSessions);
}

beforeAll(async () => {
  const host = createHost();
  let snapshots;
  const app = createDevice(host, ({ keyValueStore }) => {
    const { setItem } = keyValueStore;
    keyValueStore.setItem = (key, text) => {
      snapshots.push(takeSnapshot(host));
      return setItem(key, text);
    };
  });
  let previousTexts = [];
  for (const [stepName, runStep] of Object.entries(USER_STEPS)) {
    snapshots = [];
    await runStep(app);
    const texts = getIdeaTexts(app);
    recordsByStepName.set(stepName, {
      snapshots: [...snapshots, takeSnapshot(host)],
      savedTexts: previousTexts.filter(text => texts.includes(text)),
      focusDays: getFocusDays(app),
    });
    previousTexts = texts;
  }
});

test.each(Object.keys(USER_STEPS))(
  'the next launch recovers from a kill between any two writes of "%s"',
  async stepName => {
    const { snapshots, savedTexts } = recordsByStepName.get(stepName);
    for (const snapshot of snapshots) {
      const app = await launchSnapshot(snapshot);

      expect(getIdeaTexts(app)).toEqual(expect.arrayContaining(savedTexts));
      expect(app.host.errors).toEqual([]);
      await expectConsistentState(app);
    }
  },
);

test.each(['leave during a focus', 'return after 100 days'])(
  'a focus counts once after a kill between any two writes of "%s"',
  async stepName => {
    const { snapshots, focusDays } = recordsByStepName.get(stepName);
    for (const snapshot of snapshots) {
      expect(getFocusDays(await launchSnapshot(snapshot))).toEqual(focusDays);
    }
  },
);
