export const accounts = {
  title: 'Accounts',
  description:
    'Each account has its own window, weekly limit and alerts. They share one queue.',
  default: 'Default',
  add: 'Add account',
  edit: 'Edit account',
  name: 'Name',
  namePlaceholder: 'Work',
  nameHint: 'Only a label. Batnap never signs in to your assistant.',
  nameError: {
    empty: 'Enter a name.',
    tooLong: 'Use {{maxLength}} characters or fewer.',
    duplicate: 'Another account has this name.',
  },
  makeDefault: 'Make default',
  isDefault: 'Default account',
  defaultDescription: 'The one account that works without Pro',
  delete: {
    action: 'Delete account',
    title: 'Delete “{{name}}”?',
    description:
      'Its windows, weekly limit, usage history and alerts are removed for good. Your queue and focus history stay.',
    confirm: 'Delete',
    lastAccount: 'Your only account can’t be deleted.',
  },
  switcher: {
    title: 'Switch account',
    open: 'Switch account, {{name}} selected',
    manage: 'Manage accounts',
    locked: 'Needs Pro · its data is kept',
    availability: {
      available: 'Ready now',
      running: 'Window running',
      windowExhausted: 'Limit reached',
      weekExhausted: 'Weekly limit reached',
    },
    windowPct: 'Window {{pct}} used',
    weeklyPct: 'Week {{pct}} used',
    unknownWeek: 'No weekly percent yet',
  },
} as const;
