import { sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';

/**
 * A job that a crash or an outage interrupted has no attempt left, so its row and payload would stay.
 * complete_jobs skips a job whose lock has not expired.
 */
export async function deleteAbandonedJobs({
  db,
}: {
  db: Database;
}): Promise<void> {
  await db.execute(sql`
    select from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where attempts >= max_attempts)
    )`);
}
