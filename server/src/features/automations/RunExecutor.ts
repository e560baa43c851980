import { and, eq } from 'drizzle-orm';
import type { ServiceDependencies } from '../../dependencies.ts';
import { PerComplexQueue } from '../../jobs/PerComplexQueue.ts';
import { executeNextRun } from './executeRun.ts';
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
    const consumeRuns = () => this.consumeRuns(complexId, shutdownSignal);
    await this.queue.runTasks(
      complexId,
      Array.from({ length: consumerCount }, () => consumeRuns),
      shutdownSignal,
    );
  }

  private async consumeRuns(
    complexId: string,
    shutdownSignal: AbortSignal,
  ): Promise<void> {
    let hasExecutedRun = true;
    while (hasExecutedRun && !shutdownSignal.aborted) {
      hasExecutedRun = await executeNextRun(this.dependencies, complexId);
    }
  }
}
