export const usageWindow = {
  start: {
    title: 'Start a window',
    prompt: 'When did you send your first message?',
    pickerLabel: 'Start time',
    now: 'Now',
    ago: '{{duration}} ago',
    resetsAt: 'Resets at {{time}}',
    confirm: 'Start window',
    start_in_future: 'That’s later than now. Pick a time in the last 5 hours.',
    start_too_early:
      'That’s more than 5 hours ago, so that window is already over.',
  },
  refusal: {
    message: 'A window is already running until {{time}}.',
    description: 'Wrong time? Edit it, or discard it and start again.',
    edit: 'Edit',
    discard: 'Discard',
  },
  edit: {
    title: 'Edit window',
    titleWithoutWindow: 'Edit usage',
    setTime: 'Set time',
    endMissing: 'Set the reset time to save this percent.',
    resetTime: 'Resets at',
    pct: 'Percent used',
    pctPlaceholder: 'Unknown',
    pctError: 'Enter a number from 0 to 100.',
    hitLimit: 'I hit the limit',
    discard: 'Discard window',
    end_in_past: 'That time has passed. If the window is over, discard it.',
    end_too_late: 'A window resets within 5 hours. Pick an earlier time.',
  },
  toast: {
    started: 'Started · resets at {{time}}',
    edited: 'Usage updated',
    discarded: 'Window discarded',
  },
} as const;
