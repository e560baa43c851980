import { eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import {
  runTransaction,
  type Database,
  type Transaction,
} from '../../src/db/database.ts';
import { waitUntil } from '../support/waitUntil.ts';

interface RowReference {
  table: PgTable & { id: PgColumn };
  id: string;
}

interface BlockedOperation<Result> {
  lockedRow: RowReference;
  startOperation: () => PromiseLike<Result>;
  onBlocked: (transaction: Transaction) => unknown;
}

/** Throws if another transaction holds the lock. */
export async function lockRow(
  transaction: Transaction,
  { table, id }: RowReference,
): Promise<void> {
  await transaction
    .select()
    .from(table)
    .where(eq(table.id, id))
    .for('no key update', { noWait: true });
}

/** Holds the lock of lockedRow until the operation waits for it and onBlocked has finished. */
export async function runBlockedOperation<Result>(
  db: Database,
  { lockedRow, startOperation, onBlocked }: BlockedOperation<Result>,
): Promise<Result> {
  const { operation } = await runTransaction(db, async transaction => {
    await lockRow(transaction, lockedRow);
    const pendingResult = Promise.resolve(startOperation());
    await waitUntil('a query waits for the row lock', async () => {
      const { rowCount } = await transaction.execute(
        sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
      );
      return rowCount !== 0;
    });
    await onBlocked(transaction);
    return { operation: pendingResult };
  });
  return operation;
}
