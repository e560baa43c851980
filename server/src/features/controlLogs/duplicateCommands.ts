import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { and, desc, eq, or } from 'drizzle-orm';
import type { ServiceDependencies } from '../../dependencies.ts';
import { FieldValidationError } from '../../errors.ts';
import { findControlLog, resultGracePeriodMs } from './controlLogs.ts';
import type { CommandResult } from './schemas.ts';
import { controlLogs, type ControlLogRow } from './tables.ts';

const pollIntervalMs = 100;

/** Returns the result of the earlier command that `duplicate` conflicted with. */
export async function waitForOriginalResult(
  { db, clock, config }: ServiceDependencies,
  duplicate: Pick<
    ControlLogRow,
    'householdId' | 'target' | 'deviceId' | 'command' | 'idempotencyKey'
  >,
): Promise<CommandResult> {
  const { householdId, target, idempotencyKey } = duplicate;
  let [original] = await db
    .select()
    .from(controlLogs)
    .where(
      and(
        eq(controlLogs.householdId, householdId),
        eq(controlLogs.target, target),
        // A pending elevator call conflicts with any other call for the household.
        or(
          eq(controlLogs.idempotencyKey, idempotencyKey ?? ''),
          eq(controlLogs.target, 'elevator'),
        ),
      ),
    )
    .orderBy(desc(controlLogs.at), desc(controlLogs.id))
    .limit(1);

  if (
    original?.deviceId !== duplicate.deviceId ||
    !isDeepStrictEqual(original.command, duplicate.command)
  ) {
    throw new FieldValidationError(
      'idempotency-key',
      'invalid_value',
      'Idempotency-Key was already used for a different command',
    );
  }

  const elapsedMs = clock.now().getTime() - original.at.getTime();
  const pollDeadlineMs =
    Date.now() + config.gatewayTimeoutMs + resultGracePeriodMs - elapsedMs;
  while (original?.result === 'pending' && Date.now() < pollDeadlineMs) {
    await sleep(pollIntervalMs);
    original = await findControlLog(db, householdId, original.id);
  }
  const result = original?.result ?? 'failed';
  return result === 'pending' ? 'timeout' : result;
}
