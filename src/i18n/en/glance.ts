export const glance = {
  start: 'Start',
  status: { limitReached: 'Limit reached' },
  short: { limit: 'Limit', reset: 'Reset' },
  idle: { headline: 'No window', caption: 'Start with your first message' },
  reset: { headline: 'Window reset', caption: 'You’re good to go' },
  stale: { headline: 'No window', caption: 'The last paste may be old' },
  // A time follows each text that ends in a space.
  caption: {
    resetsAt: 'Resets at ',
    resetsAround: 'Resets around ',
    back: 'Back ',
    weekUsedUp: 'The week is used up',
    weekResets: 'Resets ',
  },
  meter: {
    window: 'Window',
    week: 'Week',
    used: 'used',
    unknown: '–',
    summary: '{{title}} {{value}}',
  },
  focus: {
    phaseUntil: '{{title}} until ',
    phaseWithTask: '{{title}} · {{task}}',
    timeLeft: '{{title}} · {{duration}} left',
    chainEnds: 'Ends ',
    finished: 'Chain finished',
    finishedShort: 'Done',
  },
  alarm: {
    title: 'Your window has reset',
    titleWithAccount: '{{account}} has reset',
    chip: 'Wake me for this reset',
    chipOn: 'Alarm set for {{time}}',
    blocked: 'Your {{time}} alarm won’t ring: the week is used up.',
    denied: 'It can’t ring: alarms are off for Batnap.',
    failed: 'Couldn’t set the alarm. Turn it off and on to try again.',
  },
  link: {
    tooLong: 'That link is too long to open',
    unknownAccount: 'That account isn’t available, so no window was started',
  },
  openSettings: 'Open Settings',
  settings: {
    title: 'At a glance',
    liveActivities: 'Live Activities',
    liveActivitiesDescription:
      'Countdowns on the Lock Screen and in the Dynamic Island',
    liveActivitiesDenied: 'Live Activities are off for Batnap in iOS Settings.',
    widgets: 'Widgets and StandBy',
    widgetsDescription:
      'Touch and hold your Home Screen or Lock Screen, then add Batnap',
    shortcuts: 'Siri and Shortcuts',
    shortcutsDescription:
      'Say “Start a window in Batnap”, or put it on the Action button',
  },
} as const;
