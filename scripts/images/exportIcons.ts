import sharp from 'sharp';
import { writeContents, writePng } from './assetCatalog';
import type { BatRenderer } from './loadBatRenderer';

const ICON_SIZE = 1024;
const PHONE_CATALOG = 'ios/Batnap/Images.xcassets';
const WATCH_CATALOG = 'ios/BatnapWatch/Assets.xcassets';
const MAC_CATALOG = 'ios/BatnapMac/Assets.xcassets';
const MAC_POINT_SIZES = [16, 32, 128, 256, 512];

/** `inset` and `cornerRadius` shape the background, and the bat is centered on it. */
type IconLayout = { batWidth: number; inset: number; cornerRadius: number };

const PHONE_LAYOUT: IconLayout = { batWidth: 920, inset: 0, cornerRadius: 0 };
/** watchOS crops its icon to a circle. */
const WATCH_LAYOUT: IconLayout = { batWidth: 800, inset: 0, cornerRadius: 0 };
/** A Mac icon has its own shape and margin. */
const MAC_LAYOUT: IconLayout = { batWidth: 740, inset: 100, cornerRadius: 185 };

async function renderIcon(
  { renderBatSvg }: BatRenderer,
  { batWidth, inset, cornerRadius }: IconLayout,
): Promise<Buffer> {
  const sideLength = ICON_SIZE - 2 * inset;
  const background = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">
      <radialGradient id="sky" cy="0.55" r="0.75">
        <stop offset="0" stop-color="#eef0ff" /><stop offset="1" stop-color="#a9b1f7" />
      </radialGradient>
      <rect x="${inset}" y="${inset}" width="${sideLength}" height="${sideLength}" rx="${cornerRadius}" fill="url(#sky)" />
    </svg>`;
  const batSvg = renderBatSvg({
    faceId: 'classic',
    pose: 'awake',
    width: batWidth,
  });
  const bat = await sharp(Buffer.from(batSvg)).trim().toBuffer();
  return sharp(Buffer.from(background))
    .composite([{ input: bat, gravity: 'center' }])
    .toBuffer();
}

/** The App Store rejects a phone or watch icon with an alpha channel. */
async function writeOpaqueIcon(
  icon: Buffer,
  catalog: string,
  platform: 'ios' | 'watchos',
): Promise<void> {
  const directory = `${catalog}/AppIcon.appiconset`;
  const filename = 'AppIcon.png';
  writeContents(directory, {
    images: [{ filename, idiom: 'universal', platform, size: '1024x1024' }],
  });
  await sharp(icon)
    .removeAlpha()
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(`${directory}/${filename}`);
}

async function writeMacIcons(icon: Buffer): Promise<void> {
  const directory = `${MAC_CATALOG}/AppIcon.appiconset`;
  const images = [];
  for (const points of MAC_POINT_SIZES) {
    for (const scale of [1, 2]) {
      const filename = `AppIcon-${points}@${scale}x.png`;
      const image = sharp(icon).resize(points * scale);
      await writePng(image, `${directory}/${filename}`);
      const size = `${points}x${points}`;
      images.push({ filename, idiom: 'mac', scale: `${scale}x`, size });
    }
  }
  writeContents(directory, { images });
}

/** Writes the three app icons and the launch image. */
export async function exportIcons(renderer: BatRenderer): Promise<void> {
  [WATCH_CATALOG, MAC_CATALOG].forEach(catalog => writeContents(catalog));
  const phoneIcon = await renderIcon(renderer, PHONE_LAYOUT);
  await writeOpaqueIcon(phoneIcon, PHONE_CATALOG, 'ios');
  const watchIcon = await renderIcon(renderer, WATCH_LAYOUT);
  await writeOpaqueIcon(watchIcon, WATCH_CATALOG, 'watchos');
  await writeMacIcons(await renderIcon(renderer, MAC_LAYOUT));

  const launchSvg = renderer.renderBatSvg({
    faceId: 'classic',
    pose: 'asleep',
    width: 600,
  });
  await writePng(
    sharp(Buffer.from(launchSvg)),
    `${PHONE_CATALOG}/LaunchBat.imageset/LaunchBat.png`,
  );
}
