import path from 'node:path';

export type PreviewServer = { url: string; close: () => Promise<void> };

/** Builds the preview and serves it on a free loopback port. A build loads much faster than the dev server. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  const config = {
    configFile: path.resolve('dev/vite.config.mts'),
    logLevel: 'error',
  } as const;
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  return { url: server.resolvedUrls!.local[0], close: () => server.close() };
}
