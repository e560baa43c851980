import { eq } from 'drizzle-orm';
import { defineBatchedUpdate } from '../../db/batchedUpdate.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { DomainError } from '../../errors.ts';
import { assertHomeControlAvailable } from '../complexes/availability.ts';
import { sendDeviceCommand } from '../devices/sendDeviceCommand.ts';
import type { ClaimedRun } from './claimRuns.ts';
import type { Action, ActionResult } from './schemas.ts';
import { automationRuns, automations } from './tables.ts';

// Not part of the claim, which would then lock the run before its automation and deadlock with an edit.
const updateLastRunAt = defineBatchedUpdate(automations, {
  id: automations.id,
  lastRunAt: automations.lastRunAt,
});

const updateProgress = defineBatchedUpdate(
  automationRuns,
  {
    id: automationRuns.id,
    status: automationRuns.status,
    actionResults: automationRuns.actionResults,
    heartbeatAt: automationRuns.heartbeatAt,
  },
  eq(automationRuns.status, 'running'),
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

export async function executeRun(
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
  // Restarts minRunIntervalMs, which can elapse while the run is queued.
  await updateLastRunAt(db, { id: run.automationId, lastRunAt: clock.now() });
  const actionResults: ActionResult[] = [];
  emitProgress();
  for (const action of run.actions) {
    actionResults.push(await executeAction(dependencies, run, action));
    const isStillRunning = await updateProgress(db, {
      id: run.runId,
      status:
        actionResults.length === run.actions.length ? 'completed' : 'running',
      actionResults,
      heartbeatAt: clock.now(),
    });
    // The automation was deleted, or the run was recorded as interrupted.
    if (!isStillRunning) {
      return;
    }
    emitProgress();
  }
}
