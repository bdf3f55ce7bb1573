// Exports the app icon and the launch image from the app's bat components.
import sharp from 'sharp';
import { loadBatRenderer } from './renderBatSvg';

const ASSET_CATALOG = 'ios/Batnap/Images.xcassets';

const ICON_BACKGROUND = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <radialGradient id="sky" cy="0.55" r="0.75">
      <stop offset="0" stop-color="#eef0ff" /><stop offset="1" stop-color="#a9b1f7" />
    </radialGradient>
    <rect width="1024" height="1024" fill="url(#sky)" />
  </svg>`;

async function exportImages(): Promise<void> {
  const renderBatSvg = await loadBatRenderer();
  const iconBat = Buffer.from(
    renderBatSvg({ faceId: 'classic', pose: 'awake', width: 920 }),
  );
  const icon = await sharp(Buffer.from(ICON_BACKGROUND))
    .composite([{ input: iconBat, left: 52, top: 90 }])
    .toBuffer();
  // The App Store rejects an icon with an alpha channel.
  await sharp(icon)
    .removeAlpha()
    .toFile(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`);
  await sharp(
    Buffer.from(
      renderBatSvg({ faceId: 'classic', pose: 'asleep', width: 600 }),
    ),
  ).toFile(`${ASSET_CATALOG}/LaunchBat.imageset/LaunchBat.png`);
}

exportImages();
