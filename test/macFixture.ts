import fs from 'node:fs';
import path from 'node:path';
import { createSimulatedMac } from '../dev/companion/createSimulatedMac';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { grantPro } from '../dev/scenarios/grantPro';
import { buildDeviceSettings } from '../dev/scenarios/rowBuilders';
import { parsePairingCode } from '../src/domain/pairing/pairingCode';
import { pairMac } from '../src/store/pairing/pairingThunks';
import { createMemoryCloud, createMemoryHost } from './createMemoryHost';
import { launchStore } from './launchStore';
import { CLAUDE_FILE, createScannerFixture } from './scannerFixture';
import { parseTime } from './time';
import {
  buildAssistantRow,
  buildStatusLineLimit,
  buildUserRow,
  CANARY,
} from './transcriptRows';

/** Starts a Mac that reads an empty directory, with its clock stopped at `time`. */
export async function launchMac({
  name = 'mac',
  cloud = createMemoryCloud(),
  time = '12:00',
  isPro = true,
} = {}) {
  const host = createMemoryHost(name, cloud);
  const files = createScannerFixture(time);
  let services = createFakeServices(host);
  services.clock.freezeAt(parseTime(time));
  if (isPro) {
    await grantPro(services);
  }
  let mac = await createSimulatedMac(services, name);
  await mac.addDirectory(files.directory);

  const getRows = () =>
    mac.state.panel.sections.flatMap(section => section.rows);

  async function setTime(nextTime) {
    services.clock.advance(parseTime(nextTime) - services.clock.getNow());
    await mac.waitUntilIdle();
  }

  async function getSettingsRows() {
    await mac.runCommand('toggleSettings');
    const rows = getRows();
    await mac.runCommand('toggleSettings');
    return rows;
  }

  return {
    host,
    files,
    setTime,
    getRows,
    getSettingsRows,
    getServices: () => services,
    getState: () => mac.state,
    getHero: () => mac.state.panel.sections.find(section => section.hero).hero,
    getRow: label => getRows().find(row => row.label === label),
    getPendingAlerts: () => services.notifier.state.get().pending,
    runCommand: (...values) => mac.runCommand(...values),
    addDirectory: directory => mac.addDirectory(directory),
    async restart() {
      services = createFakeServices(host);
      mac = await createSimulatedMac(services, name);
    },
    async removeDirectoryFromDisk() {
      fs.rmSync(files.directory, { recursive: true });
      await mac.reportFileChanges([files.directory]);
    },
    /** Appends a response at `messageTime`. With `pct`, the status line also reports the limits. */
    async sendMessage(
      messageTime,
      { pct, resetTime = '16:00', weekPct, output = 40_000 } = {},
    ) {
      await setTime(messageTime);
      const rows = [
        buildUserRow(CANARY, { cwd: path.join(files.directory, CANARY) }),
        buildAssistantRow({ id: messageTime, time: messageTime, output }),
      ];
      files.append(CLAUDE_FILE, rows, messageTime);
      if (pct !== undefined) {
        files.writeStatusLine(messageTime, {
          five_hour: buildStatusLineLimit(pct, resetTime),
          seven_day:
            weekPct && buildStatusLineLimit(weekPct, '2027-01-18 09:00'),
        });
      }
      await mac.reportFileChanges([files.directory]);
    },
    /** Turns sharing on and returns the code. */
    async share() {
      await mac.runCommand('setSharing', '', 'true');
      const rows = await getSettingsRows();
      return parsePairingCode(rows.find(row => row.kind === 'code').value).code;
    },
  };
}

/** Starts a Pro phone with sync on. */
export async function launchPhone(
  cloud,
  { name = 'phone', time = '12:00', rows = {} } = {},
) {
  const phone = await launchStore(
    async (_now, services) => {
      await grantPro(services);
      return {
        deviceSettings: [buildDeviceSettings({ syncOn: true })],
        ...rows,
      };
    },
    { time, host: createMemoryHost(name, cloud) },
  );
  return {
    ...phone,
    getLiveRows: tableName =>
      Object.values(phone.store.getState().tables[tableName]).filter(
        row => row.deletedAt === null,
      ),
  };
}

export async function launchPairedDevices() {
  const cloud = createMemoryCloud();
  const phone = await launchPhone(cloud);
  const mac = await launchMac({ cloud });
  const code = await mac.share();
  await phone.dispatch(pairMac(code));
  return { cloud, phone, mac, code };
}
