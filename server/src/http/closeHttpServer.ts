import { once } from 'node:events';
import type { Server } from 'node:http';

const idleCheckIntervalMs = 50;

/** Exceeds the gateway timeout of 10 s, so that a command in progress gets its response. */
const gracePeriodMs = 15_000;

/** Stops accepting connections and resolves when the requests in progress have finished. */
export async function closeHttpServer(server: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at that moment.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleCheckTimer = setInterval(
    () => server.closeIdleConnections(),
    idleCheckIntervalMs,
  );
  // close() also disables requestTimeout, so a stalled client could block it indefinitely.
  const gracePeriodTimer = setTimeout(
    () => server.closeAllConnections(),
    gracePeriodMs,
  );
  await once(server.close(), 'close');
  clearInterval(idleCheckTimer);
  clearTimeout(gracePeriodTimer);
}
