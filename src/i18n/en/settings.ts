export const settings = {
  alerts: {
    title: 'Alerts',
    headsUp: '15-minute heads-up',
    resetAlert: 'Reset alert',
    resetAlertDescription: 'Can break through Do Not Disturb',
    weeklyAlert: 'Weekly reset alert',
    burnAlert: 'Running-out warning',
    burnAlertDescription: 'When your pace won’t last',
    sendTest: 'Send test alert',
  },
  usage: { title: 'Usage' },
  theme: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  about: {
    title: 'About',
    version: 'Version',
    privacy: 'Private by design',
    privacyDescription:
      'No login, no analytics, no servers. Your data stays on this device, or in your own iCloud if you turn on sync. Batnap never sees your conversations.',
    independence:
      'Batnap is independent. It is not affiliated with or endorsed by the maker of any AI assistant.',
  },
} as const;
