import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import { createClientApi, createGatewayApi } from './createApi.ts';
import { createJobHandlers, crontab } from './createJobHandlers.ts';
import { createDatabase, createPool } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { SharedTransactions } from './db/SharedTransactions.ts';
import type { ServiceDependencies } from './dependencies.ts';
import { resolveSocketRooms } from './features/access/socketRooms.ts';
import { triggerOnStateChange } from './features/automations/stateTriggers.ts';
import { GatewayClient } from './gateway/GatewayClient.ts';
import { closeHttpServer } from './http/closeHttpServer.ts';
import { createHttpApp } from './http/createHttpApp.ts';
import { RateLimiter } from './http/RateLimiter.ts';
import { JobWorker } from './jobs/JobWorker.ts';
import type { Logger } from './logger.ts';
import type { Mailer } from './mailer.ts';
import type { PushSender } from './realtime/pushSender.ts';
import { RealtimeServer } from './realtime/RealtimeServer.ts';

export interface ServerOptions {
  config: Config;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  createPushSender: (realtime: RealtimeServer) => PushSender;
}

export interface MaruServer {
  dependencies: ServiceDependencies;
  /** Migrates the database, starts the job worker and listens. Returns the port. */
  start(options: { cronEnabled: boolean }): Promise<number>;
  /** Waits for the requests and jobs in progress. */
  stop(): Promise<void>;
}

export function createServer({
  config,
  clock,
  logger,
  mailer,
  createPushSender,
}: ServerOptions): MaruServer {
  // Pipelining lets the bodies of a shared transaction use one connection concurrently.
  const db = createDatabase(
    createPool(config.databaseUrl, config.databasePoolSize, logger, {
      pipeline: true,
    }),
  );
  const realtime = new RealtimeServer(config.databaseUrl, logger);
  const gatewayClient = new GatewayClient(config.gatewayTimeoutMs);
  const dependencies: ServiceDependencies = {
    config,
    clock,
    logger,
    mailer,
    db,
    realtime,
    gatewayClient,
    pushSender: createPushSender(realtime),
    rateLimiter: new RateLimiter(db),
    sharedTransactions: new SharedTransactions(db),
    onStateChange: (transaction, change) =>
      triggerOnStateChange(dependencies, transaction, change),
  };
  const jobWorker = new JobWorker(
    config,
    logger,
    createJobHandlers(dependencies),
  );
  const httpServer = createHttpServer(
    createHttpApp(dependencies, [
      createClientApi().router,
      createGatewayApi().router,
    ]),
  );

  return {
    dependencies,

    async start({ cronEnabled }) {
      await migrateDatabase(db);
      await realtime.start(httpServer, authorization =>
        resolveSocketRooms(dependencies, authorization),
      );
      await jobWorker.start(cronEnabled ? crontab : '');
      await once(httpServer.listen(config.port, config.host), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },

    async stop() {
      realtime.rejectConnections();
      await Promise.all([closeHttpServer(httpServer), jobWorker.stop()]);
      await realtime.stop();
      await gatewayClient.close();
      await db.$client.end();
    },
  };
}
