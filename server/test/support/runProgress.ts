import { count, eq } from 'drizzle-orm';
import {
  automationRuns,
  type RunRow,
} from '../../src/features/automations/tables.ts';
import type { FactoryContext, TestComplex } from './factories.ts';
import { waitUntil } from './waitUntil.ts';

export async function countRunsByStatus(
  { db }: FactoryContext,
  complex: TestComplex,
): Promise<Partial<Record<RunRow['status'], number>>> {
  const rows = await db
    .select({ status: automationRuns.status, runCount: count() })
    .from(automationRuns)
    .where(eq(automationRuns.complexId, complex.id))
    .groupBy(automationRuns.status);
  return Object.fromEntries(rows.map(row => [row.status, row.runCount]));
}

export function waitForFinalRuns(
  context: FactoryContext,
  complex: TestComplex,
  expectedRunCount: number,
): Promise<void> {
  return waitUntil(
    `${expectedRunCount} runs are completed or interrupted`,
    async () => {
      const { completed = 0, interrupted = 0 } = await countRunsByStatus(
        context,
        complex,
      );
      return completed + interrupted >= expectedRunCount;
    },
    90_000,
  );
}

/** Returns `building/unit` for each device command that the complex's gateway has received. */
export function getCommandAddresses({ gateway }: TestComplex): string[] {
  return gateway
    .getRequests('device-command')
    .map(({ building, unit }) => `${building}/${unit}`);
}
