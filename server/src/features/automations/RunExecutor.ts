import { and, eq } from 'drizzle-orm';
import { batchCalls } from '../../db/batching.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { PerComplexQueue } from '../../jobs/PerComplexQueue.ts';
import { claimRuns } from './claimRuns.ts';
import { executeRun } from './executeRun.ts';
import { isRunQueued } from './runLimits.ts';
import { automationRuns } from './tables.ts';

const concurrencyPerComplex = 50;

export class RunExecutor {
  private readonly queue: PerComplexQueue;

  constructor(private readonly dependencies: ServiceDependencies) {
    this.queue = new PerComplexQueue(
      concurrencyPerComplex,
      dependencies.logger,
    );
  }

  async executeQueuedRuns(
    complexId: string,
    shutdownSignal: AbortSignal,
  ): Promise<void> {
    const queuedRunCount = await this.dependencies.db.$count(
      automationRuns,
      and(eq(automationRuns.complexId, complexId), isRunQueued),
    );
    const consumerCount = Math.min(
      queuedRunCount,
      concurrencyPerComplex - this.queue.countWaitingTasks(complexId),
    );
    const consumeRuns = this.createConsumer(complexId, shutdownSignal);
    await this.queue.runTasks(
      complexId,
      Array.from({ length: consumerCount }, () => consumeRuns),
      shutdownSignal,
    );
  }

  /** Consumers that are idle at the same time claim their next runs in one query. */
  private createConsumer(
    complexId: string,
    shutdownSignal: AbortSignal,
  ): () => Promise<void> {
    const claimNextRun = batchCalls(async (requests: readonly string[]) => {
      const runs = await claimRuns(
        this.dependencies,
        complexId,
        requests.length,
      );
      return requests.map((_request, index) => runs[index]);
    });
    return async () => {
      while (!shutdownSignal.aborted) {
        const run = await claimNextRun(complexId);
        if (!run) {
          return;
        }
        await executeRun(this.dependencies, run);
      }
    };
  }
}
