import { userInfo } from 'node:os';
import pg from 'pg';
import { loadEnvironmentFile } from '../../src/config.ts';

/** DATABASE_URL, or a connection as the operating system's user. Debian requires the Unix socket for that. */
export function getDevelopmentDatabaseUrl(): string {
  loadEnvironmentFile();
  const hostParameter =
    process.platform === 'linux' ? '?host=/var/run/postgresql' : '';
  return (
    process.env.DATABASE_URL ??
    `postgres://${encodeURIComponent(userInfo().username)}@localhost/maru_dev${hostParameter}`
  );
}

/** Returns the URL of another database on the development PostgreSQL server. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export async function executeMaintenanceQuery(
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5_000,
  });
  await client.connect();
  return client.query(text, values).finally(() => client.end());
}
