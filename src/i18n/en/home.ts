export const home = {
  pose: { asleep: 'Asleep', stirring: 'Stirring', awake: 'Awake' },
  bat: { label: 'Bat, {{pose}}', hint: 'Pokes the bat' },
  resets: { at: '{{pose}} · resets at ', around: '{{pose}} · resets around ' },
  availableAgain: {
    at: 'Available again at ',
    around: 'Available again around ',
  },
  idle: {
    title: 'No window running',
    description:
      'Tap Start with your first message, or paste your usage for exact numbers.',
  },
  reset: {
    title: 'Window reset',
    description: 'You’re good to go. Tap Start with your first message.',
  },
  kickoffSummary: '{{summary}} for {{projects}}',
  otherAccount: {
    reset: '{{name}} has reset.',
    nearing: '{{name}} resets at {{time}}.',
    show: 'Show',
  },
  thisWindow: 'This window',
  almostUsedUp: 'Almost used up',
  limitReached: 'Limit reached',
  startedAt: 'Started at {{time}}',
  maybeOld: 'This paste may be old',
  noPct: 'No percent yet',
  source: {
    manual: 'Entered {{age}}',
    paste: 'Pasted {{age}}',
    desktop: 'From Mac {{age}}',
  },
  start: 'Start',
  pasteUsage: 'Paste usage',
  queueWithCount: 'Queue · {{count}}',
  faces: 'Faces',
} as const;
