export interface AlarmScheduler {}
