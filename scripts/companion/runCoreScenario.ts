import type { NativeHost } from '../../src/companion/native/NativeHost';
import type { startOnNativeHost } from '../../src/companion/native/startOnNativeHost';
import { encodeChange } from '../../src/domain/sync/changeCodec';
import { HOUR_MS, SECOND_MS } from '../../src/domain/time/durations';
import { STATUS_LINE_FILE_NAME } from '../../src/domain/transcripts/statusLineRows';

const NOW = Date.parse('2027-01-13T12:00:00-05:00');
const GRANT = { path: '/Users/sample/.claude', bookmark: 'bookmark' };

const ROWS_BY_PATH: Record<string, unknown> = {
  [`${GRANT.path}/projects/app/session.jsonl`]: {
    type: 'assistant',
    timestamp: new Date(NOW - HOUR_MS).toISOString(),
    requestId: 'request',
    message: {
      id: 'message',
      model: 'claude-opus-4-6',
      usage: { input_tokens: 1000, output_tokens: 50_000 },
    },
  },
  [`${GRANT.path}/${STATUS_LINE_FILE_NAME}`]: {
    rate_limits: {
      five_hour: {
        used_percentage: 42,
        resets_at: (NOW + 3 * HOUR_MS) / SECOND_MS,
      },
    },
  },
};

const ACCOUNT_PAYLOAD = encodeChange({
  table: 'accounts',
  row: {
    id: 'account-1',
    updatedAt: 0,
    deletedAt: null,
    name: 'Personal',
    createdAt: 0,
    isDefault: true,
  },
});

/** What Swift answers to each request. One that is not listed gets null. */
const REPLIES: Record<string, unknown> = {
  'billing.isOwned': true,
  'cloud.createZone': { value: true },
  'cloud.fetchChanges': {
    value: {
      records: [{ name: 'account', payload: ACCOUNT_PAYLOAD }],
      changeToken: 'token',
      moreComing: false,
    },
  },
  'cloud.getAccountStatus': { value: 1 },
  'cloud.getUserId': { value: 'user' },
  'cloud.saveRecords': { value: true },
  'directories.choose': GRANT,
  'directories.open': GRANT,
  'notifier.getAuthorizationStatus': 2,
  'notifier.getPendingIds': [],
  'system.isLoginItemEnabled': false,
};

export type CoreResult = {
  panels: string[];
  logs: string[];
  /** The arguments of the last request with each method. */
  lastRequests: Record<string, unknown[]>;
};

/** Starts the core on a stand-in for Swift, adds a directory and turns sharing on. It stops `Date.now`. */
export async function runCoreScenario(
  start: typeof startOnNativeHost,
  waitForMicrotasks: () => Promise<unknown>,
): Promise<CoreResult> {
  Date.now = () => NOW;
  const result: CoreResult = { panels: [], logs: [], lastRequests: {} };
  const tasks: (() => void)[] = [];
  let idCount = 0;
  const host: NativeHost = {
    appVersion: '1',
    macName: 'Büro-Mac 🦇',
    recorderPath:
      '/Applications/Batnap.app/Contents/Resources/record-rate-limits.pl',
    createId: () => `id-${++idCount}`,
    getTimeZone: () => 'America/New_York',
    getHourPattern: () => 'h a',
    startTimer: (delayMs, onTimeout) =>
      delayMs === 0 ? tasks.push(onTimeout) : 0,
    cancelTimer: () => {},
    writeLog: message => result.logs.push(message),
    showPanel: panelJson => result.panels.push(panelJson),
    sendRequest(method, requestArguments, onReply) {
      result.lastRequests[method] = requestArguments;
      tasks.push(() => onReply(null, REPLIES[method] ?? null));
    },
    listFiles: () =>
      Object.keys(ROWS_BY_PATH).map((path, fileId) => ({
        path,
        fileId,
        size: 1,
        modifiedAt: NOW,
      })),
    readMarkedLines: ({ path }) => ({
      lines: [JSON.stringify(ROWS_BY_PATH[path])],
      nextOffset: 1,
      isEndOfFile: true,
      unterminatedLine: null,
      oversizedLineCount: 0,
      startChecksum: 0,
      endChecksum: 0,
    }),
  };

  async function runTasks(): Promise<void> {
    do {
      tasks.splice(0).forEach(task => task());
      await waitForMicrotasks();
    } while (tasks.length > 0);
  }

  const sendEvent = start(host);
  await runTasks();
  for (const command of [
    ['addDirectory'],
    ['setSharing', '', 'true'],
    ['toggleSettings'],
  ]) {
    sendEvent('command', command);
    await runTasks();
  }
  return result;
}
