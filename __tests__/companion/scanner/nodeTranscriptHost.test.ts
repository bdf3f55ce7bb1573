import fc from 'fast-check';
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import { createScannerFixture } from '../../../test/scannerFixture';

const MARKERS = ['"assistant"', '"token_count"'];
const MAX_LINE_BYTES = 40;

const lineArbitrary = fc
  .array(
    fc.constantFrom(...MARKERS, '"assist', 'x', 'é', '日本', 'xxxxxxxxxxxx'),
  )
  .map(parts => parts.join(''));

const isOversized = line => Buffer.byteLength(line) > MAX_LINE_BYTES;

const isReturned = line =>
  !isOversized(line) && MARKERS.some(marker => line.includes(marker));

const decodeLine = line => line && Buffer.from(line, 'latin1').toString();

function readWholeFile(host, path, maxBytes) {
  const chunks = [];
  do {
    chunks.push(
      host.readMarkedLines({
        path,
        offset: chunks.at(-1)?.nextOffset ?? 0,
        markers: MARKERS,
        maxBytes,
        maxLineBytes: MAX_LINE_BYTES,
      }),
    );
  } while (!chunks.at(-1).isEndOfFile);
  return {
    lines: chunks.flatMap(chunk => chunk.lines).map(decodeLine),
    unterminatedLine: decodeLine(chunks.at(-1).unterminatedLine),
    oversizedLineCount: chunks.reduce(
      (sum, chunk) => sum + chunk.oversizedLineCount,
      0,
    ),
  };
}

test('returns exactly the marked lines, for any chunk size', () => {
  const { host, write, getPath } = createScannerFixture();

  fc.assert(
    fc.property(
      fc.array(lineArbitrary),
      lineArbitrary,
      fc.integer({ min: 1, max: MAX_LINE_BYTES }),
      (lines, lastLine, maxBytes) => {
        write('a.jsonl', [...lines, lastLine].join('\n'));

        expect(readWholeFile(host, getPath('a.jsonl'), maxBytes)).toEqual({
          lines: lines.filter(isReturned),
          unterminatedLine: isReturned(lastLine) ? lastLine : null,
          oversizedLineCount: lines.filter(isOversized).length,
        });
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('lists matching files, past a broken link and a cycle of links', () => {
  const { host, write, getPath, directory } = createScannerFixture();
  write('a/b.jsonl', '');
  write('a/c.json', '');
  fs.symlinkSync(getPath('missing'), getPath('a/broken.jsonl'));
  fs.symlinkSync(directory, getPath('a/cycle'));

  expect(host.listFiles(directory, ['.jsonl'])).toMatchObject([
    { path: getPath('a/b.jsonl'), size: 0 },
  ]);
});
