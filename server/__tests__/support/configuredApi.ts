import { createApp } from '../../src/app.ts';
import { startHttpServer } from '../../src/httpServer.ts';

/** Starts a second API on the database of a test server, with other settings. */
export async function startConfiguredApi({ dependencies }, settings) {
  const app = createApp({ ...dependencies, config: { ...dependencies.config, ...settings } });
  const { port, stop } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  return { url: `http://127.0.0.1:${port}`, stop };
}
