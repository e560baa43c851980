import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { parseConfig, type Config } from '../../src/config.ts';
import { createJobHandlers } from '../../src/createJobHandlers.ts';
import {
  createServer,
  type MaruServer,
  type ServerOptions,
} from '../../src/createServer.ts';
import type { Database } from '../../src/db/database.ts';
import { publishConsentDocument } from '../../src/features/consent/consent.ts';
import { createLogger } from '../../src/logger.ts';
import { defaultTestTime, FakeClock } from './FakeClock.ts';
import { FakeMailer } from './FakeMailer.ts';
import { FakePushSender } from './FakePushSender.ts';
import { createMigratedDatabase, type TestDatabase } from './testDatabase.ts';
import { waitUntil } from './waitUntil.ts';

export interface TestServer extends MaruServer {
  url: string;
}

export interface TestEnvironmentOptions {
  config?: Partial<Config>;
  createPushSender?: ServerOptions['createPushSender'];
}

export const testConsentTexts = {
  terms: { ko: '이용약관 본문', en: 'Text of the terms' },
  privacy: { ko: '개인정보 수집·이용 본문', en: 'Text of the privacy notice' },
};

/** The real server on its own database, with fakes for what is outside it. Jobs run, but cron does not. */
export class TestEnvironment {
  readonly clock = new FakeClock();
  readonly mailer = new FakeMailer();
  readonly pushSender = new FakePushSender();
  readonly serverSecret = randomBytes(32).toString('hex');
  readonly logLines: string[] = [];
  database!: TestDatabase;
  server!: TestServer;
  private readonly cleanupCallbacks: (() => unknown)[] = [];

  constructor(private readonly options: TestEnvironmentOptions = {}) {}

  get db(): Database {
    return this.server.dependencies.db;
  }

  get serverUrl(): string {
    return this.server.url;
  }

  async start(): Promise<void> {
    this.database = await createMigratedDatabase();
    this.server = await this.startServer();
    await this.publishConsentVersion();
  }

  async stop(): Promise<void> {
    await this.resetBetweenTests();
    await this.server.stop();
    await this.database.drop();
  }

  /** Rows stay in the database; each test creates its own complex. */
  async resetBetweenTests(): Promise<void> {
    await Promise.all(
      this.cleanupCallbacks.splice(0).map(callback => callback()),
    );
    await this.waitForJobs();
    this.clock.setTime(defaultTestTime);
    this.mailer.reset();
    this.pushSender.reset();
    this.logLines.length = 0;
  }

  registerCleanup(callback: () => unknown): void {
    this.cleanupCallbacks.push(callback);
  }

  /** Starts another instance on the same database, until the end of the test. */
  async startSecondServer(): Promise<TestServer> {
    const server = await this.startServer();
    this.registerCleanup(() => server.stop());
    return server;
  }

  async publishConsentVersion(): Promise<void> {
    await publishConsentDocument(this.server.dependencies, testConsentTexts);
    await this.waitForJobs();
  }

  async waitForJobs(): Promise<void> {
    await waitUntil('the job queue is empty', async () => {
      const { rowCount } = await this.db.execute(
        sql`select from graphile_worker.jobs limit 1`,
      );
      return rowCount === 0;
    });
  }

  /** Runs a cron job once, and waits for the jobs that it enqueues. */
  async runCronJob(
    jobName: 'runScheduler' | 'deleteExpiredData',
    server = this.server,
  ): Promise<void> {
    await createJobHandlers(server.dependencies)[jobName](
      {},
      new AbortController().signal,
    );
    await this.waitForJobs();
  }

  private async startServer(): Promise<TestServer> {
    const defaultConfig = parseConfig({
      DATABASE_URL: this.database.url,
      SERVER_SECRET: this.serverSecret,
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'no-reply@maru.example',
      TRUSTED_PROXY_COUNT: '0',
      DATABASE_POOL_SIZE: '5',
      WORKER_CONCURRENCY: '4',
    });
    const server = createServer({
      config: { ...defaultConfig, ...this.options.config },
      clock: this.clock,
      mailer: this.mailer,
      logger: createLogger('info', { write: line => this.logLines.push(line) }),
      createPushSender:
        this.options.createPushSender ?? (() => this.pushSender),
    });
    const port = await server.start({ cronEnabled: false });
    return { ...server, url: `http://127.0.0.1:${port}` };
  }
}
