// Usage: npm run generate:noise
// Writes the focus noise loops into the app's bundle resources and prints their measurements.
import { writeFileSync } from 'node:fs';
import { measureSeam, measureSpectrum } from './measureLoop';
import { createRandom } from './signal';
import { SYNTHESIZERS } from './synthesizeLoops';
import { encodeWav, getLoopPath } from './wavFile';

const SEED = 20_270_113;

for (const [name, synthesizeLoop] of Object.entries(SYNTHESIZERS)) {
  const loop = synthesizeLoop(createRandom(SEED));
  const file = encodeWav(loop);
  writeFileSync(getLoopPath(name), file);
  console.log(name, {
    byteCount: file.length,
    ...measureSeam(loop),
    spectrumDb: measureSpectrum(loop),
  });
}
