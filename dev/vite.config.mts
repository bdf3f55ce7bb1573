import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { companionPlugin } from './companion/companionPlugin.mjs';

// Libraries ship browser versions of some files under these extensions. The app itself has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const WORKLET_PATTERN =
  /['"]worklet['"]|use(Animated\w+|DerivedValue|FrameCallback)|Gesture\./;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    if (
      !/\.[jt]sx?$/.test(id) ||
      id.includes('/.vite/') ||
      !WORKLET_PATTERN.test(code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {
        plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
      },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
};

const define = {
  __DEV__: 'true',
  global: 'globalThis',
  'process.env': '{}',
  'process.env.NODE_ENV': '"development"',
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [workletsPlugin, companionPlugin],
  define,
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      transform: { define },
      plugins: [workletsPlugin],
    },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
});
