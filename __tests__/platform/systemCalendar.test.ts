import NativeCalendar from '../../src/platform/specs/NativeCalendar';
import { systemCalendar } from '../../src/platform/systemCalendar';

jest.mock('../../src/platform/specs/NativeCalendar', () => ({
  getBusyBlocks: jest.fn(),
}));

test.each([
  [null, { ok: false, error: 'denied' }],
  [[], { ok: true, busyBlocks: [] }],
])('the native result %j means %j', async (nativeResult, expectedResult) => {
  NativeCalendar.getBusyBlocks.mockResolvedValue(nativeResult);

  expect(await systemCalendar.getBusyBlocks(0, 1000)).toEqual(expectedResult);
});
