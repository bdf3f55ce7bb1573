import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type PreviewServer = { url: string; close: () => Promise<void> };

/** Builds the preview and serves it on a free loopback port. A build loads much faster than the dev server. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  // Each run has its own directory, so tests and screenshots can run side by side.
  const outDir = await mkdtemp(path.join(tmpdir(), 'batnap-preview-'));
  const config = {
    configFile: path.resolve('dev/vite.config.mts'),
    logLevel: 'error',
    build: { outDir },
  } as const;
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  return {
    url: server.resolvedUrls!.local[0],
    close: async () => {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
