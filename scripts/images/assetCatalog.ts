import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Sharp } from 'sharp';

/** Writes the Contents.json of the catalog or asset set at `directory`. */
export function writeContents(directory: string, fields: object = {}): void {
  mkdirSync(directory, { recursive: true });
  const contents = { ...fields, info: { author: 'xcode', version: 1 } };
  writeFileSync(
    path.join(directory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

/** Writes `image` as a palette PNG, which is a fraction of the size of a full-color one. */
export async function writePng(
  image: Sharp,
  filePath: string,
  colorCount: number = 256,
): Promise<void> {
  mkdirSync(path.dirname(filePath), { recursive: true });
  await image.png({ palette: true, colors: colorCount }).toFile(filePath);
}

function describeColor(hexColor: string): object {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)!
    .map(channel => `0x${channel.toUpperCase()}`);
  return {
    'color-space': 'srgb',
    components: { alpha: '1.000', red, green, blue },
  };
}

export function writeColorSet(
  directory: string,
  lightColor: string,
  darkColor: string,
): void {
  writeContents(directory, {
    colors: [
      { idiom: 'universal', color: describeColor(lightColor) },
      {
        idiom: 'universal',
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
        color: describeColor(darkColor),
      },
      // watchOS is always dark, but ignores the dark appearance.
      { idiom: 'watch', color: describeColor(darkColor) },
    ],
  });
}
