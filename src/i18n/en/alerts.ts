export const alerts = {
  titleWithAccount: '{{account}} · {{title}}',
  headsUp: {
    title: '15 minutes to go',
    body: 'Your window resets at {{time}}.',
  },
  reset: {
    title: 'The bat is awake',
    body: 'Your window has reset.',
    blockedTitle: 'Still waiting for the week',
  },
  queued_one: '1 idea is waiting in your queue.',
  queued_other: '{{count}} ideas are waiting in your queue.',
  weekly: {
    title: 'A new week',
    body: 'Your weekly limit has reset.',
    estimatedBody: 'Your weekly limit should reset about now.',
  },
  plan: {
    title: 'Time to send a first message',
    body: 'Send one now, and your window resets at {{time}}.',
  },
  test: {
    title: 'Test alert',
    body: 'This is how Batnap wakes you at a reset.',
    scheduled: 'Test alert in {{seconds}} seconds',
    denied: 'Notifications are off for Batnap',
    failed: 'Couldn’t send the test alert. Try again.',
  },
  denied: {
    message: 'Notifications are off, so Batnap can’t wake you.',
    action: 'Open Settings',
  },
} as const;
