import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 10_000;

export interface HttpServer {
  port: number;
  /** Refuses new connections and resolves when the requests in progress have been answered. */
  stop(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  address: { host: string | undefined; port: number },
): Promise<HttpServer> {
  const server = createServer(listener).listen(address);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      // `close` ends only the keep-alive connections that are idle at that moment.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
}
