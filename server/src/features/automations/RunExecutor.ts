import { and, eq } from 'drizzle-orm';
import PQueue from 'p-queue';
import type { ServiceDependencies } from '../../dependencies.ts';
import { executeNextRun } from './executeRun.ts';
import { isRunQueued } from './runLimits.ts';
import { automationRuns } from './tables.ts';

const concurrencyPerComplex = 50;

export class RunExecutor {
  private readonly queuesByComplexId = new Map<string, PQueue>();

  constructor(private readonly dependencies: ServiceDependencies) {}

  /**
   * Only the job that finds the complex idle waits for its runs; later jobs add consumers and return.
   * A gateway that hangs therefore occupies one worker slot.
   */
  async executeQueuedRuns(
    complexId: string,
    shutdownSignal: AbortSignal,
  ): Promise<void> {
    const { db, logger } = this.dependencies;
    const queuedRunCount = await db.$count(
      automationRuns,
      and(eq(automationRuns.complexId, complexId), isRunQueued),
    );
    const queue =
      this.queuesByComplexId.get(complexId) ??
      new PQueue({ concurrency: concurrencyPerComplex });
    this.queuesByComplexId.set(complexId, queue);

    const wasIdle = queue.pending === 0;
    const consumerCount = Math.min(
      queuedRunCount,
      concurrencyPerComplex - queue.size,
    );
    for (let index = 0; index < consumerCount; index++) {
      queue
        .add(() => this.consumeRuns(complexId, shutdownSignal))
        .catch((error: unknown) =>
          logger.error({ err: error, complexId }, 'Automation run failed'),
        );
    }
    if (wasIdle) {
      await queue.onIdle();
    }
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
