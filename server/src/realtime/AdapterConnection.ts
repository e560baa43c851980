import { EventEmitter, once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { createPool } from '../db/database.ts';
import type { Logger } from '../logger.ts';

const poolSize = 3;

function isListenerClient(client: pg.PoolClient): boolean {
  return client.listenerCount('notification') > 0;
}

/**
 * Owns the pool of the Socket.IO PostgreSQL adapter. The adapter does not report the state of its
 * LISTEN connection, so this class derives it from pool events.
 */
export class AdapterConnection extends EventEmitter<{
  listening: [];
  messagesLost: [];
}> {
  private readonly pool: pg.Pool;
  private readonly listenerClients = new Set<pg.PoolClient>();

  constructor(
    databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super();
    this.pool = createPool(databaseUrl, poolSize, logger);
    this.pool.setMaxListeners(0);
    this.pool.on('connect', client => this.monitorClient(client));
    this.pool.on('release', (_error, client) =>
      this.listenerClients.delete(client),
    );
  }

  get isListening(): boolean {
    return this.listenerClients.size > 0;
  }

  createAdapter() {
    return createAdapter(this.pool, {
      payloadThreshold: 7900,
      errorHandler: error => {
        if (!this.pool.ending) {
          this.logger.warn({ err: error }, 'Socket.IO adapter query failed');
          this.emit('messagesLost');
        }
      },
    });
  }

  async waitForIdleClient(): Promise<void> {
    while (this.pool.waitingCount > 0) {
      await once(this.pool, 'release', { signal: AbortSignal.timeout(10_000) });
    }
  }

  async close(): Promise<void> {
    this.listenerClients.forEach(client => client.release(true));
    await this.pool.end();
  }

  private monitorClient(client: pg.PoolClient): void {
    // On the listener client, 'drain' follows the completion of the LISTEN statement.
    client.on('drain', () => {
      if (isListenerClient(client)) {
        this.listenerClients.add(client);
        this.emit('listening');
      }
    });
    client.on('end', () => {
      if (this.listenerClients.has(client)) {
        // The adapter reconnects without releasing the closed client, which would leak a pool slot.
        client.release(true);
        this.emit('messagesLost');
      }
    });
  }
}
