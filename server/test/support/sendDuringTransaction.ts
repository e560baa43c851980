import { sql } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../src/db/database.ts';
import type { FactoryContext } from './factories.ts';
import { waitUntil } from './waitUntil.ts';

/**
 * Reproduces a race: the requests start while the transaction is uncommitted, so they read the
 * earlier rows, and the transaction commits when each request is blocked by a lock.
 */
export async function sendDuringTransaction<Result>(
  { db }: FactoryContext,
  executeQueries: (transaction: Transaction) => Promise<unknown>,
  sendRequests: () => PromiseLike<Result>[],
): Promise<Result[]> {
  const { results } = await runTransaction(db, async transaction => {
    await executeQueries(transaction);
    const requests = sendRequests();
    const pendingResults = Promise.all(requests);
    await waitUntil('each request waits for a lock', async () => {
      const { rows } = await db.execute(
        sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rows.length >= requests.length;
    });
    return { results: pendingResults };
  });
  return results;
}
