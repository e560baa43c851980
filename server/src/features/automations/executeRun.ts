import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { DomainError } from '../../errors.ts';
import { assertHomeControlAvailable } from '../complexes/availability.ts';
import { complexes } from '../complexes/tables.ts';
import { sendDeviceCommand } from '../devices/sendDeviceCommand.ts';
import type { HouseholdScope } from '../households/households.ts';
import { households } from '../households/tables.ts';
import { isRunQueued, maxRunDelayMs } from './runLimits.ts';
import type { Action, ActionResult } from './schemas.ts';
import { automationRuns, automations } from './tables.ts';

interface ClaimedRun extends HouseholdScope {
  runId: string;
  automationId: string;
  automationName: string;
  chainDepth: number;
  actions: Action[];
}

const prepareRunClaim = definePreparedQuery(executor => {
  const nextRunId = executor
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
    .limit(1)
    .for('no key update', { skipLocked: true });
  const claimedRun = executor.$with('claimed_run').as(
    executor
      .update(automationRuns)
      .set({ status: 'running', heartbeatAt: sql`${sql.placeholder('now')}` })
      .where(eq(automationRuns.id, nextRunId))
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
    .prepare('claim_automation_run');
});

// Not part of the claim, which would then lock the run before its automation and deadlock with an edit.
const prepareLastRunUpdate = definePreparedQuery(executor =>
  executor
    .update(automations)
    .set({ lastRunAt: sql`${sql.placeholder('now')}` })
    .where(eq(automations.id, sql.placeholder('automationId')))
    .prepare('update_automation_last_run'),
);

const prepareProgressUpdate = definePreparedQuery(executor =>
  executor
    .update(automationRuns)
    .set({
      status: sql`${sql.placeholder('status')}`,
      actionResults: sql`${sql.placeholder('actionResultsJson')}`,
      heartbeatAt: sql`${sql.placeholder('now')}`,
    })
    .where(
      and(
        eq(automationRuns.id, sql.placeholder('runId')),
        eq(automationRuns.status, 'running'),
      ),
    )
    .prepare('update_automation_run'),
);

async function executeAction(
  dependencies: ServiceDependencies,
  run: ClaimedRun,
  action: Action,
): Promise<ActionResult> {
  const { automationName, chainDepth } = run;
  try {
    assertHomeControlAvailable(run.complex);
    const { result } = await sendDeviceCommand(dependencies, run, {
      ...action,
      origin: { source: 'automation', automationName, chainDepth },
    });
    return result;
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    return error.code === 'device_offline' ? 'offline' : 'unavailable';
  }
}

async function executeActions(
  dependencies: ServiceDependencies,
  run: ClaimedRun,
): Promise<void> {
  const { db, clock, realtime } = dependencies;
  const emitProgress = () =>
    realtime.emitEvent(
      `household:${run.household.id}`,
      'automations:changed',
      {},
    );
  const actionResults: ActionResult[] = [];
  emitProgress();
  for (const action of run.actions) {
    actionResults.push(await executeAction(dependencies, run, action));
    const { rowCount } = await prepareProgressUpdate(db).execute({
      runId: run.runId,
      status:
        actionResults.length === run.actions.length ? 'completed' : 'running',
      actionResultsJson: JSON.stringify(actionResults),
      now: clock.now(),
    });
    // The automation was deleted, or the run was recorded as interrupted.
    if (rowCount === 0) {
      return;
    }
    emitProgress();
  }
}

/** Returns false if the complex has no queued run. A claimed run is never executed again, even after a crash. */
export async function executeNextRun(
  dependencies: ServiceDependencies,
  complexId: string,
): Promise<boolean> {
  const now = dependencies.clock.now();
  const minTriggeredAt = new Date(now.getTime() - maxRunDelayMs);
  const [run] = await prepareRunClaim(dependencies.db).execute({
    complexId,
    minTriggeredAt,
    now,
  });
  if (!run) {
    return false;
  }
  // Restarts minRunIntervalMs, which can elapse while the run is queued.
  await prepareLastRunUpdate(dependencies.db).execute({
    automationId: run.automationId,
    now,
  });
  await executeActions(dependencies, run);
  return true;
}
