import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import type { ErrorResponse } from '@treadcast/common';

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 10_000;
/** Longer than the usual 60 s of a proxy, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export interface HttpServer {
  port: number;
  /** Refuses new connections and resolves when the requests in progress have been answered. */
  stop(): Promise<void>;
}

/** Node's own response to a request that it cannot parse has no body, and so names no cause. */
function rejectMalformedRequest(error: Error, socket: Duplex): void {
  const body = JSON.stringify({
    error: { code: 'INVALID_REQUEST', message: `request: ${error.message}` },
  } satisfies ErrorResponse);
  const headerLines = [
    'HTTP/1.1 400 Bad Request',
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  socket.end(`${headerLines.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
}

export async function startHttpServer(
  listener: RequestListener,
  address: { host: string | undefined; port: number },
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  server.on('clientError', rejectMalformedRequest).listen(address);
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
