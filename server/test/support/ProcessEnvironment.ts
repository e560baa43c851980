import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '../../src/clock.ts';
import {
  createDatabase,
  createPool,
  type Database,
} from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { consentDocuments } from '../../src/features/consent/tables.ts';
import { createLogger } from '../../src/logger.ts';
import { DatabaseProxy } from './DatabaseProxy.ts';
import type { FactoryContext } from './factories.ts';
import { ServerProcess } from './ServerProcess.ts';
import { createEmptyDatabase } from './testDatabase.ts';
import { testConsentTexts } from './TestEnvironment.ts';

/** A temporary database and the server processes that use it. */
export class ProcessEnvironment implements FactoryContext {
  readonly clock = systemClock;
  readonly serverSecret = randomBytes(32).toString('hex');
  readonly servers: ServerProcess[] = [];
  db!: Database;
  databaseUrl = '';
  temporaryDirectory = '';
  private readonly cleanupCallbacks: (() => unknown)[] = [];

  constructor(private readonly nodeArguments: string[] = []) {}

  /** The URL of the earliest server that is still running. */
  get serverUrl(): string {
    const server = this.servers.find(({ isRunning }) => isRunning);
    if (!server) {
      throw new Error('No server process is running');
    }
    return server.url;
  }

  async start(): Promise<void> {
    const directory = await mkdtemp(join(tmpdir(), 'maru-'));
    this.registerCleanup(() => rm(directory, { recursive: true }));
    this.temporaryDirectory = directory;

    const { db, url } = await this.createTemporaryDatabase();
    this.db = db;
    this.databaseUrl = url;
    await migrateDatabase(db);
    await db
      .insert(consentDocuments)
      .values({ ...testConsentTexts, publishedAt: this.clock.now() });
  }

  async stop(): Promise<void> {
    await Promise.all(
      this.servers.splice(0).map(server => server.stop('SIGKILL')),
    );
    for (const callback of this.cleanupCallbacks.splice(0).reverse()) {
      await callback();
    }
  }

  registerCleanup(callback: () => unknown): void {
    this.cleanupCallbacks.push(callback);
  }

  async createTemporaryDatabase(): Promise<{ db: Database; url: string }> {
    const { url, drop } = await createEmptyDatabase();
    const pool = createPool(url, 2, createLogger('silent'));
    // Dropping first cancels a query in progress, which pool.end() would wait for.
    this.registerCleanup(() => drop().finally(() => pool.end()));
    return { db: createDatabase(pool), url };
  }

  async startServer(databaseUrl = this.databaseUrl): Promise<ServerProcess> {
    const server = new ServerProcess({
      databaseUrl,
      serverSecret: this.serverSecret,
      logFilePath: join(
        this.temporaryDirectory,
        `server-${this.servers.length}.log`,
      ),
      nodeArguments: this.nodeArguments,
    });
    this.servers.push(server);
    await server.start();
    return server;
  }

  async startProxy(): Promise<DatabaseProxy> {
    const proxy = new DatabaseProxy(this.databaseUrl);
    await proxy.start();
    this.registerCleanup(() => proxy.stop());
    return proxy;
  }

  /** Starts a server whose PostgreSQL connections pass through a proxy of its own. */
  async startProxiedServer(): Promise<{
    server: ServerProcess;
    proxy: DatabaseProxy;
  }> {
    const proxy = await this.startProxy();
    return { server: await this.startServer(proxy.url), proxy };
  }
}
