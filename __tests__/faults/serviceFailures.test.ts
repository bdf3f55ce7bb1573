import fc from 'fast-check';
import { selectRunningChain } from '../../src/store/focus/focusSelectors';
import { selectUnsentCount } from '../../src/store/sync/syncSelectors';
import {
  createDevice,
  createHost,
  launchSnapshot,
  runUserScript,
  takeSnapshot,
} from '../../test/faults/createDevice';
import { expectConsistentState } from '../../test/faults/expectConsistentState';
import {
  getIdeaTexts,
  leaveApp,
  USER_STEPS,
} from '../../test/faults/userScript';

// Jest fails the running test if a promise rejects unhandled.

const SEED = 11;
/** How many calls of each method fail, one per run. Infinity covers every call. */
const SAMPLE_COUNT = Number(process.env.FAULT_SAMPLE_COUNT ?? 2);

const METHOD_PATHS = Object.entries({
  alarmScheduler: [
    'getPermission',
    'requestPermission',
    'getAlarms',
    'schedule',
    'cancel',
  ],
  billing: ['getProduct', 'buy', 'restore', 'getEntitlements'],
  calendar: ['getBusyBlocks', 'requestAccess'],
  clipboard: ['writeText'],
  keychain: ['getSecret', 'setSecret'],
  keyValueStore: ['getItem', 'setItem'],
  liveActivities: ['isEnabled', 'getKeys', 'start', 'update', 'end'],
  noisePlayer: ['play'],
  notifier: [
    'getPermission',
    'requestPermission',
    'getPendingIds',
    'schedule',
    'cancel',
  ],
  syncStore: [
    'getStatus',
    'createStorage',
    'deleteStorage',
    'pull',
    'push',
    'deleteRecords',
  ],
  widgetPublisher: ['publish'],
})
  .flatMap(([service, methods]) => methods.map(name => `${service}.${name}`))
  .concat('shareText');

/** These report a failure in their result, and never reject. */
const NON_REJECTING_PATHS = ['billing.buy', 'billing.restore'];

/**
 * Returns an `instrumentServices` that fails each call for which `shouldFail(path)` is true.
 * It wraps every method, so the order of calls is the same in every run.
 */
function injectFailures(shouldFail) {
  return services =>
    METHOD_PATHS.forEach(path => {
      const [methodName, serviceName] = path.split('.').reverse();
      const service = services[serviceName] ?? services;
      const method = service[methodName];
      service[methodName] = async (...parameters) => {
        if (!shouldFail(path)) {
          return method(...parameters);
        }
        const message = `Injected failure of ${path}`;
        if (NON_REJECTING_PATHS.includes(path)) {
          return { status: 'error', message };
        }
        throw new Error(message);
      };
    });
}

/** The name of the running step at each call of each method, in a run without failures. */
const stepNamesByPath = new Map(METHOD_PATHS.map(path => [path, []]));
const ideaTextsByStepName = new Map();

beforeAll(async () => {
  let stepName;
  const app = createDevice(
    createHost(),
    injectFailures(path => {
      stepNamesByPath.get(path).push(stepName);
      return false;
    }),
  );
  for (stepName of Object.keys(USER_STEPS)) {
    await USER_STEPS[stepName](app);
    ideaTextsByStepName.set(stepName, getIdeaTexts(app));
  }
});

function sampleCallIndexes(callCount) {
  const count = Math.min(callCount, SAMPLE_COUNT);
  const indexes = fc.subarray([...Array(callCount).keys()], {
    minLength: count,
    maxLength: count,
  });
  return fc.sample(indexes, { seed: SEED, numRuns: 1 })[0];
}

test('the user script logs no error without failures', async () => {
  expect((await runUserScript()).host.errors).toEqual([]);
});

test('the user script calls every method', () => {
  expect(
    METHOD_PATHS.filter(path => stepNamesByPath.get(path).length === 0),
  ).toEqual([]);
});

test.each(METHOD_PATHS)(
  'the next foreground recovers from one failed call of %s',
  async path => {
    const stepNames = stepNamesByPath.get(path);
    for (const failingIndex of sampleCallIndexes(stepNames.length)) {
      const lastStepName = stepNames[failingIndex];
      let callIndex = 0;
      const app = await runUserScript({
        lastStepName,
        instrumentServices: injectFailures(
          calledPath => calledPath === path && callIndex++ === failingIndex,
        ),
      });

      await leaveApp(app);

      expect(getIdeaTexts(app)).toEqual(ideaTextsByStepName.get(lastStepName));
      await expectConsistentState(app);
    }
  },
);

test.each([
  'alarmScheduler',
  'calendar',
  'keychain',
  'liveActivities',
  'noisePlayer',
  'notifier',
  'syncStore',
  'widgetPublisher',
])(
  'the next foreground recovers from an outage of %s during the whole script',
  async serviceName => {
    let isFailing = true;
    const app = await runUserScript({
      instrumentServices: injectFailures(
        path => isFailing && path.startsWith(serviceName),
      ),
    });
    isFailing = false;

    await leaveApp(app);

    expect(getIdeaTexts(app)).toEqual(['Add tests', 'Fix login', 'Read docs']);
    expect(selectUnsentCount(app.store.getState())).toBe(0);
    await expectConsistentState(app);
  },
);

test('everything is stored at the first foreground after a long write outage', async () => {
  const app = await runUserScript({
    lastStepName: 'start its chain',
    instrumentServices: ({ keyValueStore }) => {
      keyValueStore.faults.isWriteFailing = true;
    },
  });
  app.services.keyValueStore.faults.isWriteFailing = false;

  await leaveApp(app);

  await expectConsistentState(app);
});

test('a chain survives a launch at which the keychain cannot be read', async () => {
  const { host } = await runUserScript({ lastStepName: 'start a chain' });

  const app = await launchSnapshot(
    takeSnapshot(host),
    injectFailures(path => path === 'keychain.getSecret'),
  );

  expect(selectRunningChain(app.store.getState())).not.toBeNull();
});
