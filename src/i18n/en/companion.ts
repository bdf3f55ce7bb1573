/** The strings of the Mac app. */
export const companion = {
  settings: 'Settings',
  back: 'Done',
  quit: 'Quit Batnap',
  menuBarLabel: 'Batnap, resets in {{duration}}',
  welcome: {
    title: 'Show Batnap your transcripts',
    description:
      'Choose the folder where your assistant keeps them: .claude for Claude Code, or .codex for Codex. Batnap reads only times, model names and counts, and needs no login.',
    choose: 'Choose folder…',
  },
  paywall: {
    description:
      'Batnap for Mac detects each window from your transcripts. It is part of Pro: one purchase for your iPhone, iPad and Mac.',
  },
  card: {
    reading: 'Reading transcripts…',
    idle: 'The next one starts with your next message.',
    resetsAt: 'Resets at {{time}}',
    resetsAround: 'Resets around {{time}}',
    blockedUntil: 'Weekly limit reached until {{time}}',
    source: {
      statusLine: 'From the status line, {{age}}',
      codex: 'From Codex, {{age}}',
      limitRow: 'From a limit message, {{age}}',
      estimate: 'Estimated from your first message, {{age}}',
    },
    scaledPct: 'Scaled by cost since the last reading, {{age}}',
    addStatusLine:
      'Add the status line in Settings for exact times and percents.',
    rate: '{{rate}} an hour',
    windowCost: 'Cost this window',
    weekCost: 'Cost this week',
    costNote: 'Costs are estimates at API prices.',
    progress: 'Reading history · {{done}} of {{total}} files',
    unreadable:
      'Batnap can’t read this folder. Check that it still exists, or choose it again in Settings.',
    empty:
      'No transcripts here yet. Claude Code keeps them in .claude, and Codex in .codex.',
    skippedFiles_one:
      '1 file was skipped because it is compressed or unreadable.',
    skippedFiles_other:
      '{{count}} files were skipped because they are compressed or unreadable.',
    skippedLines_one: '1 damaged or oversized line was skipped.',
    skippedLines_other: '{{count}} damaged or oversized lines were skipped.',
  },
  directories: {
    title: 'Transcript folders',
    add: 'Add folder…',
    remove: 'Remove',
    account: 'Account',
    notShared: 'Not shared',
    prompt: 'Choose .claude or .codex. Batnap only reads it.',
    overlap:
      'That folder is inside one that Batnap already reads, or contains one. Remove that one first.',
  },
  statusLine: {
    title: 'Exact limits for {{name}}',
    description:
      'Add this entry to settings.json in that folder. It saves only your limits, and Batnap never edits the file.',
    active: 'The status line is working.',
    existingCommand: 'Your current status line command, if any',
    copy: 'Copy setting',
    copied: 'Copied',
  },
  sharing: {
    title: 'iPhone and iPad',
    toggle: 'Share with iPhone',
    description:
      'Sends times, model names, counts and this Mac’s name through your own iCloud.',
    instructions:
      'On your iPhone, open Batnap’s Settings, tap Pair a Mac and enter this code.',
    noAccounts:
      'Your accounts appear here once iCloud sync is on on your iPhone.',
    newCode: 'New code',
    newCodeDescription: 'A new code unpairs every device.',
    keychainFailed:
      'Couldn’t use the keychain for the pairing code. Unlock it and open this panel again.',
    problem: 'Not sharing with iPhone: {{reason}}',
    restart: 'Share with this iCloud account',
  },
  alerts: {
    title: 'Alerts',
    headsUp: '15 minutes before a reset',
    resetAlert: 'When the window resets',
    weeklyAlert: 'When the week resets',
    burnAlert: 'Before you run out',
    denied: 'Notifications are off. Allow them for Batnap in System Settings.',
  },
  general: {
    title: 'General',
    launchAtLogin: 'Open at login',
  },
  commandFailed: 'That didn’t work. Try again.',
} as const;
