import {
  CODEX_FILE,
  createScannerFixture,
  scanFiles,
  sumOutputTokens,
} from '../../../test/scannerFixture';
import {
  buildSessionMetaRow,
  buildTokenCountRow,
  buildTurnContextRow,
} from '../../../test/transcriptRows';

const OTHER_FILE = 'sessions/2027/01/13/rollout-2.jsonl';
const FIRST_TURN = { total: [1000, 600, 50] };
const SECOND_TURN = { total: [3000, 2100, 80], last: [2000, 1500, 30] };
const FORK_TURN = { total: [3500, 2100, 87], last: [500, 0, 7] };

const PARENT_ROWS = [
  buildSessionMetaRow('10:00', 'parent'),
  buildTurnContextRow('gpt-5.5'),
  buildTokenCountRow('10:01', FIRST_TURN),
  buildTokenCountRow('10:02', SECOND_TURN),
];

function buildForkRows(replayTime) {
  return [
    buildSessionMetaRow('11:00', 'fork', 'parent'),
    buildSessionMetaRow(replayTime, 'parent'),
    buildTurnContextRow('gpt-5.5'),
    buildTokenCountRow(replayTime, FIRST_TURN),
    buildTokenCountRow(replayTime, SECOND_TURN),
    buildTokenCountRow('11:05', FORK_TURN),
  ];
}

test('separates cached input from input', async () => {
  const report = await scanFiles({ [CODEX_FILE]: PARENT_ROWS });

  expect(report.weeklyTotals).toMatchObject([
    {
      model: 'gpt-5.5',
      responseCount: 2,
      tokens: { input: 900, cacheRead: 2100, output: 80 },
    },
  ]);
});

test('takes the model from the last turn context, also after a restart', async () => {
  const fixture = createScannerFixture();
  fixture.write(CODEX_FILE, [
    ...PARENT_ROWS,
    buildTurnContextRow('gpt-6.2-sol'),
  ]);
  await fixture.scan();
  fixture.restart();
  fixture.append(CODEX_FILE, [buildTokenCountRow('10:03', FORK_TURN)]);

  expect((await fixture.scan()).weeklyTotals).toMatchObject([
    { model: 'gpt-5.5', tokens: { output: 80 } },
    { model: 'gpt-6.2-sol', tokens: { output: 7 } },
  ]);
});

test('ignores an unchanged total', async () => {
  const report = await scanFiles({
    [CODEX_FILE]: [...PARENT_ROWS, buildTokenCountRow('10:03', SECOND_TURN)],
  });

  expect(sumOutputTokens(report)).toBe(80);
});

test('uses the advance of the total when the last usage is absent', async () => {
  const report = await scanFiles({
    [CODEX_FILE]: [
      ...PARENT_ROWS,
      buildTokenCountRow('10:03', { ...FORK_TURN, last: null }),
    ],
  });

  expect(sumOutputTokens(report)).toBe(87);
});

test('keeps counting after the total restarts', async () => {
  const report = await scanFiles({
    [CODEX_FILE]: [
      ...PARENT_ROWS,
      buildTokenCountRow('10:03', { total: [100, 0, 4] }),
      buildTokenCountRow('10:04', { total: [300, 0, 6], last: [200, 0, 2] }),
    ],
  });

  expect(sumOutputTokens(report)).toBe(86);
});

test.each([
  ['their old times', '10:02'],
  ['the time of the fork', '11:00'],
  ['times after the fork', '11:00:20'],
])('skips rows that a fork replays with %s', async (_name, replayTime) => {
  const report = await scanFiles({
    [CODEX_FILE]: PARENT_ROWS,
    [OTHER_FILE]: buildForkRows(replayTime),
  });

  expect(sumOutputTokens(report)).toBe(87);
});

test('skips the replay of a parent whose file is gone', async () => {
  const report = await scanFiles({ [OTHER_FILE]: buildForkRows('11:00') });

  expect(sumOutputTokens(report)).toBe(7);
});

test('counts equal totals of unrelated sessions separately', async () => {
  const report = await scanFiles({
    [CODEX_FILE]: PARENT_ROWS,
    [OTHER_FILE]: [
      buildSessionMetaRow('10:00', 'other'),
      ...PARENT_ROWS.slice(1),
    ],
  });

  expect(sumOutputTokens(report)).toBe(160);
});

test('counts a session once after it is archived', async () => {
  const fixture = createScannerFixture();
  fixture.write(CODEX_FILE, PARENT_ROWS);
  await fixture.scan();
  fixture.remove(CODEX_FILE);
  fixture.write('archived_sessions/rollout-1.jsonl', PARENT_ROWS);

  expect(sumOutputTokens(await fixture.scan())).toBe(80);
});

test('skips and counts a compressed file', async () => {
  const report = await scanFiles({ [`${CODEX_FILE}.zst`]: PARENT_ROWS });

  expect(report.weeklyTotals).toEqual([]);
  expect(report.skipCounts.compressedFileCount).toBe(1);
});
