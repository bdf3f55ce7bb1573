import NativeCalendar from '../../src/platform/specs/NativeCalendar';
import { systemCalendar } from '../../src/platform/systemCalendar';

jest.mock('../../src/platform/specs/NativeCalendar', () => ({
  getEvents: jest.fn(),
}));

const MEETING = {
  start: 100,
  end: 200,
  isAllDay: false,
  isFree: false,
  isCancelled: false,
  isDeclined: false,
};

test.each([
  [null, { ok: false, error: 'denied' }],
  [[], { ok: true, busyBlocks: [] }],
])('the native result %j means %j', async (nativeResult, expectedResult) => {
  NativeCalendar.getEvents.mockResolvedValue(nativeResult);

  expect(await systemCalendar.getBusyBlocks(0, 1000)).toEqual(expectedResult);
});

test('a busy block holds only the times of its event', async () => {
  NativeCalendar.getEvents.mockResolvedValue([MEETING]);

  const { busyBlocks } = await systemCalendar.getBusyBlocks(0, 1000);

  expect(busyBlocks).toEqual([{ start: 100, end: 200 }]);
});

test.each(['isAllDay', 'isFree', 'isCancelled', 'isDeclined'])(
  'an event with %s is not a busy block',
  async flagName => {
    NativeCalendar.getEvents.mockResolvedValue([
      { ...MEETING, [flagName]: true },
    ]);

    const { busyBlocks } = await systemCalendar.getBusyBlocks(0, 1000);

    expect(busyBlocks).toEqual([]);
  },
);
