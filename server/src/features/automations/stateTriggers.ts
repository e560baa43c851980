import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../db/database.ts';
import type { ServiceDependencies, StateChange } from '../../dependencies.ts';
import { findControlLog } from '../controlLogs/controlLogs.ts';
import { recordRuns } from './recordRuns.ts';
import type { Condition } from './schemas.ts';
import { automations } from './tables.ts';
import { isInstantCondition } from './validateAutomation.ts';

const prepareCandidateLock = definePreparedQuery(executor =>
  executor
    .select()
    .from(automations)
    .where(
      and(
        eq(automations.householdId, sql.placeholder('householdId')),
        eq(automations.enabled, true),
        sql`${automations.conditions} @> ${sql.placeholder('conditionPattern')}`,
      ),
    )
    .orderBy(automations.id)
    .for('no key update')
    .prepare('lock_candidate_automations'),
);

/** Returns the condition that the change made true. */
function findTrigger(
  conditions: Condition[],
  change: StateChange,
): Condition | undefined {
  if (change.type === 'securityMode') {
    const isMatch = conditions.some(
      condition =>
        condition.type === 'securityMode' &&
        [null, change.mode].includes(condition.mode),
    );
    return isMatch ? { type: 'securityMode', mode: change.mode } : undefined;
  }
  if (conditions.some(isInstantCondition)) {
    return undefined;
  }
  return conditions.find(
    condition =>
      condition.type === 'deviceState' &&
      condition.deviceId === change.deviceId &&
      change.state[condition.key] === condition.value &&
      ![undefined, condition.value].includes(
        change.previousState[condition.key],
      ),
  );
}

export async function triggerOnStateChange(
  dependencies: ServiceDependencies,
  transaction: Transaction,
  change: StateChange,
): Promise<void> {
  const { householdId, commandId, observedAt } = change;
  const conditionPattern = JSON.stringify([
    change.type === 'deviceState'
      ? { deviceId: change.deviceId }
      : { type: change.type },
  ]);
  const candidates = await prepareCandidateLock(transaction).execute({
    householdId,
    conditionPattern,
  });
  const matches = candidates.flatMap(automation => {
    const trigger = findTrigger(automation.conditions, change);
    return trigger ? [{ automation, trigger }] : [];
  });
  if (matches.length === 0) {
    return;
  }
  const causingCommand = await findControlLog(
    transaction,
    householdId,
    commandId,
  );
  const chainDepth = (causingCommand?.chainDepth ?? 0) + 1;
  await recordRuns(
    dependencies,
    transaction,
    matches.map(match => ({ ...match, triggeredAt: observedAt, chainDepth })),
  );
}
