import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { isRunQueued } from './runLimits.ts';
import { automationRuns, automations, type AutomationRow } from './tables.ts';

/** A run can be queued for minutes behind a slow gateway, so it follows changes until it starts. */
async function updateQueuedRun(
  transaction: Transaction,
  previousRow: AutomationRow,
  { id, complexId, enabled, conditions, actions }: AutomationRow,
): Promise<void> {
  const [run] = await transaction
    .select()
    .from(automationRuns)
    .where(and(eq(automationRuns.automationId, id), isRunQueued))
    .for('no key update');
  if (!run) {
    return;
  }
  const isTriggerValid =
    run.trigger.type === 'manual' ||
    (enabled && isDeepStrictEqual(conditions, previousRow.conditions));
  const isRunnable = isTriggerValid && actions.length > 0;
  await transaction
    .update(automationRuns)
    .set(
      isRunnable
        ? { actions }
        : { status: 'skipped', skipReason: 'automationChanged' },
    )
    .where(eq(automationRuns.id, run.id));
  if (isRunnable) {
    // The run's original job does not claim it while this transaction holds its row lock.
    await enqueueJob(transaction, 'executeAutomationRuns', { complexId });
  }
}

/** Applies changes to the automation and to its queued run. The caller must hold the lock of row. */
export async function saveAutomation(
  transaction: Transaction,
  row: AutomationRow,
  changes: Partial<AutomationRow>,
): Promise<void> {
  await transaction
    .update(automations)
    .set(changes)
    .where(eq(automations.id, row.id));
  await updateQueuedRun(transaction, row, { ...row, ...changes });
}
