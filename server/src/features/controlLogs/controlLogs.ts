import { and, eq, lt } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import type { Household } from '../households/tables.ts';
import { controlLogs, type ControlLogRow } from './tables.ts';

/** Time for the process that sent a command to record its result after the gateway timeout. */
export const resultGracePeriodMs = 2_000;

export async function findControlLog(
  executor: QueryExecutor,
  householdId: string,
  commandId: string | undefined,
): Promise<ControlLogRow | undefined> {
  if (!commandId) {
    return undefined;
  }
  const [row] = await executor
    .select()
    .from(controlLogs)
    .where(
      and(
        eq(controlLogs.id, commandId),
        eq(controlLogs.householdId, householdId),
      ),
    );
  return row;
}

export async function recordWallpadChange(
  transaction: Transaction,
  household: Household,
  change: Pick<ControlLogRow, 'target' | 'deviceId' | 'command' | 'at'>,
): Promise<void> {
  await transaction.insert(controlLogs).values({
    ...change,
    householdId: household.id,
    occupancyIndex: household.occupancyIndex,
    source: 'wallpad',
    result: 'ok',
  });
}

/** Finalises the rows of commands whose process stopped before it recorded a result. */
export async function expirePendingCommands({
  db,
  clock,
  config,
  realtime,
}: ServiceDependencies): Promise<void> {
  const cutoff = new Date(
    clock.now().getTime() - config.gatewayTimeoutMs - resultGracePeriodMs,
  );
  const rows = await db
    .update(controlLogs)
    .set({ result: 'timeout' })
    .where(and(eq(controlLogs.result, 'pending'), lt(controlLogs.at, cutoff)))
    .returning({ householdId: controlLogs.householdId });
  rows.forEach(row =>
    realtime.emitEvent(`household:${row.householdId}`, 'command:failed', {}),
  );
}
