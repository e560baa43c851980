import { once } from 'node:events';
import type { Server } from 'node:http';

const idleCheckIntervalMs = 50;

/** Stops accepting connections and resolves when the requests in progress have finished. */
export async function closeHttpServer(server: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at that moment.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const timer = setInterval(
    () => server.closeIdleConnections(),
    idleCheckIntervalMs,
  );
  await once(server.close(), 'close');
  clearInterval(timer);
}
