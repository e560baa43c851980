import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '../logger.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };

export type Transaction = NodePgDatabase & {
  $client: pg.PoolClient;
  /** Registers a side effect, such as a socket event, that must not happen on rollback. */
  afterCommit(callback: () => void): void;
};

export type QueryExecutor = Database | Transaction;

export function createPool(
  databaseUrl: string,
  maxConnectionCount: number,
  logger: Logger,
  options?: pg.PoolConfig,
): pg.Pool {
  const pool = new pg.Pool({
    ...options,
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'PostgreSQL connection failed');
  // Without both listeners, a dropped connection (idle or checked out) terminates the process.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase<Client extends pg.Pool | pg.PoolClient>(
  client: Client,
) {
  return drizzle({ client, casing: 'snake_case' });
}

export async function runTransaction<Result>(
  db: Database,
  executeQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const commitCallbacks: (() => void)[] = [];
  const connection = Object.assign(createDatabase(client), {
    afterCommit: (callback: () => void) => commitCallbacks.push(callback),
  });
  const result = await connection
    .transaction(() => executeQueries(connection))
    .finally(() => client.release());
  commitCallbacks.forEach(callback => callback());
  return result;
}

/**
 * Builds a prepared query once per pool or connection, since building SQL costs more than running it.
 * Column defaults computed in JavaScript are also evaluated once, so pass `id` as a placeholder.
 */
export function definePreparedQuery<Query>(
  buildQuery: (executor: QueryExecutor) => Query,
) {
  const queriesByClient = new WeakMap<object, Query>();
  return (executor: QueryExecutor): Query => {
    const query = queriesByClient.get(executor.$client) ?? buildQuery(executor);
    queriesByClient.set(executor.$client, query);
    return query;
  };
}

/** For statements that always return one row, such as an INSERT without a conflict clause. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
