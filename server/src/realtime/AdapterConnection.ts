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
  queryFailed: [];
}> {
  private readonly pool: pg.Pool;
  private listenerClient?: pg.PoolClient;

  constructor(
    databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super();
    this.pool = createPool(databaseUrl, poolSize, logger);
    this.pool.setMaxListeners(0);
    this.pool.on('connect', client => this.monitorClient(client));
    this.pool.on('release', (_error, client) => {
      client.removeAllListeners('notification');
      if (client === this.listenerClient) {
        this.listenerClient = undefined;
      }
    });
  }

  get isListening(): boolean {
    return this.listenerClient !== undefined;
  }

  createAdapter() {
    return createAdapter(this.pool, {
      payloadThreshold: 7900,
      errorHandler: error => {
        if (!this.pool.ending) {
          this.logger.warn({ err: error }, 'Socket.IO adapter query failed');
          this.emit('messagesLost');
          this.emit('queryFailed');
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
    this.closeListener();
    await this.pool.end();
  }

  /** Closes the LISTEN connection without making the adapter reconnect. */
  private closeListener(): void {
    this.listenerClient?.removeAllListeners('end').release(true);
  }

  private replaceListener(client: pg.PoolClient): void {
    // The adapter reconnects twice if a connection closes during LISTEN, which would duplicate messages.
    this.closeListener();
    this.listenerClient = client;
    if (this.pool.ending) {
      this.closeListener();
    } else {
      this.emit('listening');
    }
  }

  private monitorClient(client: pg.PoolClient): void {
    // On the listener client, 'drain' follows the completion of the LISTEN statement.
    client.on('drain', () => {
      if (isListenerClient(client) && client !== this.listenerClient) {
        this.replaceListener(client);
      }
    });
    client.on('end', () => {
      if (isListenerClient(client)) {
        // The adapter reconnects without releasing the closed client, which would leak a pool slot.
        client.release(true);
        this.emit('messagesLost');
      }
    });
  }
}
