import { Dimensions } from 'react-native';
import { createSystemTiltSensor } from '../../src/platform/createSystemTiltSensor';

const gravity = { subscribe: jest.fn(() => ({ unsubscribe: jest.fn() })) };
const logger = { logError: jest.fn() };
const PORTRAIT = { width: 820, height: 1180 };
const LANDSCAPE = { width: 1180, height: 820 };

let sensor;

beforeEach(() => {
  jest.clearAllMocks();
  sensor = createSystemTiltSensor(
    async () => ({ gravity, setUpdateIntervalForType() {} }),
    logger,
  );
});

function waitForSensorStart() {
  return new Promise(resolve => setImmediate(resolve));
}

test.each([
  ['portrait, right edge down', PORTRAIT, { x: 0.5, y: -0.87 }, 30],
  ['landscape left, right edge down', LANDSCAPE, { x: -0.87, y: -0.5 }, 30],
  ['landscape right, right edge down', LANDSCAPE, { x: 0.87, y: 0.5 }, 30],
  ['portrait, a reading beyond 1 g', PORTRAIT, { x: -1.02, y: 0 }, -90],
])('reports the roll in %s', async (_name, screen, reading, degrees) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue(screen);
  const onTilt = jest.fn();
  sensor.subscribe(onTilt);
  await waitForSensorStart();

  gravity.subscribe.mock.lastCall[0].next(reading);

  expect(onTilt).toHaveBeenCalledWith(
    expect.closeTo((degrees * Math.PI) / 180),
  );
});

test('two subscribers share one stream', async () => {
  sensor.subscribe(() => {});
  sensor.subscribe(() => {});
  await waitForSensorStart();

  expect(gravity.subscribe).toHaveBeenCalledTimes(1);
});

test('the stream stops with its last subscriber', async () => {
  const unsubscribeFirst = sensor.subscribe(() => {});
  const unsubscribeSecond = sensor.subscribe(() => {});
  await waitForSensorStart();
  const stream = gravity.subscribe.mock.results[0].value;

  unsubscribeFirst();
  expect(stream.unsubscribe).not.toHaveBeenCalled();

  unsubscribeSecond();
  expect(stream.unsubscribe).toHaveBeenCalledTimes(1);
});

test('the stream never starts for a subscriber that leaves at once', async () => {
  sensor.subscribe(() => {})();
  await waitForSensorStart();

  expect(gravity.subscribe).not.toHaveBeenCalled();
});

test('logs a library that fails to load', async () => {
  const error = new Error('Native modules for sensors not available');

  createSystemTiltSensor(() => Promise.reject(error), logger).subscribe(
    () => {},
  );
  await waitForSensorStart();

  expect(logger.logError).toHaveBeenCalledWith(expect.any(String), error);
});
