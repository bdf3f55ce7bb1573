import path from 'node:path';
import { SAMPLE_RATE } from './signal';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_767;

export function getLoopPath(name: string): string {
  return path.join(__dirname, '../../ios/Batnap/Modules/Noise', `${name}.wav`);
}

/** Encodes 16-bit mono PCM, which loops without the gap that a compressed format's padding adds. */
export function encodeWav(samples: Float64Array): Buffer {
  const file = Buffer.alloc(HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - HEADER_BYTES, 40);
  // `writeInt16LE` throws for a sample that would clip.
  samples.forEach((sample, index) =>
    file.writeInt16LE(
      Math.round(sample * FULL_SCALE),
      HEADER_BYTES + index * BYTES_PER_SAMPLE,
    ),
  );
  return file;
}

/** Decodes a file that `encodeWav` wrote. */
export function decodeWav(file: Buffer): Float64Array {
  return new Float64Array((file.length - HEADER_BYTES) / BYTES_PER_SAMPLE).map(
    (_, index) =>
      file.readInt16LE(HEADER_BYTES + index * BYTES_PER_SAMPLE) / FULL_SCALE,
  );
}
