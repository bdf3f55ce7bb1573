export const pairing = {
  title: 'Mac companion',
  footnote:
    'Batnap for Mac reads your Claude Code and Codex transcripts and sends only times, model names and counts. It needs no login.',
  pair: 'Pair a Mac',
  pairAnother: 'Pair another Mac',
  enterNewCode: 'Enter the new code',
  status: {
    notPaired: 'Not paired',
    notPairedWrongCode: 'Wrong code. Tap to try again.',
    paired: 'Paired · last heard {{age}}',
    silent: 'Silent for over a day · last heard {{age}}',
    neverHeard: 'Not heard from yet',
    silentAdvice: 'Check that Batnap is open on it, with Share with iPhone on.',
    wrongCode:
      'Wrong code. This Mac has a new one, so its readings are ignored.',
    syncOff: 'Paused while iCloud sync is off',
    withoutPro: 'Paused until you restore Pro',
  },
  steps: {
    label: 'Step {{number}}: {{title}}',
    doneLabel: 'Step {{number}}, done: {{title}}',
    sync: {
      title: 'Turn on iCloud sync',
      description: 'Readings travel through your own iCloud.',
      done: 'iCloud sync is on',
    },
    mac: {
      title: 'Get the code from your Mac',
      description:
        'Open Batnap in the menu bar, go to Settings and turn on Share with iPhone.',
    },
    code: { title: 'Enter the code' },
  },
  codeLabel: 'Pairing code',
  codePlaceholder: 'XXXX-XXXX',
  confirm: 'Pair',
  searching: 'Looking for your Mac…',
  done: 'Paired with {{name}}',
  error: {
    wrong_length: 'The code has {{length}} letters and digits.',
    invalid_character: 'The code has only the letters A to Z and digits.',
    wrong_code:
      'Wrong code. Compare it with the one on your Mac and try again.',
    no_mac:
      'No Mac found. Check that Share with iPhone is on, and that both devices use the same Apple Account.',
    keychain: 'Couldn’t save the pairing. Try again.',
    sync: '{{reason}}, so Batnap couldn’t look for your Mac. See iCloud in Settings.',
  },
  unpair: {
    action: 'Unpair',
    confirm: 'Unpair this Mac',
    title: 'Unpair {{name}}?',
    description: 'This device stops taking its readings. Your history stays.',
    done: 'Unpaired',
    failed: 'Couldn’t unpair. Try again.',
  },
} as const;
