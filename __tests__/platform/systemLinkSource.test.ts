import { systemLinkSource } from '../../src/platform/systemLinkSource';

jest.mock('../../src/platform/specs/NativeLinks', () => {
  let listener;
  return {
    onLink: onLink => {
      listener = onLink;
      return { remove: jest.fn() };
    },
    startObserving: () => listener?.('batnap://start'),
  };
});

test('subscribes before the native module emits the links that it holds', () => {
  const onLink = jest.fn();

  systemLinkSource.subscribe(onLink);

  expect(onLink).toHaveBeenCalledWith('batnap://start');
});
