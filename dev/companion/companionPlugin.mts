import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { require as requireTypeScript } from 'tsx/cjs/api';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { COMPANION_ENDPOINT } from './companionEndpoint.mjs';
import type { MacReply, MacRequest } from './previewProtocol';
import type { PreviewMac, startPreviewMac } from './startPreviewMac';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** Requiring JSON makes a browser refuse requests from other sites. */
function isAllowed({ socket, headers }: IncomingMessage): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    headers['content-type'] === 'application/json'
  );
}

function addEndpoint({
  middlewares,
  httpServer,
}: ViteDevServer | PreviewServer): void {
  const macsById = new Map<string, Promise<PreviewMac>>();

  async function handleRequest(request: MacRequest): Promise<MacReply> {
    // An import would make the whole core part of the Vite config, and each edit of it a restart.
    const host: { startPreviewMac: typeof startPreviewMac } = requireTypeScript(
      './startPreviewMac.ts',
      import.meta.url,
    );
    const mac =
      macsById.get(request.macId) ??
      host.startPreviewMac(request, process.env.BATNAP_TRANSCRIPTS);
    macsById.set(request.macId, mac);
    return (await mac).handleRequest(request);
  }

  middlewares.use(COMPANION_ENDPOINT, async (request, response) => {
    if (!isAllowed(request)) {
      response.writeHead(403).end();
      return;
    }
    try {
      const reply = await handleRequest((await json(request)) as MacRequest);
      response
        .writeHead(200, { 'content-type': 'application/json' })
        .end(JSON.stringify(reply));
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  httpServer?.on('close', () =>
    macsById.forEach(mac => mac.then(({ close }) => close()).catch(() => {})),
  );
}

/** Runs the Mac's core for the preview. It reads the directory in BATNAP_TRANSCRIPTS, or else generated transcripts. */
export const companionPlugin: Plugin = {
  name: 'companion',
  configureServer: addEndpoint,
  configurePreviewServer: addEndpoint,
};
