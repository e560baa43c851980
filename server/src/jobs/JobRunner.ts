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
const releaseTimeoutMs = 2_000;

/**
 * Resolves when a runner has shut down and its jobs have finished. runner.promise would also wait
 * for cron's retry delay, which is up to 90 s during an outage.
 */
async function waitForRelease(events: WorkerEvents): Promise<void> {
  await Promise.race([
    once(events, 'pool:release'),
    // After a failure to record a finished job, graphile-worker may never emit pool:release.
    once(events, 'pool:gracefulShutdown:complete').then(() =>
      sleep(releaseTimeoutMs),
    ),
  ]);
}

/** Keeps a graphile-worker runner active. A runner shuts down when it cannot record a finished job. */
export class JobRunner extends EventEmitter<{ connected: [] }> {
  private runner?: Runner;
  private pendingRestart?: Promise<void>;
  private isStopping = false;
  /** One for each runner that may still have a job in progress. */
  private readonly pendingReleases = new Set<Promise<void>>();

  constructor(
    private readonly options: RunnerOptions,
    private readonly logger: Logger,
  ) {
    super();
  }

  async start(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:listen:success', () => this.emit('connected'));
    const runner = await run({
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
    this.runner = runner;
    const release = waitForRelease(events).then(() => {
      this.pendingReleases.delete(release);
      // Without pool:release, the runner's cron would stay active.
      this.stopRunner(runner);
    });
    this.pendingReleases.add(release);
    this.stopOnFirstFetchError(runner);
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
    if (this.runner) {
      this.stopRunner(this.runner);
    }
    await Promise.all(this.pendingReleases);
  }

  /** graphile-worker caches the error of a runner's first fetch, so that runner would never get a job. */
  private stopOnFirstFetchError(runner: Runner): void {
    const scheduleStop = () =>
      setTimeout(() => this.stopRunner(runner), restartDelayMs);
    runner.events.once('worker:getJob:error', scheduleStop);
    runner.events.once('worker:getJob:empty', () =>
      runner.events.off('worker:getJob:error', scheduleStop),
    );
  }

  private stopRunner(runner: Runner): void {
    // stop() rejects if the runner has already stopped.
    runner
      .stop()
      .catch((error: unknown) =>
        this.logger.debug({ err: error }, 'Stopping the job runner failed'),
      );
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
