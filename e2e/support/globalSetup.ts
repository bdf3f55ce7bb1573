import { startPreviewServer } from '../../scripts/browser/startPreviewServer';

export default async function startServer() {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
