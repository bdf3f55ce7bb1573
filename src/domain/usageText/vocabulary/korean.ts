import type { Vocabulary } from './Vocabulary';

export const KOREAN: Vocabulary = {
  sessionLabel: ['현재 세션', '5 시간 (?:사용량? )?(?:한도|제한)'],
  weeklyLabel: ['모든 모델', '이번 주', '주간 (?:사용량? )?(?:한도|제한)'],
  otherLabel: ['추가 사용량', '크레딧', '월간', '제품별'],
  idle: ['메시지.{0,12}시작'],
  resetCue: ['재설정', '초기화'],
  trailingResetCue: ['(?:후에?|에) (?:재설정|초기화)'],
  am: ['오전'],
  pm: ['오후'],
  today: ['오늘'],
  tomorrow: ['내일'],
  dayUnit: ['일'],
  hourUnit: ['시간'],
  minuteUnit: ['분'],
  secondUnit: ['초'],
  weekdays: [...'일월화수목금토'].map(name => `${name}(?:요일)?`),
  used: ['사용됨', '사용함'],
  left: ['남음'],
  modelSuffix: ['만', '전용'],
};
