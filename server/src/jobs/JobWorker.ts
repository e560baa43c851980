import {
  Logger as WorkerLogger,
  parseCrontab,
  run,
  type Runner,
  type Task,
} from 'graphile-worker';
import type pg from 'pg';
import type { Config } from '../config.ts';
import { createPool } from '../db/database.ts';
import type { Logger } from '../logger.ts';
import type { JobPayloads } from './enqueueJob.ts';

/** `shutdownSignal` aborts when the server stops; a long job then starts no further work. */
export type JobHandlers = {
  [Name in keyof JobPayloads]: (
    payload: JobPayloads[Name],
    shutdownSignal: AbortSignal,
  ) => Promise<void> | void;
};

export class JobWorker {
  private readonly pool: pg.Pool;
  private runner?: Runner;

  constructor(
    private readonly config: Config,
    private readonly logger: Logger,
    private readonly handlers: JobHandlers,
  ) {
    this.pool = createPool(
      config.databaseUrl,
      config.workerConcurrency,
      logger,
    );
  }

  async start(crontab: string): Promise<void> {
    const tasks = Object.entries(this.handlers).map(
      ([jobName, handleJob]): [string, Task] => [
        jobName,
        async (payload, { abortSignal }) => {
          try {
            // enqueueJob type-checks the payload against the job name.
            await handleJob(payload as never, abortSignal);
          } catch (error) {
            // Not rethrown: graphile-worker would keep the payload and the unredacted message.
            this.logger.error({ err: error, jobName }, 'Job failed');
          }
        },
      ],
    );
    this.runner = await run({
      pgPool: this.pool,
      taskList: Object.fromEntries(tasks),
      parsedCronItems: parseCrontab(crontab),
      concurrency: this.config.workerConcurrency,
      noHandleSignals: true,
      gracefulShutdownAbortTimeout: 1,
      logger: new WorkerLogger(() => (level, message) => {
        this.logger[['error', 'warning'].includes(level) ? 'warn' : 'debug'](
          message,
        );
      }),
    });
  }

  async stop(): Promise<void> {
    await this.runner?.stop();
    await this.pool.end();
  }
}
