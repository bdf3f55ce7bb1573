import type { Vocabulary } from './Vocabulary';

export const JAPANESE: Vocabulary = {
  sessionLabel: ['現在のセッション', '5 時間の?(?:使用|利用)?(?:制限|上限)'],
  weeklyLabel: [
    'すべてのモデル',
    '今週(?!の)',
    '週(?:あたり|間)?の?(?:使用|利用)?(?:制限|上限)',
  ],
  otherLabel: ['追加(?:の)?使用量', 'クレジット', '月間', '製品別'],
  idle: ['メッセージ.{0,10}開始'],
  resetCue: ['リセット'],
  trailingResetCue: ['後?にリセット'],
  am: ['午前'],
  pm: ['午後'],
  today: ['今日'],
  tomorrow: ['明日'],
  dayUnit: ['日'],
  hourUnit: ['時間'],
  minuteUnit: ['分'],
  secondUnit: ['秒'],
  weekdays: [...'日月火水木金土'].map(name => `${name}(?:曜日?)?`),
  used: ['使用済み?', '使用中'],
  left: ['残り'],
  modelSuffix: ['のみ'],
};
