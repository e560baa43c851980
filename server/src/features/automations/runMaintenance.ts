import { and, eq, lt, type SQL } from 'drizzle-orm';
import { subtractDuration } from '../../clock.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { isRunQueued, maxRunDelayMs } from './runLimits.ts';
import { automationRuns, automations, type RunRow } from './tables.ts';

/** Longer than one action can take, and short enough to be detected by the second scheduler tick. */
const heartbeatTimeout = { seconds: 45 };
const runRetention = { days: 90 };

async function finalizeRuns(
  { db, realtime }: ServiceDependencies,
  status: RunRow['status'],
  condition: SQL | undefined,
): Promise<void> {
  const rows = await db
    .update(automationRuns)
    .set({ status })
    .from(automations)
    .where(and(eq(automations.id, automationRuns.automationId), condition))
    .returning({ householdId: automations.householdId });
  rows.forEach(row =>
    realtime.emitEvent(
      `household:${row.householdId}`,
      'automations:changed',
      {},
    ),
  );
}

/** graphile-worker keeps the jobs of a killed process locked for 4 hours, so recovery uses the run rows. */
export async function recoverUnfinishedRuns(
  dependencies: ServiceDependencies,
): Promise<void> {
  const { db, clock } = dependencies;
  const hasNoHeartbeat = lt(
    automationRuns.heartbeatAt,
    subtractDuration(clock.now(), heartbeatTimeout),
  );
  await finalizeRuns(
    dependencies,
    'interrupted',
    and(eq(automationRuns.status, 'running'), hasNoHeartbeat),
  );

  const isOverdue = lt(
    automationRuns.triggeredAt,
    subtractDuration(clock.now(), { milliseconds: maxRunDelayMs }),
  );
  await finalizeRuns(dependencies, 'missed', and(isRunQueued, isOverdue));

  for (const { complexId } of await db
    .selectDistinct({ complexId: automationRuns.complexId })
    .from(automationRuns)
    .where(isRunQueued)) {
    await enqueueJob(db, 'executeAutomationRuns', { complexId });
  }
}

export async function deleteExpiredRuns({
  db,
  clock,
}: ServiceDependencies): Promise<void> {
  await db
    .delete(automationRuns)
    .where(
      lt(
        automationRuns.triggeredAt,
        subtractDuration(clock.now(), runRetention),
      ),
    );
}
