import path from 'node:path';
import { buildAccount } from '../../dev/scenarios/rowBuilders';
import { getMacStatus } from '../../src/domain/pairing/pairedMacs';
import { HOUR_MS } from '../../src/domain/time/durations';
import { pairMac, unpairMac } from '../../src/store/pairing/pairingThunks';
import { syncRequested } from '../../src/store/sync/syncSlice';
import { createMemoryCloud } from '../../test/createMemoryHost';
import { restartStore } from '../../test/launchStore';
import {
  launchMac,
  launchPairedDevices,
  launchPhone,
} from '../../test/macFixture';
import { parseTime } from '../../test/time';
import { CANARY } from '../../test/transcriptRows';

const getDatabase = mac => mac.getServices().syncStore.database;
const getPairing = phone => phone.store.getState().pairing;

function getStatus(phone) {
  const { tables, pairing } = phone.store.getState();
  return getMacStatus(
    tables.desktopReports,
    pairing.macs[0],
    phone.services.clock.getNow(),
  );
}

describe('the Mac', () => {
  test('makes no iCloud call before the user turns sharing on', async () => {
    const mac = await launchMac();

    await mac.sendMessage('12:00', { pct: 20 });
    await mac.runCommand('refresh');

    expect(getDatabase(mac).calls).toEqual([]);
  });

  test('stops sending when Pro ends', async () => {
    const { mac } = await launchPairedDevices();
    mac.getServices().billing.setOwned(false);
    await mac.setTime('12:01');
    const pushCount = getDatabase(mac).pushedKeys.length;

    await mac.sendMessage('14:00', { pct: 20 });

    expect(getDatabase(mac).pushedKeys).toHaveLength(pushCount);
  });

  test('pushes only its two reports', async () => {
    const { mac } = await launchPairedDevices();

    await mac.sendMessage('12:00', { pct: 20, weekPct: 31 });

    expect([...new Set(getDatabase(mac).pushedKeys)].sort()).toEqual([
      expect.stringMatching(/^desktopReports\/.*\/current$/),
      expect.stringMatching(/^desktopReports\/.*\/history$/),
    ]);
  });

  test('sends a changed percent at most every 2 minutes', async () => {
    const { mac, phone } = await launchPairedDevices();
    await mac.sendMessage('12:00', { pct: 20 });

    await mac.sendMessage('12:01', { pct: 22 });
    expect(phone.getLiveRows('usageWindows')).toMatchObject([
      { sessionPct: 20 },
    ]);

    await mac.setTime('12:02');
    expect(phone.getLiveRows('usageWindows')).toMatchObject([
      { sessionPct: 22 },
    ]);
  });

  test('puts no conversation text and no path in a sync change or a log', async () => {
    const { mac } = await launchPairedDevices();
    await mac.sendMessage('12:00', { pct: 20, weekPct: 31 });
    mac.getServices().keyValueStore.setItem = async () => {
      throw new Error(`Cannot write ${mac.files.directory}/${CANARY}`);
    };
    await mac.sendMessage('12:30', { pct: 40, weekPct: 32 });

    const payloadText = getDatabase(mac).getPayloads().join();
    const logText = mac.host.errors
      .map(({ message, error }) => `${message} ${error}`)
      .join();

    expect(payloadText).toContain('claude-opus');
    expect(logText).toContain('Saving the storage failed');
    for (const secret of [
      CANARY,
      path.basename(mac.files.directory),
      'session-1',
    ]) {
      expect(payloadText + logText).not.toContain(secret);
    }
  });

  test('moves the totals to the account that the user picks', async () => {
    const cloud = createMemoryCloud();
    const accounts = [
      buildAccount(),
      buildAccount({ id: 'work', name: 'Work', isDefault: false }),
    ];
    const phone = await launchPhone(cloud, { rows: { accounts } });
    const mac = await launchMac({ cloud });
    await mac.sendMessage('12:00', { pct: 20 });
    await phone.dispatch(pairMac(await mac.share()));
    const picker = (await mac.getSettingsRows()).find(
      row => row.kind === 'picker',
    );

    await mac.runCommand('setAccount', picker.target, 'work');

    expect(phone.getLiveRows('modelUsage')).toMatchObject([
      { accountId: 'work' },
    ]);
  });
});

describe('the phone', () => {
  test('gets the window, the week, the totals and alerts from a paired Mac', async () => {
    const { mac, phone } = await launchPairedDevices();

    await mac.sendMessage('12:00', { pct: 20, weekPct: 31 });

    expect(phone.getLiveRows('usageWindows')).toMatchObject([
      { end: parseTime('16:00'), source: 'desktop', sessionPct: 20 },
    ]);
    expect(phone.getLiveRows('weeklyLimits')).toMatchObject([
      { pct: 31, source: 'desktop' },
    ]);
    expect(phone.getLiveRows('modelUsage')).toMatchObject([
      { tokens: { output: 40_000 } },
    ]);
    expect(phone.getPendingAlerts().map(alert => alert.fireAt)).toContain(
      parseTime('16:00'),
    );
  });

  test('takes nothing from a Mac that is not paired', async () => {
    const { cloud, phone } = await launchPairedDevices();
    const otherMac = await launchMac({ cloud, name: 'other' });
    await otherMac.share();

    await otherMac.sendMessage('12:00', { pct: 20 });

    expect(phone.getLiveRows('desktopReports')).toHaveLength(4);
    expect(phone.getLiveRows('usageWindows')).toEqual([]);
  });

  test('takes nothing after Unpair, which empties the keychain', async () => {
    const { mac, phone } = await launchPairedDevices();

    await phone.dispatch(unpairMac(getPairing(phone).macs[0].macId));
    await mac.sendMessage('12:00', { pct: 20 });

    expect(phone.getLiveRows('usageWindows')).toEqual([]);
    expect(await phone.services.keychain.getSecret('pairingSecret')).toBeNull();
  });

  test('stays paired after a restart', async () => {
    const { phone } = await launchPairedDevices();

    expect(getStatus(await restartStore(phone.host)).state).toBe('paired');
  });

  test('keeps the totals of two Macs side by side, in one window', async () => {
    const { cloud, mac, phone } = await launchPairedDevices();
    const otherMac = await launchMac({ cloud, name: 'other' });
    await phone.dispatch(pairMac(await otherMac.share()));

    await mac.sendMessage('12:00', { pct: 20, output: 100 });
    await otherMac.sendMessage('12:10', { pct: 25, output: 200 });

    expect(
      phone.getLiveRows('modelUsage').map(row => row.tokens.output),
    ).toEqual([100, 200]);
    expect(phone.getLiveRows('usageWindows')).toMatchObject([
      { sessionPct: 25 },
    ]);
  });

  test('and an iPad that both apply a report have one window and the same samples', async () => {
    const { cloud, mac, phone, code } = await launchPairedDevices();
    const ipad = await launchPhone(cloud, { name: 'ipad' });
    await ipad.dispatch(pairMac(code));

    await mac.sendMessage('12:00', { pct: 20 });
    await mac.sendMessage('12:30', { pct: 30 });

    for (const device of [phone, ipad]) {
      expect(
        Object.keys(device.store.getState().tables.usageWindows),
      ).toHaveLength(1);
      expect(
        device.getLiveRows('burnSamples').map(sample => sample.pct),
      ).toEqual([20, 30]);
    }
  });

  test('catches up on the windows and samples that it missed offline', async () => {
    const { mac, phone } = await launchPairedDevices();
    phone.services.network.update({ isOffline: true });
    await mac.sendMessage('12:00', { pct: 20 });
    await mac.sendMessage('13:00', { pct: 50 });
    await mac.sendMessage('16:30', { pct: 5, resetTime: '21:30' });

    phone.services.network.update({ isOffline: false });
    await phone.advanceClock(5 * HOUR_MS);

    expect(
      phone.getLiveRows('usageWindows').map(row => row.sessionPct),
    ).toEqual([50, 5]);
    expect(phone.getLiveRows('burnSamples')).toHaveLength(3);
  });
});

describe('the pairing status', () => {
  test('is silent only after more than a day', async () => {
    const { phone } = await launchPairedDevices();

    await phone.advanceClock(24 * HOUR_MS);
    expect(getStatus(phone).state).toBe('paired');

    await phone.advanceClock(1);
    expect(getStatus(phone).state).toBe('silent');
  });

  test('hears from an idle Mac each hour', async () => {
    const { mac, phone } = await launchPairedDevices();

    await mac.setTime('13:00');

    expect(getStatus(phone).lastHeardAt).toBe(parseTime('13:00'));
  });

  test('is wrong code after the Mac replaces its code, until the new one is entered', async () => {
    const { mac, phone } = await launchPairedDevices();

    await mac.runCommand('replaceCode');
    expect(getStatus(phone).state).toBe('wrong_code');

    await phone.dispatch(pairMac(await mac.share()));
    expect(getStatus(phone).state).toBe('paired');
  });
});

describe('a failed attempt', () => {
  test('says that no Mac is sharing', async () => {
    const phone = await launchPhone(createMemoryCloud());

    await phone.dispatch(pairMac('00000000'));

    expect(getPairing(phone)).toMatchObject({
      isPairing: false,
      error: { kind: 'no_mac' },
    });
  });

  test('says that the code is wrong', async () => {
    const { phone } = await launchPairedDevices();

    await phone.dispatch(pairMac('00000000'));

    expect(getPairing(phone).error).toEqual({ kind: 'wrong_code' });
  });

  test('names the sync problem', async () => {
    const phone = await launchPhone(createMemoryCloud());
    phone.services.network.update({ isOffline: true });
    await phone.dispatch(syncRequested());

    await phone.dispatch(pairMac('00000000'));

    expect(getPairing(phone).error).toEqual({
      kind: 'sync',
      problem: 'offline',
    });
  });
});
