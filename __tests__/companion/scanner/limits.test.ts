import { HOUR_MS } from '../../../src/domain/time/durations';
import {
  CLAUDE_FILE,
  CODEX_FILE,
  createScannerFixture,
  scanFiles,
} from '../../../test/scannerFixture';
import { parseTime } from '../../../test/time';
import {
  buildAssistantRow,
  buildCodexLimit,
  buildErrorRow,
  buildRejectedRow,
  buildStatusLineLimit,
  buildTokenCountRow,
  toUnixTime,
} from '../../../test/transcriptRows';

const MONDAY = '2027-01-18 09:00';

const buildResponses = times =>
  times.map(time => buildAssistantRow({ id: time, time }));

const scanRows = (rows, now) => scanFiles({ [CLAUDE_FILE]: rows }, now);

function scanWithStatusLine(rows, time, pct, resetTime = '14:00') {
  const fixture = createScannerFixture();
  fixture.write(CLAUDE_FILE, rows);
  fixture.writeStatusLine(time, {
    five_hour: buildStatusLineLimit(pct, resetTime),
  });
  return fixture.scan();
}

describe('the status line', () => {
  test('gives the window and the week', async () => {
    const fixture = createScannerFixture();
    fixture.writeStatusLine('11:30', {
      five_hour: buildStatusLineLimit(42.5, '14:00'),
      seven_day: buildStatusLineLimit(18, MONDAY),
    });

    expect(await fixture.scan()).toMatchObject({
      usageWindow: {
        start: parseTime('09:00'),
        end: parseTime('14:00'),
        source: 'statusLine',
        pct: 42.5,
        pctReadAt: parseTime('11:30'),
      },
      weeklyLimit: { resetsAt: parseTime(MONDAY), reported: { pct: 18 } },
    });
  });

  test('leaves the window to the estimate when it has only the week', async () => {
    const fixture = createScannerFixture();
    fixture.write(CLAUDE_FILE, buildResponses(['10:07']));
    fixture.writeStatusLine('11:30', {
      seven_day: buildStatusLineLimit(18, MONDAY),
    });

    expect((await fixture.scan()).usageWindow.source).toBe('estimate');
  });

  test.each([
    ['a lower percent', buildStatusLineLimit(30, '14:00:03')],
    ['the same percent', buildStatusLineLimit(50, '13:59:58')],
    ['an earlier window', buildStatusLineLimit(90, '08:00')],
  ])('ignores an idle terminal that repeats %s', async (_name, limit) => {
    const fixture = createScannerFixture();
    fixture.writeStatusLine('11:00', {
      five_hour: buildStatusLineLimit(50, '14:00'),
    });
    const { usageWindow } = await fixture.scan();
    fixture.writeStatusLine('11:30', { five_hour: limit });

    expect((await fixture.scan()).usageWindow).toEqual(usageWindow);
  });

  test('keeps the reset but not an epoch in the percent field', async () => {
    const report = await scanWithStatusLine([], '11:30', toUnixTime('14:00'));

    expect(report.usageWindow).toMatchObject({
      end: parseTime('14:00'),
      pct: null,
    });
  });
});

describe('Codex limits', () => {
  const scanLimits = rateLimits =>
    scanFiles({
      [CODEX_FILE]: [
        buildTokenCountRow('11:00', { total: [10, 0, 1], rateLimits }),
      ],
    });

  test('are told apart by their length, not their position', async () => {
    const report = await scanLimits({
      primary: buildCodexLimit(10_080, 18, MONDAY),
      secondary: buildCodexLimit(300, 42, '14:23'),
    });

    expect(report).toMatchObject({
      usageWindow: { end: parseTime('14:23'), source: 'codex', pct: 42 },
      weeklyLimit: { resetsAt: parseTime(MONDAY), reported: { pct: 18 } },
    });
  });

  test('can give their reset in milliseconds', async () => {
    const report = await scanLimits({
      primary: { window_minutes: 300, resets_at: parseTime('14:23') },
    });

    expect(report.usageWindow.end).toBe(parseTime('14:23'));
  });

  test('are capped at 100%', async () => {
    const report = await scanLimits({
      primary: buildCodexLimit(300, 104, '14:23'),
    });

    expect(report.usageWindow.pct).toBe(100);
  });

  test('give no window on a plan with only a week', async () => {
    const report = await scanLimits({
      primary: buildCodexLimit(10_080, 18, MONDAY),
      secondary: null,
    });

    expect(report.usageWindow).toBeNull();
  });

  test('of a single model are ignored', async () => {
    const report = await scanLimits({
      limit_id: 'codex_spark',
      primary: buildCodexLimit(300, 42, '14:23'),
    });

    expect(report.usageWindow.source).toBe('estimate');
  });
});

describe('limit rows', () => {
  test.each([
    ['quota limits', buildRejectedRow('11:00', '13:20')],
    [
      'a message in the local zone',
      buildErrorRow('11:00', '5-hour limit reached ∙ resets 1:20pm'),
    ],
    [
      'a message with a zone',
      buildErrorRow(
        '11:00',
        "You've hit your session limit · resets 7:20pm (Europe/Stockholm)",
      ),
    ],
    [
      'a message with an epoch',
      buildErrorRow(
        '11:00',
        `Claude AI usage limit reached|${toUnixTime('13:20')}`,
      ),
    ],
  ])('give an exhausted window from %s', async (_name, row) => {
    const report = await scanRows([...buildResponses(['10:07']), row]);

    expect(report.usageWindow).toMatchObject({
      end: parseTime('13:20'),
      source: 'limitRow',
      pct: 100,
    });
  });

  test('give an exhausted week', async () => {
    const row = buildRejectedRow('11:00', MONDAY, 'seven_day');

    expect(await scanRows([row])).toMatchObject({
      usageWindow: null,
      weeklyLimit: { resetsAt: parseTime(MONDAY), reported: { pct: 100 } },
    });
  });

  test.each([
    ['a 429', buildErrorRow('11:00', 'API Error: 429 Too many requests')],
    ['a reset out of reach', buildRejectedRow('06:00', '13:20')],
    [
      "yesterday's message",
      buildErrorRow('2027-01-12 11:00', '5-hour limit reached ∙ resets 1pm'),
    ],
    [
      'a reply that quotes a message',
      buildAssistantRow({ text: '5-hour limit reached ∙ resets 1pm' }),
    ],
  ])('do not include %s', async (_name, row) => {
    const report = await scanRows([...buildResponses(['10:07']), row]);

    expect(report.usageWindow.source).toBe('estimate');
  });

  test('yield their reset to the status line but still raise its percent', async () => {
    const rows = [buildRejectedRow('11:45', '14:10')];

    const report = await scanWithStatusLine(rows, '11:30', 96);

    expect(report.usageWindow).toMatchObject({
      end: parseTime('14:00'),
      source: 'statusLine',
      pct: 100,
    });
  });
});

describe('the estimate', () => {
  test('floors the first response to 10 minutes and has no percent', async () => {
    const report = await scanRows(buildResponses(['10:47', '11:30']));

    expect(report.usageWindow).toMatchObject({
      start: parseTime('10:40'),
      end: parseTime('15:40'),
      source: 'estimate',
      pct: null,
    });
  });

  test("starts at the first response after the previous window's end", async () => {
    const times = ['00:15', '05:09', '05:25', '10:19', '10:33'];

    const report = await scanRows(buildResponses(times));

    expect(report.usageWindow.start).toBe(parseTime('10:30'));
  });

  test('continues from a reported reset that has passed', async () => {
    const rows = buildResponses(['08:15', '09:25']);

    const report = await scanWithStatusLine(rows, '08:16', 80, '09:00');

    expect(report.usageWindow.start).toBe(parseTime('09:20'));
  });

  test('ignores responses after the present', async () => {
    const report = await scanRows(buildResponses(['12:05']));

    expect(report.usageWindow).toBeNull();
  });

  test('ends with the clock, without a scan', async () => {
    const fixture = createScannerFixture();
    fixture.write(CLAUDE_FILE, buildResponses(['10:07']));
    await fixture.scan();

    fixture.clock.advance(3 * HOUR_MS);

    expect((await fixture.getScanner()).getReport({}).usageWindow).toBeNull();
  });
});

describe('the percent', () => {
  /** Opus 5.6 output costs $20 per million tokens. */
  const buildSpending = (time, dollars, fields) =>
    buildAssistantRow({ id: time, time, output: dollars * 50_000, ...fields });

  test('scales 40% at $8.00 to about 55% at $11.00', async () => {
    const rows = [buildSpending('10:00', 8), buildSpending('11:30', 3)];

    const report = await scanWithStatusLine(rows, '11:00', 40);

    expect(report.usageWindow).toMatchObject({
      pct: 55,
      isPctEstimated: true,
      pctReadAt: parseTime('11:30'),
      cost: 11,
    });
  });

  test('is estimated as 99 at most', async () => {
    const rows = [buildSpending('10:00', 8), buildSpending('11:30', 80)];

    const report = await scanWithStatusLine(rows, '11:00', 40);

    expect(report.usageWindow.pct).toBe(99);
  });

  test.each([
    ['nothing was spent since', [buildSpending('10:00', 8)]],
    ['nothing was spent before', [buildSpending('11:30', 3)]],
    [
      'the model has no price',
      ['10:00', '11:30'].map(time => buildSpending(time, 8, { model: 'new' })),
    ],
  ])('stays as reported when %s', async (_name, rows) => {
    const report = await scanWithStatusLine(rows, '11:00', 40);

    expect(report.usageWindow).toMatchObject({
      pct: 40,
      isPctEstimated: false,
    });
  });
});
