import { lte } from 'drizzle-orm';
import { isAnyOf } from '../../db/arrayParameters.ts';
import { runTransaction, type Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { getComplex } from '../complexes/complexes.ts';
import { recordRuns, type RunRequest } from './recordRuns.ts';
import { computeNextRunAt, findTimeCondition } from './schedule.ts';
import { automations, type AutomationRow } from './tables.ts';

const batchSize = 500;

function buildRunRequests(automation: AutomationRow): RunRequest[] {
  const trigger = findTimeCondition(automation.conditions);
  return trigger && automation.nextRunAt
    ? [
        {
          automation,
          trigger,
          triggeredAt: automation.nextRunAt,
          chainDepth: 1,
        },
      ]
    : [];
}

/** Advances from the due time, not from now, so that each occurrence during a downtime is recorded. */
async function advanceSchedules(
  transaction: Transaction,
  requests: RunRequest[],
): Promise<void> {
  const groupsBySchedule = new Map<
    string,
    RunRequest & { automationIds: string[] }
  >();
  for (const request of requests) {
    const scheduleKey = JSON.stringify([
      request.automation.complexId,
      request.trigger,
      request.triggeredAt,
    ]);
    const group = groupsBySchedule.get(scheduleKey) ?? {
      ...request,
      automationIds: [],
    };
    group.automationIds.push(request.automation.id);
    groupsBySchedule.set(scheduleKey, group);
  }
  for (const {
    automation,
    trigger,
    triggeredAt,
    automationIds,
  } of groupsBySchedule.values()) {
    const { timeZone } = await getComplex(transaction, automation.complexId);
    await transaction
      .update(automations)
      .set({ nextRunAt: computeNextRunAt([trigger], timeZone, triggeredAt) })
      .where(isAnyOf(automations.id, automationIds));
  }
}

async function recordDueBatch(
  dependencies: ServiceDependencies,
  transaction: Transaction,
): Promise<number> {
  // The row lock and the nextRunAt update in one transaction give each minute to exactly one instance.
  // Automations are always locked in id order, which prevents deadlocks.
  const rows = await transaction
    .select()
    .from(automations)
    .where(lte(automations.nextRunAt, dependencies.clock.now()))
    .orderBy(automations.id)
    .limit(batchSize)
    .for('no key update');
  const requests = rows.flatMap(buildRunRequests);
  if (requests.length > 0) {
    await recordRuns(dependencies, transaction, requests);
    await advanceSchedules(transaction, requests);
  }
  return requests.length;
}

export async function triggerDueAutomations(
  dependencies: ServiceDependencies,
): Promise<void> {
  let runCount: number;
  do {
    runCount = await runTransaction(dependencies.db, transaction =>
      recordDueBatch(dependencies, transaction),
    );
  } while (runCount > 0);
}
