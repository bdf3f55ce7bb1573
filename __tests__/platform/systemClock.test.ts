import NativeDeviceSettings from '../../src/platform/specs/NativeDeviceSettings';
import { systemClock } from '../../src/platform/systemClock';

jest.mock('../../src/platform/specs/NativeDeviceSettings', () => ({
  getTimeZone: jest.fn(),
  getHourPattern: jest.fn(),
  onTimeSettingsChange: jest.fn(),
  startObserving: jest.fn(),
}));

test.each([
  ['h a', false],
  ['aK時', false],
  ["h 'Hour' a", false],
  ['HH', true],
  ["HH 'Uhr'", true],
  ['k', true],
])('the hour pattern "%s" gives is24Hour %s', (pattern, expectedIs24Hour) => {
  NativeDeviceSettings.getHourPattern.mockReturnValue(pattern);

  expect(systemClock.getTimeFormat().is24Hour).toBe(expectedIs24Hour);
});

test('subscribes before the native module starts to emit', () => {
  const { onTimeSettingsChange, startObserving } = NativeDeviceSettings;

  systemClock.subscribe(() => {});

  expect(onTimeSettingsChange.mock.invocationCallOrder[0]).toBeLessThan(
    startObserving.mock.invocationCallOrder[0],
  );
});
