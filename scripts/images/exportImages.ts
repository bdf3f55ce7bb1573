// Exports the icons, the launch image and the widgets' artwork from the app's bat components.
import { exportArtwork } from './exportArtwork';
import { exportIcons } from './exportIcons';
import { loadBatRenderer } from './loadBatRenderer';

async function exportImages(): Promise<void> {
  const renderer = await loadBatRenderer();
  await exportIcons(renderer);
  await exportArtwork(renderer);
}

exportImages();
