import { build } from 'esbuild';
import path from 'node:path';
import type { BatFace } from '../../src/components/bat/batFace';
import type { BatProps } from '../../src/components/bat/StillBat';
import type { FaceId } from '../../src/domain/settings/faceIds';

const RENDERER_PATH = path.resolve('build/images/batRenderer.cjs');

const RENDERER_SOURCE = `
  import { createElement } from 'react';
  import { renderToStaticMarkup } from 'react-dom/server';
  import { StillBat } from './src/components/bat/StillBat';
  export { SCENERY_COLOR as sceneryColor } from './src/components/bat/batShapes';
  export { BAT_FACES as faces } from './src/components/bat/faces';
  export const renderBatSvg = props => renderToStaticMarkup(createElement(StillBat, props));
`;

export type BatRenderer = {
  renderBatSvg: (props: BatProps) => string;
  faces: Record<FaceId, BatFace>;
  /** The color of the perch and the z's. */
  sceneryColor: string;
};

/** Returns a renderer of the app's own StillBat to SVG text, through react-native-web. */
export async function loadBatRenderer(): Promise<BatRenderer> {
  await build({
    stdin: { contents: RENDERER_SOURCE, resolveDir: process.cwd() },
    outfile: RENDERER_PATH,
    bundle: true,
    platform: 'node',
    jsx: 'automatic',
    mainFields: ['module', 'main'],
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    loader: { '.js': 'jsx' },
  });
  return require(RENDERER_PATH);
}
