import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type { Logger } from '../logger.ts';

const restartDelayMs = 1_000;

/** Keeps a graphile-worker runner active. A runner shuts down when it cannot record a finished job. */
export class JobRunner extends EventEmitter<{ connected: [] }> {
  private runner?: Runner;
  private pendingRestart?: Promise<void>;
  private isStopping = false;
  /** One for each runner that may still have a job in progress. */
  private readonly pendingReleases = new Set<Promise<unknown>>();

  constructor(
    private readonly options: RunnerOptions,
    private readonly logger: Logger,
  ) {
    super();
  }

  async start(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:listen:success', () => this.emit('connected'));
    this.runner = await run({
      ...this.options,
      events,
      noHandleSignals: true,
      gracefulShutdownAbortTimeout: 1,
      // Without batching, a failure to record a finished job is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new WorkerLogger(() => (level, message) => {
        this.logger[['error', 'warning'].includes(level) ? 'warn' : 'debug'](
          message,
        );
      }),
    });
    // runner.promise would also wait for cron's retry delay, which is up to 90 s during an outage.
    const release: Promise<unknown> = once(events, 'pool:release').then(() =>
      this.pendingReleases.delete(release),
    );
    this.pendingReleases.add(release);
    // The replacement does not wait for this runner's jobs, since one may be waiting for a gateway.
    events.once('pool:gracefulShutdown', () => {
      this.runner = undefined;
      this.pendingRestart = this.restartRunner();
    });
  }

  /** Waits for the jobs in progress. */
  async stop(): Promise<void> {
    this.isStopping = true;
    await this.pendingRestart;
    this.runner
      ?.stop()
      .catch((error: unknown) =>
        this.logger.warn({ err: error }, 'Job runner stopped with an error'),
      );
    await Promise.all(this.pendingReleases);
  }

  private async restartRunner(): Promise<void> {
    while (!this.isStopping) {
      try {
        return await this.start();
      } catch (error) {
        this.logger.warn({ err: error }, 'Job runner failed to restart');
        await sleep(restartDelayMs);
      }
    }
  }
}
