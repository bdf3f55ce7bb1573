import type { BusyBlock } from '../../src/domain/focus/focusChainSchema';
import type { Calendar } from '../../src/services/Calendar';
import { createStoredState, type FakeHost, type StoredState } from './FakeHost';

type CalendarState = {
  permission: 'undetermined' | 'granted' | 'denied';
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  isFailing: boolean;
  busyBlocks: BusyBlock[];
};

export type FakeCalendar = Calendar & { state: StoredState<CalendarState> };

export function createFakeCalendar({ deviceStorage }: FakeHost): FakeCalendar {
  const state = createStoredState<CalendarState>(deviceStorage, 'calendar', {
    permission: 'undetermined',
    promptAnswer: 'granted',
    isFailing: false,
    busyBlocks: [],
  });
  return {
    state,
    async getBusyBlocks(from, to) {
      const { permission, isFailing, busyBlocks } = state.get();
      if (isFailing) {
        throw new Error('The fake calendar has isFailing set');
      }
      return permission === 'granted'
        ? {
            ok: true,
            busyBlocks: busyBlocks.filter(
              block => block.start < to && block.end > from,
            ),
          }
        : { ok: false, error: 'denied' };
    },
    async requestAccess() {
      if (state.get().permission === 'undetermined') {
        state.update({ permission: state.get().promptAnswer });
      }
      return state.get().permission === 'granted';
    },
  };
}
