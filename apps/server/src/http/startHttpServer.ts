import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 25_000;
/** Exceeds a proxy's usual 60 s, so that no request is sent on a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits for the requests in progress, up to a timeout. */
  close(): Promise<void>;
}

/** Port 0 selects a free port. Without `host`, the server listens on every interface. */
export async function startHttpServer(
  app: RequestListener,
  address: { port: number; host?: string },
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  // `server.close` ends only the keep-alive connections that are idle at that moment.
  server.on('request', (_request, response) => {
    response.on('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timeout);
    },
  };
}

/** Resolves at the first SIGINT or SIGTERM. Later ones are ignored, since npm repeats them. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
