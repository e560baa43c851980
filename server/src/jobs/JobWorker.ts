import { parseCrontab, type Task, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Config } from '../config.ts';
import { createDatabase, createPool } from '../db/database.ts';
import type { Logger } from '../logger.ts';
import { enqueueJob, jobPriorities, type JobPayloads } from './enqueueJob.ts';
import { JobRunner } from './JobRunner.ts';

/** `shutdownSignal` aborts when the server stops; a long job then starts no further work. */
export type JobHandlers = {
  [Name in keyof JobPayloads]: (
    payload: JobPayloads[Name],
    shutdownSignal: AbortSignal,
  ) => Promise<void> | void;
};

type JobName = keyof JobPayloads;

/** These have their own worker slots, so that unresponsive gateways cannot delay the scheduler or a push. */
const gatewayJobNames: JobName[] = [
  'pollGateway',
  'syncHousehold',
  'deliverVisitorCar',
];

/** Each of the two runners holds one connection for LISTEN. */
const minPoolSize = 3;

export class JobWorker {
  private readonly pool: pg.Pool;
  private runners: JobRunner[] = [];

  constructor(
    private readonly config: Config,
    private readonly logger: Logger,
    private readonly handlers: JobHandlers,
  ) {
    this.pool = createPool(
      config.databaseUrl,
      Math.max(config.workerConcurrency, minPoolSize),
      logger,
    );
  }

  /** With a crontab, the scheduler also runs at the start and after each database outage. */
  async start(crontab: string): Promise<void> {
    const otherJobNames = (Object.keys(this.handlers) as JobName[]).filter(
      jobName => !gatewayJobNames.includes(jobName),
    );
    const mainRunner = this.createRunner(otherJobNames, crontab);
    if (crontab) {
      mainRunner.on('connected', () => this.enqueueScheduler());
    }
    this.runners = [this.createRunner(gatewayJobNames, ''), mainRunner];
    for (const runner of this.runners) {
      await runner.start();
    }
  }

  async stop(): Promise<void> {
    await Promise.all(this.runners.map(runner => runner.stop()));
    await this.pool.end();
  }

  private createRunner(jobNames: JobName[], crontab: string): JobRunner {
    const taskList: TaskList = Object.fromEntries(
      jobNames.map(jobName => [jobName, this.createTask(jobName)]),
    );
    return new JobRunner(
      {
        pgPool: this.pool,
        taskList,
        parsedCronItems: parseCrontab(crontab),
        concurrency: this.config.workerConcurrency,
      },
      this.logger,
    );
  }

  private createTask(jobName: JobName): Task {
    return async (payload, { abortSignal }) => {
      try {
        // enqueueJob type-checks the payload against the job name.
        await this.handlers[jobName](payload as never, abortSignal);
      } catch (error) {
        // Not rethrown: graphile-worker would keep the payload and the unredacted message.
        this.logger.error({ err: error, jobName }, 'Job failed');
      }
    };
  }

  private enqueueScheduler(): void {
    enqueueJob(
      createDatabase(this.pool),
      'runScheduler',
      {},
      { priority: jobPriorities.high },
    ).catch((error: unknown) =>
      this.logger.warn({ err: error }, 'Enqueuing runScheduler failed'),
    );
  }
}
