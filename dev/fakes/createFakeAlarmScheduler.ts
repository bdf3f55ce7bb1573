import type { WakeAlarm } from '../../src/domain/alarms/wakeAlarms';
import type {
  AlarmPermission,
  AlarmScheduler,
  SystemAlarm,
} from '../../src/services/AlarmScheduler';
import { createStoredState, type FakeHost, type StoredState } from './FakeHost';

type AlarmState = {
  permission: AlarmPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  isFailing: boolean;
  /** An alarm rings from its `fireAt` until it is cancelled. */
  alarms: (SystemAlarm & WakeAlarm)[];
};

export type FakeAlarmScheduler = AlarmScheduler & {
  state: StoredState<AlarmState>;
};

export function createFakeAlarmScheduler({
  createId,
  deviceStorage,
}: FakeHost): FakeAlarmScheduler {
  const state = createStoredState<AlarmState>(deviceStorage, 'alarms', {
    permission: 'undetermined',
    promptAnswer: 'granted',
    isFailing: false,
    alarms: [],
  });
  return {
    state,
    getPermission: async () => state.get().permission,
    async requestPermission() {
      if (state.get().permission === 'undetermined') {
        state.update({ permission: state.get().promptAnswer });
      }
    },
    getAlarms: async () => state.get().alarms,
    async schedule(alarm) {
      const { permission, isFailing, alarms } = state.get();
      if (permission !== 'granted' || isFailing) {
        throw new Error('The simulated alarm service refused the alarm');
      }
      state.update({ alarms: [...alarms, { id: createId(), ...alarm }] });
    },
    cancel: async id =>
      state.update({
        alarms: state.get().alarms.filter(alarm => alarm.id !== id),
      }),
  };
}
