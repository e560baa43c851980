import PQueue from 'p-queue';
import type { Logger } from '../logger.ts';

/**
 * Limits the concurrency of each complex's tasks. Only the job that finds its complex idle waits for
 * them; later jobs add their tasks and return. A gateway that hangs therefore occupies one worker slot.
 */
export class PerComplexQueue {
  private readonly queuesByComplexId = new Map<string, PQueue>();

  constructor(
    private readonly concurrency: number,
    private readonly logger: Logger,
  ) {}

  countWaitingTasks(complexId: string): number {
    return this.queuesByComplexId.get(complexId)?.size ?? 0;
  }

  async runTasks(
    complexId: string,
    tasks: (() => Promise<void>)[],
    shutdownSignal: AbortSignal,
  ): Promise<void> {
    const queue =
      this.queuesByComplexId.get(complexId) ??
      new PQueue({ concurrency: this.concurrency });
    this.queuesByComplexId.set(complexId, queue);

    const wasIdle = queue.pending === 0;
    for (const runTask of tasks) {
      queue
        .add(async () => (shutdownSignal.aborted ? undefined : runTask()))
        .catch((error: unknown) =>
          this.logger.error({ err: error, complexId }, 'Job failed'),
        );
    }
    if (wasIdle) {
      await queue.onIdle();
    }
  }
}
