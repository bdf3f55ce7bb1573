export const focus = {
  paused: 'Paused',
  phase: {
    numberedFocus: 'Focus {{focusNumber}} of {{focusCount}}',
    lastFocus: 'Last focus',
    shortBreak: 'Break',
    longBreak: 'Long break',
    wait: 'On hold for an event',
  },
  next: {
    focus: 'Focus at {{time}}',
    break: 'Break at {{time}}',
    end: 'Ends at {{time}}',
  },
  alerts: {
    focus: { title: 'Time to focus', body: 'This focus runs until {{time}}.' },
    shortBreak: {
      title: 'Focus done',
      body: 'Take a break until {{time}}.',
    },
    longBreak: {
      title: 'Focus done',
      body: 'Take a long break until {{time}}.',
    },
    wait: {
      title: 'On hold for an event',
      body: 'No focus is planned before {{time}}.',
    },
    end: { title: 'Focus chain finished', body: 'Tap to see how it went.' },
  },
} as const;
