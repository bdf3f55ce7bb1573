export const common = {
  appName: 'Batnap',
  defaultAccountName: 'Personal',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  discard: {
    title: 'Discard your changes?',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  tabs: {
    Home: 'Home',
    Queue: 'Queue',
    Focus: 'Focus',
    Analytics: 'Analytics',
    Settings: 'Settings',
  },
  duration: {
    daysHours: '{{days}}d {{hours}}h',
    hours: '{{hours}}h',
    hoursMinutes: '{{hours}}h {{minutes}}m',
    minutes: '{{minutes}} min',
  },
  timeLeft: '{{duration}} left',
  age: {
    justNow: 'just now',
    minutes: '{{count}} min ago',
    hours: '{{count}}h ago',
    days: '{{count}}d ago',
  },
  limit: { used: 'used', unknown: '–', spokenUnknown: 'percent unknown' },
  storage: {
    writeError:
      'Couldn’t save your latest changes. Keep Batnap open while it tries again.',
    recovered:
      'Some saved data was damaged. Batnap restored the last good copy, so check your recent changes.',
    unreadable: {
      title: 'Couldn’t open your data',
      description: 'Nothing was changed or lost. Batnap keeps trying.',
    },
    newer_version: {
      title: 'Update Batnap to continue',
      description:
        'Your data was saved by a newer version. It is safe, and opens once you update.',
    },
  },
  crash: {
    title: 'Something went wrong',
    description: 'Your data and alerts are safe.',
  },
} as const;
