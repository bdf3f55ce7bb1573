import type { AlarmScheduler } from '../services/AlarmScheduler';

export const systemAlarmScheduler: AlarmScheduler = {};
