import { batchCalls } from './batching.ts';
import { runTransaction, type Database, type Transaction } from './database.ts';

type TransactionBody<Result> = (transaction: Transaction) => Promise<Result>;

/**
 * Runs concurrent transaction bodies in one transaction, so that their batched queries and their commit
 * are shared. A body can be rolled back and run again, so its side effects belong in afterCommit.
 */
export class SharedTransactions {
  private readonly activeKeys = new Set<string>();
  private readonly runInBatch = batchCalls(
    (bodies: readonly TransactionBody<unknown>[]) =>
      runTransaction(this.db, async transaction => {
        const results = bodies.map(async executeQueries =>
          executeQueries(transaction),
        );
        // No body may still be sending queries when a failure rolls the transaction back.
        await Promise.allSettled(results);
        return Promise.all(results);
      }),
  );

  constructor(private readonly db: Database) {}

  /** Row locks do not separate the bodies of one transaction, so bodies that use the same rows must have the same exclusionKey. */
  async runTransaction<Result>(
    exclusionKey: string,
    executeQueries: TransactionBody<Result>,
  ): Promise<Result> {
    if (this.activeKeys.has(exclusionKey)) {
      return runTransaction(this.db, executeQueries);
    }
    this.activeKeys.add(exclusionKey);
    try {
      return (await this.runInBatch(executeQueries)) as Result;
    } finally {
      this.activeKeys.delete(exclusionKey);
    }
  }
}
