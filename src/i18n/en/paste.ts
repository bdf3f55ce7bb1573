export const paste = {
  title: 'Paste usage',
  textLabel: 'Usage text',
  placeholder: 'Paste your assistant’s usage panel or limit message',
  readClipboard: 'Read from clipboard',
  account: 'Saves to {{name}}',
  privacy: 'Batnap saves only the numbers, never the text.',
  error: {
    no_usage_found:
      "Couldn't find usage numbers — check you copied the whole panel.",
    pct_out_of_range:
      'A percent in this text is outside 0 to 100. Copy the panel again.',
    text_too_long:
      'That’s more than 100,000 characters. Copy only the usage panel.',
    clipboard_empty:
      'There’s no text to paste. Copy your usage panel, and allow pasting if asked.',
    clipboard_failed:
      'Couldn’t read the clipboard. Touch and hold the box above to paste.',
  },
  enterByHand: 'Enter the numbers by hand',
  preview: {
    title: 'Here’s what Batnap read',
    resets: 'Resets {{time}}',
    resetsAround: 'Resets around {{time}}',
    in: 'in {{duration}}',
    passed: 'already passed',
    noReset: 'No reset time in the text',
    keepsReset: 'Keeps the reset at {{time}}',
    notStarted: 'Starts with your next message',
    endsWindow: 'Ends the running window',
    model: '{{model}} this week',
  },
  old: 'This text looks old: a reset in it doesn’t fit the current time. Copy it again for fresh numbers.',
  unknownZone:
    'Batnap doesn’t know the time zone in this text, so it used your own. Check the times.',
  askReset:
    'The text doesn’t say when this window resets. Set the time to save it.',
  saveWeeklyOnly: 'Save weekly only',
  saveAnyway: 'Save anyway',
  saved: 'Usage saved',
  help: {
    title: 'Where do I find this?',
    claudeCode: {
      label: 'Claude Code',
      description: 'Type /usage and copy the panel.',
    },
    claude: {
      label: 'Claude on the web or in the app',
      description: 'Open Settings, then Usage, and copy the page.',
    },
    codex: { label: 'Codex', description: 'Type /status and copy the box.' },
    message: {
      label: 'Hit a limit?',
      description: 'The message that says when it resets works too.',
    },
  },
} as const;
