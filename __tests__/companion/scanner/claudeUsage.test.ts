import fc from 'fast-check';
import {
  CLAUDE_FILE,
  scanFiles,
  sumOutputTokens,
} from '../../../test/scannerFixture';
import {
  buildAssistantRow,
  buildUserRow,
  OPUS,
  toJsonLines,
} from '../../../test/transcriptRows';

const OTHER_FILE = 'projects/app/session-2.jsonl';
const SUBAGENT_FILE = 'projects/app/session-1/subagents/agent-1.jsonl';

const scanRows = rows => scanFiles({ [CLAUDE_FILE]: rows });

describe('tokens', () => {
  test('totals each kind of token by model and week', async () => {
    const usage = {
      input_tokens: 1,
      cache_read_input_tokens: 20,
      cache_creation_input_tokens: 300,
      cache_creation: { ephemeral_1h_input_tokens: 200 },
    };

    const report = await scanRows([
      buildAssistantRow({ id: 'a', usage }),
      buildAssistantRow({ id: 'b', usage }),
    ]);

    expect(report.weeklyTotals).toEqual([
      {
        weekStart: '2027-01-11',
        model: OPUS,
        responseCount: 2,
        tokens: {
          input: 2,
          output: 200,
          cacheRead: 40,
          cacheWrite5m: 200,
          cacheWrite1h: 400,
        },
      },
    ]);
  });

  test('starts a week at local midnight on Monday', async () => {
    const report = await scanRows([
      buildAssistantRow({ id: 'a', time: '2027-01-10 23:59:59' }),
      buildAssistantRow({ id: 'b', time: '2027-01-11 00:00:00' }),
    ]);

    expect(report.weeklyTotals.map(({ weekStart }) => weekStart)).toEqual([
      '2027-01-04',
      '2027-01-11',
    ]);
  });

  test('caps the 1-hour share at the cache write total', async () => {
    const usage = {
      cache_creation_input_tokens: 300,
      cache_creation: { ephemeral_1h_input_tokens: 500 },
    };

    const report = await scanRows([buildAssistantRow({ usage })]);

    expect(report.weeklyTotals[0].tokens).toMatchObject({
      cacheWrite5m: 0,
      cacheWrite1h: 300,
    });
  });

  test.each([
    [OPUS, { speed: 'fast' }, `${OPUS}:fast`],
    [OPUS, { input_tokens: 200_000 }, OPUS],
    ['claude-haiku-5-5', { input_tokens: 100_000 }, 'claude-haiku-5-5'],
    [
      'claude-haiku-5-5',
      { input_tokens: 1, cache_read_input_tokens: 100_000 },
      'claude-haiku-5-5:long',
    ],
  ])('totals %s with %j as %s', async (model, usage, expectedModel) => {
    const report = await scanRows([buildAssistantRow({ model, usage })]);

    expect(report.weeklyTotals[0].model).toBe(expectedModel);
  });

  test.each([
    ['the synthetic model', buildAssistantRow({ model: '<synthetic>' })],
    ['usage on a user row', buildAssistantRow({ type: 'user' })],
    ['a quoted row', buildUserRow(JSON.stringify(buildAssistantRow()))],
    ['a nested row', buildUserRow('', { result: buildAssistantRow() })],
  ])('ignores %s', async (_name, row) => {
    const report = await scanRows([row]);

    expect(report.weeklyTotals).toEqual([]);
    expect(report.skipCounts.badLineCount).toBe(0);
  });

  test.each([
    ['a negative count', { output: -5 }],
    ['a count as text', { output: '5' }],
    ['a fractional count', { output: 1.5 }],
    ['an invalid time', { timestamp: 'yesterday' }],
    ['free text as its model', { model: 'please fix the login' }],
    ['no message', { message: null }],
  ])('counts a row with %s as a bad line', async (_name, fields) => {
    const report = await scanRows([buildAssistantRow(fields)]);

    expect(report.weeklyTotals).toEqual([]);
    expect(report.skipCounts.badLineCount).toBe(1);
  });

  test('reads a byte order mark, CRLF and blank lines', async () => {
    const text = toJsonLines([
      buildAssistantRow({ id: 'a' }),
      buildAssistantRow({ id: 'b' }),
    ]);

    const report = await scanRows(`\uFEFF${text.replaceAll('\n', '\r\n\r\n')}`);

    expect(sumOutputTokens(report)).toBe(200);
  });
});

describe('duplicates', () => {
  test('keeps the content block with the most tokens', async () => {
    const report = await scanRows(
      [1, 270, 2].map(output => buildAssistantRow({ output })),
    );

    expect(report.weeklyTotals).toMatchObject([
      { responseCount: 1, tokens: { output: 270 } },
    ]);
  });

  test('counts a row that a resumed conversation copied once', async () => {
    const report = await scanFiles({
      [CLAUDE_FILE]: [buildAssistantRow()],
      [OTHER_FILE]: [buildAssistantRow({ sessionId: 'session-2' })],
    });

    expect(sumOutputTokens(report)).toBe(100);
  });

  test('counts one message id under two requests twice', async () => {
    const report = await scanRows([
      buildAssistantRow({ requestId: 'req_1' }),
      buildAssistantRow({ requestId: 'req_2' }),
    ]);

    expect(sumOutputTokens(report)).toBe(200);
  });

  test('keys a row with no request id on its session and message', async () => {
    const report = await scanRows([
      buildAssistantRow({ requestId: undefined, output: 1 }),
      buildAssistantRow({ requestId: undefined, output: 100 }),
      buildAssistantRow({ requestId: undefined, sessionId: 'session-2' }),
    ]);

    expect(sumOutputTokens(report)).toBe(200);
  });

  const parentFile = { [CLAUDE_FILE]: [buildAssistantRow()] };
  const replayFile = {
    [SUBAGENT_FILE]: [
      buildAssistantRow({ isSidechain: true, requestId: 'req_2', output: 900 }),
    ],
  };

  test.each([
    ['before', { ...parentFile, ...replayFile }],
    ['after', { ...replayFile, ...parentFile }],
  ])("drops a sidechain's replay read %s its parent", async (_order, files) => {
    expect(sumOutputTokens(await scanFiles(files))).toBe(100);
  });

  test("counts a subagent's own reply", async () => {
    const report = await scanFiles({
      ...parentFile,
      [SUBAGENT_FILE]: [buildAssistantRow({ id: 'b', isSidechain: true })],
    });

    expect(sumOutputTokens(report)).toBe(200);
  });

  test('skips only a row that was forked from another conversation', async () => {
    const report = await scanRows([
      buildAssistantRow({ id: 'a', forkedFrom: { sessionId: 'session-0' } }),
      buildAssistantRow({
        id: 'b',
        output: 7,
        forkedFrom: { sessionId: 'session-1' },
      }),
    ]);

    expect(sumOutputTokens(report)).toBe(7);
  });

  test('gives the same totals for any order of rows', async () => {
    const rows = ['a', 'b'].flatMap(id => [
      buildAssistantRow({ id, output: 1 }),
      buildAssistantRow({ id }),
      buildAssistantRow({ id, sessionId: 'session-2' }),
      buildAssistantRow({ id, isSidechain: true, requestId: `replay-${id}` }),
      buildAssistantRow({ id: `own-${id}`, isSidechain: true, output: 5 }),
    ]);

    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(rows, { minLength: rows.length }),
        async shuffledRows => {
          expect(sumOutputTokens(await scanRows(shuffledRows))).toBe(210);
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });
});
