import { sql } from 'drizzle-orm';
import { getViolatedForeignKey } from '../../db/constraintErrors.ts';
import { definePreparedQuery, type QueryExecutor } from '../../db/database.ts';
import { OccupancyTerminatedError } from '../households/households.ts';
import { controlLogs, type ControlLogRow } from './tables.ts';

export type PendingLog = Omit<ControlLogRow, 'result'>;

const preparePendingInsert = definePreparedQuery(executor =>
  executor
    .insert(controlLogs)
    .values({
      id: sql.placeholder('id'),
      householdId: sql.placeholder('householdId'),
      occupancyIndex: sql.placeholder('occupancyIndex'),
      target: sql.placeholder('target'),
      deviceId: sql.placeholder('deviceId'),
      userId: sql.placeholder('userId'),
      source: sql.placeholder('source'),
      automationName: sql.placeholder('automationName'),
      chainDepth: sql.placeholder('chainDepth'),
      command: sql.placeholder('command'),
      idempotencyKey: sql.placeholder('idempotencyKey'),
      at: sql.placeholder('at'),
      result: 'pending',
    })
    .onConflictDoNothing()
    .prepare('insert_pending_control_log'),
);

export async function insertPendingLog(
  executor: QueryExecutor,
  row: PendingLog,
): Promise<'inserted' | 'duplicate'> {
  try {
    const { rowCount } = await preparePendingInsert(executor).execute(row);
    return rowCount === 0 ? 'duplicate' : 'inserted';
  } catch (error) {
    if (getViolatedForeignKey(error) === 'control_logs_occupancy_fk') {
      throw new OccupancyTerminatedError(row.householdId);
    }
    throw error;
  }
}
