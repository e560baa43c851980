import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { createDatabase, type Database } from './database.ts';

const migrationsDirectory = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    // Drizzle's migrator is not safe against a second instance that starts at the same time.
    await client.query("select pg_advisory_lock(hashtext('maru_migrations'))");
    await runMigrations({ pgPool: db.$client });
    await migrate(createDatabase(client), {
      migrationsFolder: migrationsDirectory,
    });
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
