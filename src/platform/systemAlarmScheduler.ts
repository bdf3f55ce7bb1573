import type {
  AlarmPermission,
  AlarmScheduler,
} from '../services/AlarmScheduler';
import NativeAlarms from './specs/NativeAlarms';

export const systemAlarmScheduler: AlarmScheduler = {
  getPermission: () => NativeAlarms.getPermission() as Promise<AlarmPermission>,
  requestPermission: () => NativeAlarms.requestPermission(),
  getAlarms: () => NativeAlarms.getAlarms(),
  schedule: ({ fireAt, title }) => NativeAlarms.schedule(fireAt, title),
  cancel: id => NativeAlarms.cancel(id),
};
