import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/arrayParameters.ts';
import { defineBatchedQuery } from '../../db/batching.ts';
import type { Transaction } from '../../db/database.ts';
import type { ServiceDependencies, StateChange } from '../../dependencies.ts';
import { findControlLog } from '../controlLogs/controlLogs.ts';
import { recordRuns } from './recordRuns.ts';
import type { Condition } from './schemas.ts';
import { automations } from './tables.ts';
import { isInstantCondition } from './validateAutomation.ts';

function buildConditionPattern(change: StateChange): string {
  return JSON.stringify([
    change.type === 'deviceState'
      ? { deviceId: change.deviceId }
      : { type: change.type },
  ]);
}

/** Locks the household's enabled automations that have a condition on what changed. */
const lockCandidates = defineBatchedQuery(executor => {
  const query = executor
    .select()
    .from(automations)
    .where(
      and(
        isAnyOf(automations.householdId, sql.placeholder('householdIds')),
        eq(automations.enabled, true),
        sql`${automations.conditions} @> any(${sql.placeholder('conditionPatterns')})`,
      ),
    )
    .orderBy(automations.id)
    .for('no key update')
    .prepare('lock_candidate_automations');
  return async (changes: readonly StateChange[]) => {
    const householdIds = changes.map(change => change.householdId);
    const rows = await query.execute({
      householdIds,
      conditionPatterns: changes.map(buildConditionPattern),
    });
    return householdIds.map(id => rows.filter(row => row.householdId === id));
  };
});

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
  const candidates = await lockCandidates(transaction, change);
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
