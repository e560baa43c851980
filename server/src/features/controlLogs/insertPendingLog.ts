import { getTableColumns, sql } from 'drizzle-orm';
import { defineInputRows } from '../../db/arrayParameters.ts';
import { defineBatchedQuery } from '../../db/batching.ts';
import { getViolatedForeignKey } from '../../db/constraintErrors.ts';
import type { QueryExecutor } from '../../db/database.ts';
import { OccupancyTerminatedError } from '../households/households.ts';
import { controlLogs, type ControlLogRow } from './tables.ts';

export type PendingLog = Omit<ControlLogRow, 'result'>;

const insertLog = defineBatchedQuery(executor => {
  const { relation } = defineInputRows(getTableColumns(controlLogs));
  const query = executor
    .insert(controlLogs)
    .select(sql`select * from ${relation}`)
    .onConflictDoNothing()
    .returning({ id: controlLogs.id })
    .prepare('insert_control_logs');
  return async (rows: readonly ControlLogRow[]) => {
    const insertedRows = await query.execute({
      rowsJson: JSON.stringify(rows),
    });
    return rows.map(row => insertedRows.some(({ id }) => id === row.id));
  };
});

export async function insertPendingLog(
  executor: QueryExecutor,
  row: PendingLog,
): Promise<'inserted' | 'duplicate'> {
  try {
    const isInserted = await insertLog(executor, { ...row, result: 'pending' });
    return isInserted ? 'inserted' : 'duplicate';
  } catch (error) {
    if (getViolatedForeignKey(error) === 'control_logs_occupancy_fk') {
      throw new OccupancyTerminatedError(row.householdId);
    }
    throw error;
  }
}
