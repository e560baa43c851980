import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { defineInputRows, isAnyOf } from '../../db/arrayParameters.ts';
import { generateId } from '../../db/columns.ts';
import type { Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { DeviceState } from '../../schemas/state.ts';
import { complexes } from '../complexes/tables.ts';
import { devices } from '../devices/tables.ts';
import { households } from '../households/tables.ts';
import {
  getSecondsUntilRunnable,
  isRunUnfinished,
  maxChainDepth,
  maxRunDelayMs,
} from './runLimits.ts';
import type { Condition, DeviceCondition } from './schemas.ts';
import { automationRuns, automations, type AutomationRow } from './tables.ts';

export interface RunRequest {
  automation: AutomationRow;
  trigger: Condition;
  triggeredAt: Date;
  chainDepth: number;
  idempotencyKey?: string;
}

type RunDecision = Pick<
  typeof automationRuns.$inferInsert,
  'status' | 'skipReason' | 'unmetCondition'
>;

type DecidedRun = RunRequest & RunDecision;

interface DecisionContext {
  now: Date;
  onlineDeviceStates: Map<string, DeviceState>;
  runningAutomationIds: Set<string>;
}

function getRequiredConditions({
  automation,
  trigger,
}: RunRequest): DeviceCondition[] {
  return trigger.type === 'manual'
    ? []
    : automation.conditions.filter(
        condition => condition.type === 'deviceState',
      );
}

function decideRun(
  request: RunRequest,
  { now, onlineDeviceStates, runningAutomationIds }: DecisionContext,
): RunDecision {
  if (now.getTime() - request.triggeredAt.getTime() > maxRunDelayMs) {
    return { status: 'missed' };
  }
  const unmetCondition = getRequiredConditions(request).find(
    ({ deviceId, key, value }) =>
      onlineDeviceStates.get(deviceId)?.[key] !== value,
  );
  if (unmetCondition) {
    const skipReason = onlineDeviceStates.has(unmetCondition.deviceId)
      ? 'conditionNotMet'
      : 'conditionDeviceOffline';
    return { status: 'skipped', skipReason, unmetCondition };
  }
  if (request.chainDepth > maxChainDepth) {
    return { status: 'skipped', skipReason: 'maxChainDepth' };
  }
  if (getSecondsUntilRunnable(request.automation, now) > 0) {
    return { status: 'skipped', skipReason: 'minRunInterval' };
  }
  if (runningAutomationIds.has(request.automation.id)) {
    return { status: 'skipped', skipReason: 'alreadyRunning' };
  }
  return { status: 'queued' };
}

async function loadDecisionContext(
  transaction: Transaction,
  requests: RunRequest[],
  now: Date,
): Promise<DecisionContext> {
  const deviceIds = requests
    .flatMap(getRequiredConditions)
    .map(condition => condition.deviceId);
  const onlineDevices = await transaction
    .select({ id: devices.id, state: devices.state })
    .from(devices)
    .innerJoin(households, eq(households.id, devices.householdId))
    .innerJoin(complexes, eq(complexes.id, households.complexId))
    .where(
      and(
        isAnyOf(devices.id, deviceIds),
        eq(devices.online, true),
        eq(complexes.gatewayOnline, true),
      ),
    );
  const automationIds = requests.map(request => request.automation.id);
  const unfinishedRuns = await transaction
    .select({ automationId: automationRuns.automationId })
    .from(automationRuns)
    .where(
      and(isAnyOf(automationRuns.automationId, automationIds), isRunUnfinished),
    );
  return {
    now,
    onlineDeviceStates: new Map(
      onlineDevices.map(device => [device.id, device.state]),
    ),
    runningAutomationIds: new Set(unfinishedRuns.map(run => run.automationId)),
  };
}

/**
 * Returns the inserted runs. A minute that already has a run is omitted: it becomes due again when an
 * instance whose clock lags computes nextRunAt.
 */
async function insertRuns(
  transaction: Transaction,
  runs: DecidedRun[],
): Promise<DecidedRun[]> {
  const newRows = runs.map(
    ({ automation, ...run }): typeof automationRuns.$inferInsert => ({
      ...run,
      id: generateId(),
      automationId: automation.id,
      complexId: automation.complexId,
      actions: automation.actions,
      actionResults: [],
    }),
  );
  const { relation } = defineInputRows(getTableColumns(automationRuns));
  const rows = await transaction
    .insert(automationRuns)
    .select(sql`select * from ${relation}`)
    .onConflictDoNothing({
      target: [automationRuns.automationId, automationRuns.triggeredAt],
      where: sql`trigger ->> 'type' = 'time'`,
    })
    .returning({ automationId: automationRuns.automationId })
    .execute({ rowsJson: JSON.stringify(newRows) });
  const automationIds = new Set(rows.map(row => row.automationId));
  return runs.filter(run => automationIds.has(run.automation.id));
}

/**
 * Stores one run for each request, as queued, skipped or missed, and returns the decisions.
 * The caller must hold the row lock of each automation.
 */
export async function recordRuns(
  { clock, realtime }: ServiceDependencies,
  transaction: Transaction,
  requests: RunRequest[],
): Promise<RunDecision[]> {
  const context = await loadDecisionContext(transaction, requests, clock.now());
  const runs = requests.map(request => ({
    ...request,
    ...decideRun(request, context),
  }));
  const insertedRuns = await insertRuns(transaction, runs);

  const queuedAutomations = insertedRuns
    .filter(run => run.status === 'queued')
    .map(run => run.automation);
  const queuedAutomationIds = queuedAutomations.map(
    automation => automation.id,
  );
  await transaction
    .update(automations)
    .set({ lastRunAt: context.now })
    .where(isAnyOf(automations.id, queuedAutomationIds));
  for (const complexId of new Set(
    queuedAutomations.map(automation => automation.complexId),
  )) {
    await enqueueJob(transaction, 'executeAutomationRuns', { complexId });
  }
  // A queued run emits when it starts.
  for (const { automation } of insertedRuns.filter(
    run => run.status !== 'queued',
  )) {
    transaction.afterCommit(() =>
      realtime.emitEvent(
        `household:${automation.householdId}`,
        'automations:changed',
        {},
      ),
    );
  }
  return runs;
}
