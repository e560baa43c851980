import { systemClock } from './clock.ts';
import { loadEnvironmentFile, parseConfig } from './config.ts';
import { createServer } from './createServer.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mailer.ts';
import { createSocketPushSender } from './realtime/pushSender.ts';
import { waitForShutdownSignal } from './shutdownSignal.ts';

async function main(): Promise<void> {
  loadEnvironmentFile();
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  // graphile-worker releases its LISTEN connection twice if that fails while a runner shuts down.
  process.on('unhandledRejection', error =>
    logger.error({ err: error }, 'Unhandled promise rejection'),
  );
  const server = createServer({
    config,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    createPushSender: createSocketPushSender,
  });
  const port = await server.start({ cronEnabled: true });
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ host: config.host, port }, 'Server started');

  await shutdownSignal;
  await server.stop();
  logger.info('Server stopped');
  // After a database outage, retry timers of cron and the Socket.IO adapter can outlive stop().
  process.exit();
}

main().catch((error: unknown) => {
  createLogger('error').fatal({ err: error }, 'Server failed');
  process.exit(1);
});
