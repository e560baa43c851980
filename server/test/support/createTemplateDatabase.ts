import { createDatabase, createPool } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createLogger } from '../../src/logger.ts';
import { createEmptyDatabase } from './testDatabase.ts';

/** Global setup for Vitest and Playwright. Returns the teardown function. */
export default async function createTemplateDatabase(): Promise<
  () => Promise<void>
> {
  const database = await createEmptyDatabase();
  const pool = createPool(database.url, 2, createLogger('silent'));
  await migrateDatabase(createDatabase(pool)).finally(() => pool.end());
  process.env.MARU_TEMPLATE_DATABASE = database.name;
  return database.drop;
}
