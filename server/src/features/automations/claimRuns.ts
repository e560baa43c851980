import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { complexes } from '../complexes/tables.ts';
import type { HouseholdScope } from '../households/households.ts';
import { households } from '../households/tables.ts';
import { isRunQueued, maxRunDelayMs } from './runLimits.ts';
import type { Action } from './schemas.ts';
import { automationRuns, automations } from './tables.ts';

export interface ClaimedRun extends HouseholdScope {
  runId: string;
  automationId: string;
  automationName: string;
  chainDepth: number;
  actions: Action[];
}

const prepareRunClaim = definePreparedQuery(executor => {
  const nextRunIds = executor
    .select({ id: automationRuns.id })
    .from(automationRuns)
    .where(
      and(
        eq(automationRuns.complexId, sql.placeholder('complexId')),
        isRunQueued,
        sql`${automationRuns.triggeredAt} >= ${sql.placeholder('minTriggeredAt')}`,
      ),
    )
    .orderBy(automationRuns.id)
    .limit(sql.placeholder('maxRunCount'))
    .for('no key update', { skipLocked: true });
  const claimedRun = executor.$with('claimed_run').as(
    executor
      .update(automationRuns)
      .set({ status: 'running', heartbeatAt: sql`${sql.placeholder('now')}` })
      .where(sql`${automationRuns.id} = any(array(${nextRunIds}))`)
      .returning(),
  );
  return executor
    .with(claimedRun)
    .select({
      runId: claimedRun.id,
      chainDepth: claimedRun.chainDepth,
      actions: claimedRun.actions,
      automationId: automations.id,
      automationName: automations.name,
      household: households,
      complex: complexes,
    })
    .from(claimedRun)
    .innerJoin(automations, eq(automations.id, claimedRun.automationId))
    .innerJoin(households, eq(households.id, automations.householdId))
    .innerJoin(complexes, eq(complexes.id, automations.complexId))
    .prepare('claim_automation_runs');
});

/** Marks the complex's oldest queued runs as running. A run is never claimed again, even after a crash. */
export function claimRuns(
  { db, clock }: ServiceDependencies,
  complexId: string,
  maxRunCount: number,
): Promise<ClaimedRun[]> {
  const now = clock.now();
  const minTriggeredAt = new Date(now.getTime() - maxRunDelayMs);
  return prepareRunClaim(db).execute({
    complexId,
    maxRunCount,
    minTriggeredAt,
    now,
  });
}
