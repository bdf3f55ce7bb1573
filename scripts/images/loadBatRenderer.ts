import { build } from 'esbuild';
import path from 'node:path';
import type { BAT_RENDERER } from './batRenderer';

const RENDERER_PATH = path.resolve('build/images/batRenderer.cjs');

export type BatRenderer = typeof BAT_RENDERER;

/** Returns a renderer of the app's own StillBat to SVG text, through react-native-web. */
export async function loadBatRenderer(): Promise<BatRenderer> {
  await build({
    entryPoints: [path.join(__dirname, 'batRenderer.ts')],
    outfile: RENDERER_PATH,
    bundle: true,
    platform: 'node',
    jsx: 'automatic',
    mainFields: ['module', 'main'],
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    loader: { '.js': 'jsx' },
  });
  return require(RENDERER_PATH).BAT_RENDERER;
}
