import { rmSync } from 'node:fs';
import sharp from 'sharp';
import type { BatPalette } from '../../src/components/bat/batFace';
import { FACE_IDS } from '../../src/domain/settings/faceIds';
import {
  BAT_POSES,
  getBatImageNames,
} from '../../src/domain/widgets/batImageNames';
import { COLORS, type ColorName } from '../../src/theme/colors';
import { writeColorSet, writeContents, writePng } from './assetCatalog';
import type { BatRenderer } from './loadBatRenderer';

const CATALOG = 'ios/Shared/Artwork/Artwork.xcassets';
const SOURCE_WIDTH = 960;
const COLOR_NAMES: ColorName[] = [
  'accent',
  'warning',
  'danger',
  'surface',
  'primary',
  'onPrimary',
];

/** The watch and the Mac are 2x devices. */
const SCALES = [2, 3];
const LARGE_POINTS = 128;
/** The minimal Dynamic Island takes at most 36 points. */
const SMALL_POINTS = 32;

/** Returns `svg` in grays that stand for opacity: black eyes become holes, and the wings and ears stay distinct. */
function convertToMask(svg: string, palette: BatPalette): string {
  const grayByColor: Record<string, string> = {
    [palette.innerEar]: '#777',
    [palette.body]: '#ccc',
    [palette.wing]: '#bbb',
    [palette.wingBone]: '#888',
    [palette.nose]: '#555',
    [palette.eye]: '#000',
  };
  return svg.replace(
    /(fill|stroke)="(#\w+)"/g,
    (_match, attribute, color) =>
      `${attribute}="${grayByColor[color] ?? '#fff'}"`,
  );
}

/** Returns a black PNG whose opacity is the brightness of `maskSvg`. */
async function renderGlyph(maskSvg: string): Promise<Buffer> {
  const { data, info } = await sharp(Buffer.from(maskSvg))
    .flatten({ background: '#000' })
    .extractChannel('red')
    .png()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return sharp({ create: { width, height, channels: 3, background: '#000' } })
    .joinChannel(data)
    .png()
    .toBuffer();
}

async function writeImageSet(
  name: string,
  source: Buffer,
  points: number,
  renderingIntent: 'original' | 'template',
): Promise<void> {
  const directory = `${CATALOG}/${name}.imageset`;
  const images = [];
  for (const scale of SCALES) {
    const filename = `${name}@${scale}x.png`;
    const image = sharp(source)
      .trim()
      .resize(points * scale, points * scale, { fit: 'inside' });
    const colorCount = renderingIntent === 'template' ? 16 : 256;
    await writePng(image, `${directory}/${filename}`, colorCount);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeContents(directory, {
    images,
    properties: { 'template-rendering-intent': renderingIntent },
  });
}

/** Writes the bats and the colors of the widgets, the watch app and the Mac app. */
export async function exportArtwork({
  renderBatSvg,
  faces,
  sceneryColor,
}: BatRenderer): Promise<void> {
  rmSync(CATALOG, { recursive: true, force: true });
  writeContents(CATALOG);
  for (const name of COLOR_NAMES) {
    const directory = `${CATALOG}/token-${name}.colorset`;
    writeColorSet(directory, COLORS.light[name], COLORS.dark[name]);
  }
  for (const faceId of FACE_IDS) {
    for (const pose of BAT_POSES) {
      const names = getBatImageNames(faceId, pose);
      const svg = renderBatSvg({
        faceId,
        pose,
        width: SOURCE_WIDTH,
      }).replaceAll(sceneryColor, 'none');
      const image = await sharp(Buffer.from(svg)).png().toBuffer();
      const glyph = await renderGlyph(
        convertToMask(svg, faces[faceId].palette),
      );
      await writeImageSet(names.imageName, image, LARGE_POINTS, 'original');
      await writeImageSet(
        names.smallImageName,
        image,
        SMALL_POINTS,
        'original',
      );
      await writeImageSet(names.glyphName, glyph, LARGE_POINTS, 'template');
      await writeImageSet(
        names.smallGlyphName,
        glyph,
        SMALL_POINTS,
        'template',
      );
    }
  }
}
