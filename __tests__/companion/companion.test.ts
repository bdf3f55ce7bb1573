import { panelModelSchema } from '../../src/companion/panel/panelSchema';
import { launchMac } from '../../test/macFixture';
import {
  CLAUDE_FILE,
  createTemporaryDirectory,
} from '../../test/scannerFixture';
import { parseTime } from '../../test/time';
import { buildAssistantRow } from '../../test/transcriptRows';

describe('the panel', () => {
  test('shows an estimated window without a percent from a transcript alone', async () => {
    const mac = await launchMac();

    await mac.sendMessage('12:07');

    expect(mac.getHero()).toMatchObject({
      caption: 'Resets around 5:00\u00a0PM',
      countdownEnd: parseTime('17:00'),
    });
    expect(mac.getRow('This window')).toMatchObject({
      value: '–',
      caption: expect.stringContaining(
        'Estimated from your first message, just now',
      ),
    });
  });

  test('shows the window and the week from the status line, with their age', async () => {
    const mac = await launchMac();
    await mac.sendMessage('12:00', { pct: 85, weekPct: 31 });

    await mac.setTime('12:10');

    expect(mac.getRow('This window')).toMatchObject({
      value: '85% used',
      tone: 'warning',
      caption: 'From the status line, 10 min ago',
    });
    expect(mac.getRow('This week')).toMatchObject({
      value: '31% used',
      fraction: 0.31,
    });
  });

  test('predicts from two readings', async () => {
    const mac = await launchMac();

    await mac.sendMessage('12:00', { pct: 20 });
    await mac.sendMessage('13:00', { pct: 60 });

    expect(mac.getRow('Burn rate')).toMatchObject({
      value: '40% an hour',
      caption: 'Runs out around 2:00\u00a0PM',
    });
  });

  test('prices the window and the week', async () => {
    const mac = await launchMac({ time: '05:00' });

    await mac.sendMessage('05:00', { output: 1_000_000 });
    await mac.sendMessage('12:00', { output: 1_000_000 });

    const getCost = label => Number(mac.getRow(label).value.slice(1));
    expect(getCost('Cost this window')).toBeGreaterThan(0);
    expect(getCost('Cost this week')).toBe(2 * getCost('Cost this window'));
  });

  test('leads with the week when its limit is reached', async () => {
    const mac = await launchMac();

    await mac.sendMessage('12:00', { pct: 20, weekPct: 100 });

    expect(mac.getHero().caption).toBe(
      'Weekly limit reached until Mon 9:00\u00a0AM',
    );
  });

  test('says so when the directory is gone', async () => {
    const mac = await launchMac();

    await mac.removeDirectoryFromDisk();

    expect(mac.getRows()).toMatchObject([
      {
        tone: 'danger',
        label: expect.stringContaining('can’t read this folder'),
      },
    ]);
  });

  test('matches the schema that Swift decodes', async () => {
    const mac = await launchMac();
    await mac.sendMessage('12:00', { pct: 20, weekPct: 31 });
    await mac.share();
    const usagePanel = mac.getState().panel;
    await mac.runCommand('toggleSettings');

    for (const panel of [usagePanel, mac.getState().panel]) {
      expect(panelModelSchema.parse(panel)).toEqual(panel);
    }
  });
});

test.each([
  ['12:00', '4h', 'asleep'],
  ['15:45', '15 min', 'stirring'],
  ['16:00', '', 'awake'],
])(
  'at %s the menu bar shows %j and a bat that is %s',
  async (time, title, pose) => {
    const mac = await launchMac();
    await mac.sendMessage('12:00', { pct: 20 });

    await mac.setTime(time);

    expect(mac.getState().panel.menuBar).toMatchObject({
      title,
      glyphName: `bat-classic-${pose}-glyph-small`,
    });
  },
);

describe('alerts', () => {
  test('are scheduled 15 minutes before the reset and at it', async () => {
    const mac = await launchMac();

    await mac.sendMessage('12:00', { pct: 20 });

    expect(mac.getPendingAlerts().map(alert => alert.fireAt)).toEqual([
      parseTime('15:45'),
      parseTime('16:00'),
    ]);
  });

  test('follow their setting', async () => {
    const mac = await launchMac();
    await mac.sendMessage('12:00', { pct: 20 });

    await mac.runCommand('setAlert', 'headsUp', 'false');

    expect(mac.getPendingAlerts().map(alert => alert.fireAt)).toEqual([
      parseTime('16:00'),
    ]);
  });

  test('are cancelled with their directory', async () => {
    const mac = await launchMac();
    await mac.sendMessage('12:00', { pct: 20 });

    await mac.runCommand(
      'removeDirectory',
      mac.getState().panel.sections[0].id,
    );

    expect(mac.getPendingAlerts()).toEqual([]);
  });

  test('that are denied show a warning', async () => {
    const mac = await launchMac();
    mac.getServices().notifier.state.update({ promptAnswer: 'denied' });

    await mac.sendMessage('12:00', { pct: 20 });

    expect(mac.getRows()[0].label).toContain('Notifications are off');
  });
});

describe('Pro', () => {
  test('without it the panel is the paywall and no alert is set', async () => {
    const mac = await launchMac({ isPro: false });

    await mac.sendMessage('12:00', { pct: 20 });

    expect(mac.getRow('Buy for $9.99').command).toBe('buy');
    expect(mac.getPendingAlerts()).toEqual([]);
  });

  test('a purchase starts the scan', async () => {
    const mac = await launchMac({ isPro: false });
    await mac.sendMessage('12:00', { pct: 20 });

    await mac.runCommand('buy');

    expect(mac.getHero().caption).toBe('Resets at 4:00\u00a0PM');
  });

  test('a failed purchase shows its error', async () => {
    const mac = await launchMac({ isPro: false });
    mac.getServices().billing.state.update({ purchaseOutcome: 'error' });

    await mac.runCommand('buy');

    expect(mac.getRows().at(-1).label).toContain(
      'Your payment method was declined.',
    );
  });

  test('stays unlocked after a restart while offline', async () => {
    const mac = await launchMac();
    mac.getServices().network.update({ isOffline: true });

    await mac.restart();

    expect(mac.getHero().title).toBe('No window running');
  });
});

test('an append that raises no file event is read within 5 minutes', async () => {
  const mac = await launchMac();
  mac.files.append(CLAUDE_FILE, [buildAssistantRow({ time: '12:00' })]);

  await mac.setTime('12:05');

  expect(mac.getHero().countdownEnd).toBe(parseTime('17:00'));
});

test('a restart keeps the directory, the samples and the code', async () => {
  const mac = await launchMac();
  await mac.sendMessage('12:00', { pct: 20 });
  await mac.sendMessage('13:00', { pct: 60 });
  const code = await mac.share();

  await mac.restart();

  expect(mac.getRow('Burn rate').value).toBe('40% an hour');
  expect(await mac.share()).toBe(code);
});

test('a failed write is shown, and retried within a minute', async () => {
  const mac = await launchMac();
  const { faults } = mac.getServices().keyValueStore;
  faults.isWriteFailing = true;
  await mac.sendMessage('12:00', { pct: 20 });
  expect(mac.getRows()[0].label).toContain('Couldn’t save');

  faults.isWriteFailing = false;
  await mac.setTime('12:01');

  expect(mac.getRows()[0].label).toBe('This window');
});

test('a directory inside another is refused', async () => {
  const mac = await launchMac();

  await mac.addDirectory(mac.files.getPath('projects'));

  expect(mac.getRows()[0].label).toContain('Batnap already reads');
});

test('each directory has its own section', async () => {
  const mac = await launchMac();
  await mac.sendMessage('12:00', { pct: 20 });

  await mac.addDirectory(createTemporaryDirectory());

  expect(
    mac.getState().panel.sections.map(section => section.hero.title),
  ).toEqual(['4h', 'No window running']);
});

test('the copied status-line setting keeps the existing command', async () => {
  const mac = await launchMac();
  await mac.runCommand('setExistingCommand', '', 'npx my-status');

  await mac.runCommand('copyStatusLine', mac.getState().panel.sections[0].id);

  expect(mac.getState().copiedText).toContain(
    `record-rate-limits.pl' '${mac.files.directory}' 'npx my-status'`,
  );
});
