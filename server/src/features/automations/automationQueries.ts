import { and, desc, eq, inArray, ne, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import {
  buildTimePage,
  isBeforeCursor,
  pageQueryLimit,
  type TimeCursor,
} from '../../db/pagination.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../errors.ts';
import { listDevicesByIds } from '../devices/deviceQueries.ts';
import type { HouseholdScope } from '../households/households.ts';
import { getSecondsUntilRunnable } from './runLimits.ts';
import type { Automation, RunPage } from './schemas.ts';
import {
  automationRuns,
  automations,
  type AutomationRow,
  type RunRow,
} from './tables.ts';

function formatRunResult({ actions, actionResults }: RunRow): string {
  return `${actionResults.filter(result => result === 'ok').length} of ${actions.length} succeeded`;
}

export async function selectAutomations(
  { db, clock }: ServiceDependencies,
  { household }: HouseholdScope,
  condition?: SQL,
): Promise<Automation[]> {
  const rows = await db
    .select()
    .from(automations)
    .where(and(eq(automations.householdId, household.id), condition))
    .orderBy(automations.id);
  const automationIds = rows.map(row => row.id);
  const lastRuns = await db
    .selectDistinctOn([automationRuns.automationId])
    .from(automationRuns)
    .where(
      and(
        inArray(automationRuns.automationId, automationIds),
        ne(automationRuns.status, 'skipped'),
      ),
    )
    .orderBy(
      desc(automationRuns.automationId),
      desc(automationRuns.triggeredAt),
      desc(automationRuns.id),
    );
  return rows.map(row => {
    const lastRun = lastRuns.find(run => run.automationId === row.id) ?? null;
    return {
      ...row,
      lastRun,
      lastResult:
        lastRun?.status === 'completed' ? formatRunResult(lastRun) : null,
      secondsUntilRunnable: getSecondsUntilRunnable(row, clock.now()),
    };
  });
}

export async function getAutomation(
  dependencies: ServiceDependencies,
  scope: HouseholdScope,
  automationId: string,
): Promise<Automation> {
  const [automation] = await selectAutomations(
    dependencies,
    scope,
    eq(automations.id, automationId),
  );
  if (!automation) {
    throw new NotFoundError('Automation', automationId);
  }
  return automation;
}

export async function lockAutomation(
  transaction: Transaction,
  { household }: HouseholdScope,
  automationId: string,
): Promise<AutomationRow> {
  const [row] = await transaction
    .select()
    .from(automations)
    .where(
      and(
        eq(automations.id, automationId),
        eq(automations.householdId, household.id),
      ),
    )
    .for('no key update');
  if (!row) {
    throw new NotFoundError('Automation', automationId);
  }
  return row;
}

export async function listRuns(
  dependencies: ServiceDependencies,
  scope: HouseholdScope,
  automationId: string,
  cursor: TimeCursor,
): Promise<RunPage> {
  const { db } = dependencies;
  const automation = await getAutomation(dependencies, scope, automationId);
  const rows = await db
    .select()
    .from(automationRuns)
    .where(
      and(
        eq(automationRuns.automationId, automation.id),
        isBeforeCursor(automationRuns.triggeredAt, automationRuns.id, cursor),
      ),
    )
    .orderBy(desc(automationRuns.triggeredAt), desc(automationRuns.id))
    .limit(pageQueryLimit);
  const deviceIds = rows
    .flatMap(run => [...run.actions, run.trigger, run.unmetCondition])
    .flatMap(item => (item && 'deviceId' in item ? item.deviceId : []));
  return {
    ...buildTimePage(rows, run => run.triggeredAt),
    devices: await listDevicesByIds(db, scope.complex, [...new Set(deviceIds)]),
  };
}
