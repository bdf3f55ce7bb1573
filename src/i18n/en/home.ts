export const home = {
  pose: { asleep: 'Asleep', stirring: 'Stirring', awake: 'Awake' },
  bat: { label: 'Bat, {{pose}}', hint: 'Pokes the bat' },
  resetsAt: '{{pose}} · resets at ',

  idle: {
    title: 'No window running',
    description:
      'Tap Start with your first message, or paste your usage for exact numbers.',
  },
  reset: {
    title: 'Window reset',
    description: 'You’re good to go. Tap Start with your first message.',
  },
  thisWindow: 'This window',
  almostUsedUp: 'Almost used up',
  limitReached: 'Limit reached',
  startedAt: 'Started at {{time}}',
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
