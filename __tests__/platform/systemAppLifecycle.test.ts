import { AppState } from 'react-native';
import { systemAppLifecycle } from '../../src/platform/systemAppLifecycle';

function recordChanges(launchStatus, statuses) {
  AppState.currentState = launchStatus;
  const changes = [];
  systemAppLifecycle.subscribe(isForeground => changes.push(isForeground));
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;
  statuses.forEach(status => emitStatus(status));
  return changes;
}

test.each(['inactive', 'background', 'unknown'])(
  'a launch with the status "%s" is not in the foreground',
  status => {
    AppState.currentState = status;

    expect(systemAppLifecycle.isForeground()).toBe(false);
  },
);

test('a cold launch enters the foreground when it becomes active', () => {
  expect(recordChanges('inactive', ['active'])).toEqual([true]);
});

test('a background launch stays in the background until it is active', () => {
  expect(recordChanges('background', ['background', 'inactive'])).toEqual([]);
});

test('a system prompt does not leave the foreground', () => {
  expect(recordChanges('active', ['inactive', 'active'])).toEqual([]);
});

test('leaving the app and returning reports each change once', () => {
  const statuses = ['inactive', 'background', 'background', 'active'];

  expect(recordChanges('active', statuses)).toEqual([false, true]);
});
