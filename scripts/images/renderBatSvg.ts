import { build } from 'esbuild';
import path from 'node:path';
import type { BatProps } from '../../src/components/bat/StillBat';

const RENDERER_PATH = path.resolve('build/images/batRenderer.cjs');

const RENDERER_SOURCE = `
  import { createElement } from 'react';
  import { renderToStaticMarkup } from 'react-dom/server';
  import { StillBat } from './src/components/bat/StillBat';
  export const renderBatSvg = props => renderToStaticMarkup(createElement(StillBat, props));
`;

export type RenderBatSvg = (props: BatProps) => string;

/** Returns a function that renders the app's own StillBat to SVG text, through react-native-web. */
export async function loadBatRenderer(): Promise<RenderBatSvg> {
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
  return require(RENDERER_PATH).renderBatSvg;
}
