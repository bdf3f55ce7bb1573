import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { ModelTotals } from '../../dev/companion/scanDirectory';

export type GeneratedHistory = {
  directory: string;
  endTime: string;
  totalsByModel: Record<string, ModelTotals>;
};

/** Returns the generated transcripts in `directory`. The generator is deterministic, so a complete set is reused. */
export function generateHistory(
  directory: string,
  sizeMb: number,
): GeneratedHistory {
  const expectedPath = path.join(directory, 'expected.json');
  if (!existsSync(expectedPath)) {
    rmSync(directory, { recursive: true, force: true });
    execFileSync(process.execPath, [
      'scripts/companion/generateTranscripts.mjs',
      ...['--output-directory', directory, '--size-mb', String(sizeMb)],
    ]);
  }
  const { endTime, totalsByModel } = JSON.parse(
    readFileSync(expectedPath, 'utf8'),
  );
  return { directory, endTime, totalsByModel };
}
