import NativeCloudStore from '../../src/platform/specs/NativeCloudStore';
import { systemSyncStore } from '../../src/platform/systemSyncStore';
import { flushPromises } from '../../test/launchStore';

jest.mock('../../src/platform/specs/NativeCloudStore', () => ({
  saveRecords: jest.fn(async () => ({ value: true })),
  onRemoteChange: jest.fn(),
  startObserving: jest.fn(),
  finishRemoteChange: jest.fn(),
}));

test('a push passes the keys and the payloads as parallel arrays', async () => {
  await systemSyncStore.push([{ key: 'accounts/1', payload: '{}' }]);

  expect(NativeCloudStore.saveRecords).toHaveBeenCalledWith(
    ['accounts/1'],
    ['{}'],
  );
});

test('a remote change is finished only after its handler', async () => {
  let finishHandler;
  systemSyncStore.subscribe(
    () => new Promise(resolve => (finishHandler = resolve)),
  );
  const [[emitChange]] = NativeCloudStore.onRemoteChange.mock.calls;

  emitChange('change-1');
  await flushPromises();
  expect(NativeCloudStore.finishRemoteChange).not.toHaveBeenCalled();
  finishHandler();
  await flushPromises();
  expect(NativeCloudStore.finishRemoteChange).toHaveBeenCalledWith('change-1');
});
